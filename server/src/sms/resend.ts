import { found, Refusal } from '@carwash/core/refusals';
import { now } from '../clock';
import { prepared, type Db } from '../database/db';
import { toColumns } from '../database/json-rows';
import type { CallerShop } from '../http/caller';
import { messageLog } from './message-log';
import { queueTexts, usageNotice } from './queue';

const queueOne = prepared(
  'sms-resend',
  `with again as (select json_populate_record(null::messages, $1) as notice),
   ${queueTexts('again')}
   select id from queued_texts`,
);

/** Logs a new attempt, to the customer's phone as it is now, and gives its row of the log. */
export const resend = (db: Db, shop: CallerShop, transactionId: string) =>
  db.transaction().execute(async (trx) => {
    const transaction = found(
      await trx
        .selectFrom('transactions')
        .selectAll()
        .where('id', '=', transactionId)
        .where('shopId', '=', shop.id)
        .executeTakeFirst(),
    );
    // Money writes lock the customer too, so this waits for a reversal as for another resend.
    const { phone } = await trx
      .selectFrom('customers')
      .select('phone')
      .where('id', '=', transaction.customerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const latestAttempt = messageLog(trx, shop.id)
      .where('transactionId', '=', transactionId)
      .where('channel', '=', 'sms')
      .orderBy('seq', 'desc')
      .limit(1);
    const latest = await latestAttempt.executeTakeFirst();
    if (!latest?.canResend) {
      const went = latest?.template === 'usage' && ['queued', 'sent'].includes(latest.status);
      throw new Refusal(went ? 'already_sent' : 'not_resendable');
    }
    const account = await trx
      .selectFrom('smsAccounts')
      .select(['enabled', 'signature'])
      .where('shopId', '=', shop.id)
      .executeTakeFirstOrThrow();
    const sender = { ...account, shopName: shop.name };
    const notice = usageNotice(sender, phone, transaction, now().toISOString());
    if (!notice) throw new Refusal('texts_off');
    await queueOne(trx, [JSON.stringify(toColumns(notice))]);
    return latestAttempt.executeTakeFirstOrThrow();
  });
