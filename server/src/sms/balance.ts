import type { Page, PageQuery } from '@carwash/core/api/fields';
import type { Messaging, StatementDay } from '@carwash/core/api/messages';
import { addDays, daysBetween, type Day } from '@carwash/core/shop-time';
import { daysOfTexts } from '@carwash/core/texts';
import { sql } from 'kysely';
import { today } from '../clock';
import type { Db } from '../database/db';
import { page } from '../http/paging';

const PACE_DAYS = 14;

export async function readMessaging(db: Db, shopId: string): Promise<Messaging> {
  const { balanceFen, enabled, signature } = await db
    .selectFrom('smsAccounts')
    .selectAll()
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
  const { spentFen, since } = await db
    .selectFrom('smsDays')
    .select([
      sql<number>`coalesce(sum(spent_fen), 0)`.as('spentFen'),
      sql<Day | null>`min(date) filter (where spent_fen <> 0)`.as('since'),
    ])
    .where('shopId', '=', shopId)
    .where('date', '>', addDays(today(), -PACE_DAYS))
    .executeTakeFirstOrThrow();
  // A shop that began texting three days ago is judged by those three days.
  const days = since ? Math.max(1, daysBetween(since, today()) + 1) : PACE_DAYS;
  const daysLeft = daysOfTexts(balanceFen, spentFen, days);
  return { smsBalanceFen: balanceFen, smsEnabled: enabled, signature, daysLeft };
}

/** Summed from the ledger, so the newest day ends on the balance. */
export function readStatement(
  db: Db,
  shopId: string,
  query: PageQuery,
): Promise<Page<StatementDay>> {
  const days = sql<StatementDay & { seq: number }>`(
    select date, (date - date '1970-01-01')::bigint as seq, top_up_fen, spent_fen,
      sum(top_up_fen - spent_fen) over (order by date) as balance_after_fen
    from sms_days where shop_id = ${shopId}
  )`;
  return page(
    db.selectFrom(days.as('days')).selectAll().$castTo<StatementDay & { seq: number }>(),
    query,
  );
}
