import { reminderStage, reminderWords, type DueItem } from '@carwash/core/notices';
import { FINAL_REMINDER_DAYS, REMINDER_CLOCK } from '@carwash/core/official-account';
import { addDays, shopClock, shopDay, shopInstant, type Day } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { isTrading } from '../accounts/trading';
import { now } from '../clock';
import type { Db } from '../database/db';
import { queueNotice } from './queue';

/** A shop without a reminder template keeps its missed days for when it has one. */
const remindingShops = (db: Db) =>
  db
    .selectFrom('officialAccounts')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['shopId', 'name', 'reminderLeadDays', 'remindedThrough'])
    .where(sql<boolean>`templates ? 'reminder'`);

async function duesAhead(db: Db, shopId: string, from: Day, to: Day) {
  const dueSoon = (item: DueItem) =>
    db
      .selectFrom('vehicles')
      .innerJoin('customers', 'customers.id', 'customerId')
      .select(['vehicles.id as vehicleId', 'customerId', 'plate', `${item}Due as due`])
      .select(sql.lit(item).as('item'))
      .where('vehicles.shopId', '=', shopId)
      .where(sql<boolean>`not removed and oa_open_id is not null`)
      .where((eb) => eb.between(`${item}Due`, from, to))
      .$narrowType<{ due: Day }>();
  return dueSoon('insurance').unionAll(dueSoon('inspection')).execute();
}

/** The words of the reminders that failed on those days for a fault of the account or the network. */
async function heldUpBetween(db: Db, shopId: string, from: Day, before: Day) {
  const heldUp = await db
    .selectFrom('messages')
    .select('body')
    .where('shopId', '=', shopId)
    .where('createdAt', '>=', shopInstant(from).toISOString())
    .where('createdAt', '<', shopInstant(before).toISOString())
    .where(
      // Naming each status lets the index find the later messages.
      sql<boolean>`channel = 'oa' and status = 'failed' and template = 'reminder'
        and reason not in ('oa_no_answer', 'oa_undelivered', 'oa_not_following', 'oa_refused')
        and not exists (
          select from messages as later
          where shop_id = messages.shop_id and channel = 'oa' and status in ('queued', 'sent', 'failed')
            and seq > messages.seq and body = messages.body
        )`,
    )
    .execute();
  return new Set(heldUp.map(({ body }) => body));
}

/** The record of a reminder and its notice commit together, so nothing repeats or loses one. */
const remindShop = (db: Db, shopId: string, at: Date) =>
  db.transaction().execute(async (trx) => {
    const shop = await remindingShops(trx)
      .where('shopId', '=', shopId)
      .forNoKeyUpdate('officialAccounts')
      .executeTakeFirst();
    if (!shop) return [];
    const { reminderLeadDays: leadDays, remindedThrough } = shop;
    const today = shopDay(at);
    const from = remindedThrough < today ? addDays(remindedThrough, 1) : today;
    const horizon = addDays(today, Math.max(leadDays, FINAL_REMINDER_DAYS));
    const queued: string[] = [];
    const dues = (await isTrading(trx, shopId)) ? await duesAhead(trx, shopId, today, horizon) : [];
    const heldUp = await heldUpBetween(trx, shopId, addDays(from, -1), today);
    for (const dueItem of dues) {
      const { vehicleId, customerId, item, due } = dueItem;
      const stage = reminderStage(due, leadDays, { from, today });
      const isFirst =
        stage &&
        (await trx
          .insertInto('oaReminders')
          .values({ vehicleId, item, due, stage, day: today })
          .onConflict((conflict) => conflict.doNothing())
          .returning('day')
          .executeTakeFirst());
      const words = reminderWords(shop.name, dueItem);
      if (isFirst || heldUp.has(words.body)) {
        queued.push(await queueNotice(trx, { shopId, customerId }, words));
      }
    }
    // A run before the hour leaves today open for the run at the hour.
    const through = shopClock(at) < REMINDER_CLOCK ? addDays(today, -1) : today;
    await trx
      .updateTable('officialAccounts')
      .set({ remindedThrough: through })
      .where('shopId', '=', shopId)
      .where('remindedThrough', '<', through)
      .execute();
    return queued;
  });

/** Queues today's reminders and those of missed days, whatever the hour. Gives the messages' ids. */
export async function queueReminders(db: Db): Promise<string[]> {
  const at = now();
  const queued: string[] = [];
  for (const { shopId } of await remindingShops(db).execute()) {
    queued.push(...(await remindShop(db, shopId, at)));
  }
  return queued;
}

/** The scheduled run: once a day for each shop, when its hour has come. */
export async function queueRemindersIfDue(db: Db, stopping?: AbortSignal): Promise<void> {
  const at = now();
  if (shopClock(at) < REMINDER_CLOCK) return;
  const waiting = remindingShops(db).where('remindedThrough', '<', shopDay(at));
  for (const { shopId } of await waiting.execute()) {
    if (!stopping?.aborted) await remindShop(db, shopId, at);
  }
}
