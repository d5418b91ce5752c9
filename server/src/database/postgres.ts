import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { messageOf } from '../error-message';
import { createDb, readConsistently, type Db } from './db';
import type { Engine } from './engine';

const OLDEST_VERSION = 150_000;

/** Answers must not depend on how the server or the role is configured. */
const SESSION = `
  set timezone = 'UTC'; set datestyle = 'ISO, YMD'; set intervalstyle = 'postgres';
  set bytea_output = 'hex'; set standard_conforming_strings = on; set jit = off;
  set default_transaction_isolation = 'read committed';
  set statement_timeout = '20s'; set idle_in_transaction_session_timeout = '60s';
  select set_config('synchronous_commit', 'on', false)
    where current_setting('synchronous_commit') = 'off'`;

/** Longer than `statement_timeout`, so only a server that hangs or has vanished outlasts it. */
const PATIENCE_MS = 25_000;

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'carwash',
    max: 16,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it
    onConnect: (client) => client.query(SESSION),
  });
  pool.on('error', (error) => log.warn(`an idle database connection was lost: ${error.message}`));
  const db = createDb(pool, { patienceMs: PATIENCE_MS });
  try {
    await checkServer(db);
  } catch (cause) {
    await db.destroy();
    throw new Error(`cannot use the database in DATABASE_URL: ${messageOf(cause)}`, { cause });
  }
  return { db, snapshot: (work) => readConsistently(db, work), close: () => db.destroy() };
}

async function checkServer(db: Db): Promise<void> {
  const { rows } = await sql<{ encoding: string; version: number }>`
    select current_setting('server_encoding') as encoding,
           current_setting('server_version_num')::int as version`.execute(db);
  for (const { encoding, version } of rows) {
    if (version < OLDEST_VERSION) throw new Error('it needs PostgreSQL 15 or later');
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and must be UTF8`);
  }
}
