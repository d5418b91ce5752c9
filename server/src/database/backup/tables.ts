import { sql } from 'kysely';
import type { Db } from '../db';
import { BOOKKEEPING_TABLES } from '../schema';

export interface Table {
  name: string;
  columns: string[];
  /** All but the generated columns. */
  writable: string[];
}

/** Whatever tables the migrations made. */
export async function dataTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
           array_agg(attname::text order by attnum) as columns,
           array_agg(attname::text order by attnum) filter (where attgenerated = '') as writable
    from pg_class
    join pg_namespace on pg_namespace.oid = relnamespace and nspname = current_schema()
    join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relkind = 'r' and relname <> all (${BOOKKEEPING_TABLES})
    group by relname order by relname`.execute(db);
  return rows;
}

export const columnsOf = (tables: Table[]): Record<string, string[]> =>
  Object.fromEntries(tables.map((table) => [table.name, table.columns]));
