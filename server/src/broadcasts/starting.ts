import { MASS_SEND } from '@carwash/core/api/broadcasts';
import type { RefusalCode } from '@carwash/core/refusals';
import { HOUR_MS } from '@carwash/core/shop-time';
import { isTrading } from '../accounts/trading';
import { now } from '../clock';
import type { Db } from '../database/db';
import { recipientsOf } from './audience';
import { recordResult } from './results';
import type { BroadcastRow } from './tables';

/** After a longer outage, an offer would arrive on the wrong day or at night. */
const LATEST_START_MS = 12 * HOUR_MS;
/** Far inside the 24 hours in which WeChat recognises a repeated send. */
const KEEP_TRYING_MS = HOUR_MS;

/** Even parts, so that the last is never a single recipient. */
function split(customerIds: string[]): string[][] {
  const count = Math.ceil(customerIds.length / MASS_SEND.mostRecipients);
  return Array.from({ length: count }, (_, part) =>
    customerIds.filter((_id, index) => index % count === part),
  );
}

async function obstacleTo(
  trx: Db,
  { shopId, sendAt }: BroadcastRow,
  recipients: number,
): Promise<RefusalCode | null> {
  if (now().getTime() - Date.parse(sendAt) > LATEST_START_MS) return 'oa_missed';
  if (!(await isTrading(trx, shopId))) return 'read_only';
  const shop = trx.selectFrom('shops').select('oaAppId').where('id', '=', shopId);
  if (!(await shop.executeTakeFirstOrThrow()).oaAppId) return 'oa_not_bound';
  if (recipients === 0) return 'oa_no_recipients';
  return recipients < MASS_SEND.fewestRecipients ? 'oa_one_recipient' : null;
}

/** Fixes the recipients of one due broadcast. False when none is due. */
export const startNextDue = (db: Db): Promise<boolean> =>
  db.transaction().execute(async (trx) => {
    const at = now();
    const broadcast = await trx
      .selectFrom('broadcasts')
      .selectAll()
      .where('status', '=', 'scheduled')
      .where('sendAt', '<=', at.toISOString())
      .orderBy('sendAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!broadcast) return false;

    const { id, shopId, groupIds } = broadcast;
    const customerIds = await recipientsOf(trx, shopId, groupIds);
    await trx
      .updateTable('broadcasts')
      .set({ status: 'sending', recipients: customerIds.length })
      .where('id', '=', id)
      .execute();
    const reason = await obstacleTo(trx, broadcast, customerIds.length);
    if (reason) {
      await recordResult(trx, id, { status: 'failed', reason, delivered: null });
      return true;
    }
    const parts = split(customerIds).map((part, index) => ({
      // From the broadcast's id, so that a restored backup repeats the same ones.
      clientMsgId: `${id.replaceAll('-', '').slice(-28)}-${index}`,
      broadcastId: id,
      shopId,
      customerIds: part,
      nextTryAt: at,
      giveUpAt: new Date(at.getTime() + KEEP_TRYING_MS),
    }));
    await trx.insertInto('broadcastParts').values(parts).execute();
    return true;
  });
