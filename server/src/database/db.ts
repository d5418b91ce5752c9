import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import type { ColumnType, PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The pool or an open transaction. Embedded there is one connection, so never mix the two. */
export type Db = Kysely<Tables>;

/** A `timestamptz`, read as ISO 8601 text. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** A `jsonb`, written as `JSON.stringify` text because `pg` would take an array for a SQL array. */
export type Json<T> = ColumnType<T, string, string>;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, (text) => text);
pg.types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const statementNames = new Map<string, string>();

/** A statement on the charge's path, which each connection parses and plans only once. */
export function prepared<Row>(name: string, text: string) {
  statementNames.set(text, name);
  return async (db: Db, parameters: unknown[]): Promise<Row[]> =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

interface Options {
  /** Shares another process's session, where the statements' names are already taken. */
  guest?: boolean;
  /** Drops a connection that leaves a statement unanswered for this long. */
  patienceMs?: number;
}

const LIFT_TIMEOUTS =
  'set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0';

function wrapClient(client: pg.PoolClient, { guest, patienceMs }: Options): PostgresPoolClient {
  let waitMs = patienceMs;
  // A connection lost between two statements fails the next one. Unheard, it ends the process.
  client.on('error', () => undefined);
  function query(text: string, values: unknown[]) {
    const deadline = waitMs && setTimeout(() => void client.end(), waitMs);
    if (text === LIFT_TIMEOUTS) waitMs = undefined;
    const name = guest ? undefined : statementNames.get(text);
    return client.query({ name, text, values }).finally(() => clearTimeout(deadline));
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release() {
      waitMs = patienceMs;
      client.release();
    },
  };
}

function wrapPool(pool: pg.Pool, options: Options): PostgresPool {
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrapClient(client, options);
      wrappers.set(client, wrapper);
      return wrapper;
    },
  };
}

const singleConnections = new WeakSet<Db>();
export const hasOneConnection = (db: Db): boolean => singleConnections.has(db);

export function createDb(pool: pg.Pool, options: Options = {}): Db {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: wrapPool(pool, options) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  if (pool.options.max === 1) singleConnections.add(db);
  return db;
}

/** Runs `work` on one consistent, read-only view, for as long as it takes. */
export const readConsistently = <T>(db: Db, work: (view: Db) => Promise<T>): Promise<T> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (trx) => {
      await liftTimeouts(trx);
      return work(trx);
    });

/** For the rest of this transaction. */
export async function liftTimeouts(trx: Db): Promise<void> {
  await sql.raw(LIFT_TIMEOUTS).execute(trx);
}
