import { sql } from 'kysely';
import { dataTables } from '../src/database/backup/tables';
import type { Db } from '../src/database/db';

/** A refused request may still count as a try, and as a use of its sign-in. */
const TALLIES = ['attempts', 'sessions'];

/** Gives a reader of a text that changes whenever any row does. */
export async function digestOfTables(db: Db): Promise<() => Promise<string>> {
  const tables = (await dataTables(db)).filter(({ name }) => !TALLIES.includes(name));
  // Every write gives a row a new `xmin`, which costs far less to read than the row.
  const versions = tables.map(
    ({ name }) =>
      sql`(select ${sql.lit(name)} || count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) from ${sql.table(name)})`,
  );
  const digest = sql<{ text: string }>`select concat_ws(' ', ${sql.join(versions)}) as text`;
  return async () => (await digest.execute(db)).rows[0]!.text;
}
