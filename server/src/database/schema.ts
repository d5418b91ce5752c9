import { sql } from 'kysely';
import { liftTimeouts, type Db } from './db';
import { migrations } from './migrations';

/** Tables that describe the database itself, and hold none of the shops' data. */
export const BOOKKEEPING_TABLES = ['applied_migrations', 'key_fingerprint'];

export const knownMigrations = (): string[] => Object.keys(migrations);

export const unknownAmong = (names: string[]): string[] =>
  names.filter((name) => !Object.hasOwn(migrations, name));

/** Null where no carwash database has been made. One newer than this code is refused. */
export async function appliedMigrations(db: Db): Promise<string[] | null> {
  const made = await sql`select where to_regclass('applied_migrations') is not null`.execute(db);
  if (made.rows.length === 0) return null;
  const { rows } = await sql<{ name: string }>`select name from applied_migrations`.execute(db);
  const names = rows.map((row) => row.name);
  const [unknown] = unknownAmong(names);
  if (unknown) {
    throw new Error(`the database is newer than this carwash (it has ${unknown}): upgrade carwash`);
  }
  return names;
}

/** One transaction, and one process at a time, however many start together. */
export const changeSchema = <T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> =>
  db.transaction().execute(async (trx) => {
    await liftTimeouts(trx);
    await sql`select pg_advisory_xact_lock(hashtext('carwash schema'))`.execute(trx);
    await sql`
      create table if not exists applied_migrations (name text primary key);
      create table if not exists key_fingerprint (
        only_row boolean primary key default true check (only_row),
        fingerprint text not null
      )`.execute(trx);
    return work(trx);
  });

/** Applies those of `wanted` that are missing. Call it inside `changeSchema`. */
export async function migrate(trx: Db, wanted = knownMigrations()): Promise<void> {
  const applied = await appliedMigrations(trx);
  for (const [name, statements] of Object.entries(migrations)) {
    if (!wanted.includes(name) || applied?.includes(name)) continue;
    await sql.raw(statements).execute(trx);
    await sql`insert into applied_migrations values (${name})`.execute(trx);
  }
}
