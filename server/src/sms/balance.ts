import type { Page, PageQuery } from '@carwash/core/api/fields';
import type { Messaging, StatementDay } from '@carwash/core/api/messages';
import { addDays, daysBetween, shopDay, shopInstant } from '@carwash/core/shop-time';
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
    .selectFrom('smsLedger')
    .select([
      sql<number>`coalesce(-sum(delta_fen), 0)`.as('spentFen'),
      sql<string | null>`min(created_at)`.as('since'),
    ])
    .where('shopId', '=', shopId)
    .where('kind', '<>', 'topup')
    .where('createdAt', '>=', shopInstant(addDays(today(), 1 - PACE_DAYS)).toISOString())
    .executeTakeFirstOrThrow();
  // A shop that began texting three days ago is judged by those three days.
  const days = since ? Math.max(1, daysBetween(shopDay(since), today()) + 1) : PACE_DAYS;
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
    select date, (date - date '1970-01-01')::bigint as seq,
      coalesce(sum(delta_fen) filter (where kind = 'topup'), 0) as top_up_fen,
      coalesce(-sum(delta_fen) filter (where kind <> 'topup'), 0) as spent_fen,
      sum(sum(delta_fen)) over (order by date) as balance_after_fen
    from (
      select kind, delta_fen, (created_at at time zone interval '8 hours')::date as date
      from sms_ledger where shop_id = ${shopId}
    ) as entries
    group by date
  )`;
  return page(
    db.selectFrom(days.as('days')).selectAll().$castTo<StatementDay & { seq: number }>(),
    query,
  );
}
