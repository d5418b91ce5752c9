import { sql } from 'kysely';
import type { Db } from './db';

/** Transactions that name the same thing take turns, in whichever process, until each ends. */
export async function takeTurn(trx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}
