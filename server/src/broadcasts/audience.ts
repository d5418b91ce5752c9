import type { getAudience } from '@carwash/core/api/broadcasts';
import type { Answer } from '@carwash/core/api/route';
import { addDays, shopInstant, type Day } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import type { Db } from '../database/db';

const membersOf = (db: Db, shopId: string, groupIds: string[]) =>
  db
    .selectFrom('customers')
    .where('shopId', '=', shopId)
    .where(sql<boolean>`customers.group_ids && ${groupIds}`);

/** One customer for each WeChat user, who may be in several groups or linked to several records. */
export async function recipientsOf(db: Db, shopId: string, groupIds: string[]): Promise<string[]> {
  const linked = await membersOf(db, shopId, groupIds)
    .where('oaOpenId', 'is not', null)
    .distinctOn('oaOpenId')
    .select('id')
    .orderBy('oaOpenId')
    .execute();
  return linked.map(({ id }) => id);
}

export async function describeAudience(
  db: Db,
  shopId: string,
  groupIds: string[],
  date: Day,
): Promise<Answer<typeof getAudience>> {
  const firstOf = (day: Day) => `${day.slice(0, 7)}-01`;
  const [from, to] = [firstOf(date), firstOf(addDays(firstOf(date), 31))].map((day) =>
    shopInstant(day),
  );
  const members = membersOf(db, shopId, groupIds);
  const { rows } = await sql<{ sameMonth: number }>`
    with planned as materialized (
      select group_ids from broadcasts
      where shop_id = ${shopId} and send_at >= ${from} and send_at < ${to}
        and status in ('scheduled', 'sending', 'sent')
    )
    select coalesce(max((select count(*) from planned where group_ids && linked.group_ids)), 0)
      as same_month
    from ${members.where('oaOpenId', 'is not', null).select('groupIds').distinct()} as linked`.execute(
    db,
  );
  const counts = await members
    .select(({ fn }) => [
      fn.countAll<number>().as('members'),
      fn.count<number>('oaOpenId').distinct().as('recipients'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, sameMonth: rows[0]?.sameMonth ?? 0 };
}
