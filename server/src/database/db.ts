import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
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

function namingStatements(pool: pg.Pool): PostgresPool {
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      if (!wrappers.has(client)) {
        const query = (text: string, values: unknown[]) =>
          client.query({ name: statementNames.get(text), text, values });
        wrappers.set(client, { query, release: () => client.release() } as PostgresPoolClient);
      }
      return wrappers.get(client)!;
    },
  };
}

export const createDb = (pool: pg.Pool): Db =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: namingStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
