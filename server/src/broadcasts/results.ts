import type { RefusalCode } from '@carwash/core/refusals';
import { now } from '../clock';
import type { Db } from '../database/db';
import { takeTurn } from '../database/locks';
import type { Elements } from '../official-account/envelope';
import type { BroadcastRow, PartRow } from './tables';

type Result = Pick<BroadcastRow, 'reason' | 'delivered'> & { status: 'sent' | 'failed' };

/** On the broadcast, and as its one line in the message log. */
export async function recordResult(trx: Db, id: string, result: Result): Promise<void> {
  const { shopId, content } = await trx
    .updateTable('broadcasts')
    .set(result)
    .where('id', '=', id)
    .returning(['shopId', 'content'])
    .executeTakeFirstOrThrow();
  const { status } = result;
  const outcome = { status, reason: status === 'failed' ? result.reason : null };
  const message = { channel: 'oa', template: 'broadcast', body: content, costFen: 0 } as const;
  await trx
    .insertInto('messages')
    .values({ id, shopId, ...message, ...outcome, createdAt: now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(outcome))
    .execute();
}

/** Sums up the parts and WeChat's reports on them, once no part is still being tried. */
async function sumUp(trx: Db, broadcastId: string): Promise<void> {
  const parts = await trx
    .selectFrom('broadcastParts as part')
    .leftJoin('broadcastReports as report', (join) =>
      join
        .onRef('report.shopId', '=', 'part.shopId')
        .onRef('report.remoteId', '=', 'part.remoteId'),
    )
    .select(['part.nextTryAt', 'part.remoteId', 'report.delivered'])
    .select(({ fn }) => fn.coalesce('part.reason', 'report.reason').as('reason'))
    .where('broadcastId', '=', broadcastId)
    .execute();
  if (parts.some(({ nextTryAt }) => nextTryAt)) return;
  const accepted = parts.filter(({ remoteId }) => remoteId);
  const isReported = accepted.length > 0 && accepted.every(({ delivered }) => delivered !== null);
  const delivered = accepted.reduce((sum, part) => sum + (part.delivered ?? 0), 0);
  await recordResult(trx, broadcastId, {
    status: accepted.length === 0 || (isReported && delivered === 0) ? 'failed' : 'sent',
    reason: parts.find(({ reason }) => reason)?.reason ?? null,
    delivered: isReported ? delivered : null,
  });
}

/** An answer and its report may arrive together, and the later one must see the earlier. */
const oneResultAtATime = (trx: Db, shopId: string) => takeTurn(trx, `broadcast results ${shopId}`);

export const finishPart = (
  db: Db,
  { shopId, clientMsgId, broadcastId }: PartRow,
  outcome: { remoteId?: string; reason: RefusalCode | null },
): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await oneResultAtATime(trx, shopId);
    await trx
      .updateTable('broadcastParts')
      .set({ ...outcome, nextTryAt: null })
      .where('clientMsgId', '=', clientMsgId)
      .where('remoteId', 'is', null)
      .execute();
    await sumUp(trx, broadcastId);
  });

const count = (digits = '') => (/^\d{1,9}$/.test(digits) ? Number(digits) : 0);

/** `FilterCount` is who was left after WeChat dropped those at their limit or refusing messages. */
function reasonIn({ Status = '', TotalCount, FilterCount, SentCount }: Elements) {
  if (Status.startsWith('err')) return 'oa_mass_rejected';
  if (FilterCount && count(FilterCount) < count(TotalCount)) return 'oa_monthly_limit';
  const reachedAll = count(SentCount) > 0 && count(SentCount) >= count(TotalCount);
  return reachedAll ? null : 'oa_undelivered';
}

export async function onMassSendReport(trx: Db, shopId: string, event: Elements): Promise<void> {
  const remoteId = event.MsgID;
  if (!remoteId) return;
  await oneResultAtATime(trx, shopId);
  const succeeded = event.Status?.replaceAll(' ', '') === 'sendsuccess';
  const delivered = succeeded ? count(event.SentCount) : 0;
  const reason = reasonIn(event) ?? (succeeded ? null : 'oa_undelivered');
  await trx
    .insertInto('broadcastReports')
    .values({ shopId, remoteId, delivered, reason })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const part = await trx
    .selectFrom('broadcastParts')
    .select('broadcastId')
    .where('shopId', '=', shopId)
    .where('remoteId', '=', remoteId)
    .executeTakeFirst();
  if (part) await sumUp(trx, part.broadcastId);
}
