import {
  changeMessaging,
  getMessaging,
  getSmsStatement,
  listMessages,
  resendText,
  topUpMessaging,
} from '@carwash/core/api/messages';
import { may } from '@carwash/core/permissions';
import { Refusal } from '@carwash/core/refusals';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { countAttempt, limitFailures } from '../accounts/attempts';
import { WRONG_SECRETS } from '../accounts/limits';
import { recordActivity, recordEdit } from '../activity/record';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readMessaging, readStatement } from './balance';
import { creditCode } from './codes';
import { readLog, shownTo } from './message-log';
import { resend } from './resend';

const RESENDS = { most: 30, windowMs: MINUTE_MS };

export function messagingRoutes(api: Api, { db, signals }: Context): void {
  api.on(getMessaging, ({ caller }) => readMessaging(db, caller.shop.id));

  api.on(getSmsStatement, ({ caller, query }) => readStatement(db, caller.shop.id, query));

  api.on(changeMessaging, async ({ caller: { shop, staff }, body: { smsEnabled, signature } }) => {
    if (signature !== undefined && !may(staff, 'owner')) throw new Refusal('no_permission');
    await db.transaction().execute(async (trx) => {
      const account = trx.updateTable('smsAccounts').where('shopId', '=', shop.id);
      if (signature !== undefined) {
        const was = await trx
          .selectFrom('smsAccounts')
          .select('signature')
          .where('shopId', '=', shop.id)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow();
        await recordEdit(trx, staff, { action: 'signature_changed' }, was, { signature });
        await account.set({ signature }).execute();
      }
      if (smsEnabled === undefined) return;
      const toggle = account.set({ enabled: smsEnabled }).where('enabled', '<>', smsEnabled);
      if ((await toggle.executeTakeFirstOrThrow()).numUpdatedRows === 0n) return;
      // Texts are how a member notices a wrong charge, so the owner can see who silenced them.
      const action = smsEnabled ? 'texts_turned_on' : 'texts_turned_off';
      await recordActivity(trx, staff, { action, subject: shop.name });
    });
    return readMessaging(db, shop.id);
  });

  api.on(topUpMessaging, async ({ caller: { shop, user }, body }) => {
    await limitFailures(db, `sms-code:${user.id}`, WRONG_SECRETS, async () => {
      if (!(await creditCode(db, shop.id, body.code))) throw new Refusal('bad_code');
    });
    return readMessaging(db, shop.id);
  });

  api.on(listMessages, async ({ caller, query }) => {
    const { items, nextCursor } = await readLog(db, caller.shop.id, query);
    return { items: items.map((row) => shownTo(caller.staff, row)), nextCursor };
  });

  api.on(resendText, async ({ caller, body }) => {
    await countAttempt(db, `sms-resend:${caller.shop.id}`, RESENDS);
    const attempt = await resend(db, caller.shop, body.transactionId);
    signals.emit('queued:sms');
    return shownTo(caller.staff, attempt);
  });
}
