import type { DayRange } from '@carwash/core/api/analytics';
import { addDays, shopInstant, type Day } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import type { Db } from '../database/db';

/** Customers created, for each shop day that has any. */
export const newMembersByDay = (db: Db, shopId: string, { from, to }: DayRange) =>
  db
    .selectFrom('customers')
    .select([
      sql<Day>`${from}::date + extract(day from created_at - ${shopInstant(from)}::timestamptz)::integer`.as(
        'date',
      ),
      sql<number>`count(*)`.as('newMembers'),
    ])
    .where('shopId', '=', shopId)
    .where('createdAt', '>=', shopInstant(from).toISOString())
    .where('createdAt', '<', shopInstant(addDays(to, 1)).toISOString())
    .groupBy('date')
    .execute();

export async function newMembersOn(db: Db, shopId: string, day: Day): Promise<number> {
  const [row] = await newMembersByDay(db, shopId, { from: day, to: day });
  return row?.newMembers ?? 0;
}
