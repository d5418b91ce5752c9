import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { writePrivateFile } from '../durable-files';
import type { Settings } from '../settings';
import type { Db } from './db';

const keyFile = (settings: Settings) => path.join(settings.DATA_DIR, 'secret.key');

export const fingerprintOf = (key: string): string =>
  createHmac('sha256', key).update('carwash key fingerprint').digest('hex');

/** The key that was generated beside the embedded database, if there is one. */
export function keyOnDisk(settings: Settings): string | undefined {
  if (settings.DATABASE_URL || !existsSync(keyFile(settings))) return undefined;
  return readFileSync(keyFile(settings), 'utf8').trim() || undefined;
}

export const saveKey = (settings: Settings, key: string): Promise<void> =>
  writePrivateFile(keyFile(settings), (handle) => handle.writeFile(`${key}\n`));

export async function bindKey(trx: Db, key: string): Promise<void> {
  await sql`
    insert into key_fingerprint (fingerprint) values (${fingerprintOf(key)})
    on conflict (only_row) do update set fingerprint = excluded.fingerprint`.execute(trx);
}

/** The key that this database was made with. A new database takes the given key, or a new one. */
export async function secretKeyFor(db: Db, settings: Settings): Promise<string> {
  let key = settings.SECRET_KEY ?? keyOnDisk(settings);
  const { rows } = await sql<{ fingerprint: string }>`select * from key_fingerprint`.execute(db);
  const [bound] = rows;
  if (!bound) {
    if (!key) await saveKey(settings, (key = randomBytes(32).toString('hex')));
    await bindKey(db, key);
    return key;
  }
  if (!key) {
    throw new Error(
      `this database needs its key: set SECRET_KEY, or put back ${keyFile(settings)}`,
    );
  }
  if (fingerprintOf(key) !== bound.fingerprint) {
    const source = settings.SECRET_KEY ? 'SECRET_KEY' : `the secret key in ${keyFile(settings)}`;
    throw new Error(`${source} does not match the key that this database was made with`);
  }
  return key;
}
