import type { Page, PageQuery } from '@carwash/core/api/fields';
import { sql, type SelectQueryBuilder } from 'kysely';

/** One page, newest first. `seq` names the ordering column, which the query must select as `seq`. */
export async function page<DB, TB extends keyof DB, Row extends { seq: number }>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { limit, cursor }: PageQuery,
  seq = 'seq',
): Promise<Page<Row>> {
  const rest = cursor ? query.where(sql.ref(seq), '<', cursor) : query;
  const rows = await rest
    .orderBy(sql.ref(seq), 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}
