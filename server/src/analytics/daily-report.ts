import { reportWords } from '@carwash/core/notices';
import { addDays, shopClock, shopDay, shopInstant, type Day } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { now } from '../clock';
import { newMembersOn } from '../customers/new-members';
import type { Db } from '../database/db';
import { notifyOwner } from '../inbox/notify';
import { sumTakings, takingsByStaff } from '../ledger/takings';
import { queueNotice } from '../official-account/queue';

const SHOPS_PER_QUERY = 100;

/** Shops that could trade on `date`, still have their owner, and are waiting for its report. */
const awaiting = (date: Day, clock: string) => sql<boolean>`
  daily_report_enabled and daily_report_time <= ${clock}
  and (last_reported_day is null or last_reported_day < ${date})
  and created_at < ${shopInstant(addDays(date, 1))}
  and (plan = 'active' or plan = 'trial' and trial_ends_at > ${shopInstant(date)})
  and exists (select from staff where shop_id = shops.id and role = 'owner' and active)`;

/** The claim and the notice commit together, so neither a crash nor another server repeats it. */
const report = (db: Db, shopId: string, date: Day, clock: string) =>
  db.transaction().execute(async (trx) => {
    const claimed = await trx
      .updateTable('shops')
      .set({ lastReportedDay: date })
      .where('id', '=', shopId)
      .where(awaiting(date, clock))
      .returning('name')
      .executeTakeFirst();
    if (!claimed) return;
    const { incomeFen, washes } = sumTakings(await takingsByStaff(trx, shopId, date));
    const newMembers = await newMembersOn(trx, shopId, date);
    const figures = { date, revenueFen: incomeFen, washes, newMembers };
    await notifyOwner(trx, shopId, 'daily_report', figures);
    const ownerLinked = await trx
      .selectFrom('officialAccounts')
      .select('shopId')
      .where('shopId', '=', shopId)
      .where('ownerOpenId', 'is not', null)
      .executeTakeFirst();
    if (!ownerLinked) return;
    await queueNotice(trx, { shopId, customerId: null }, reportWords(claimed.name, figures));
  });

/** Sends yesterday's figures to each owner whose report time has passed today. */
export async function sendDailyReports(db: Db, stopping?: AbortSignal): Promise<void> {
  const at = now();
  const [date, clock] = [addDays(shopDay(at), -1), shopClock(at)];
  while (!stopping?.aborted) {
    const due = await db
      .selectFrom('shops')
      .select('id')
      .where(awaiting(date, clock))
      .limit(SHOPS_PER_QUERY)
      .execute();
    for (const { id } of due) await report(db, id, date, clock);
    if (due.length < SHOPS_PER_QUERY) return;
  }
}
