import { HOUR_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Db } from '../database/db';
import { markFailed } from '../sms/outbox';
import type { Elements } from './envelope';

/** WeChat may report a failure before its own answer has told us the notice's id, so it is kept. */
export async function noteOutcome(db: Db, shopId: string, { MsgID, Status }: Elements) {
  if (!MsgID || !Status?.startsWith('failed')) return;
  await db
    .insertInto('oaUndelivered')
    .values({ shopId, remoteId: MsgID, reportedAt: now() })
    .execute();
  await failUndelivered(db);
}

export async function failUndelivered(db: Db): Promise<void> {
  const reported = await db
    .selectFrom('oaUndelivered as report')
    .select(({ selectFrom }) =>
      selectFrom('messages')
        .select('id')
        .whereRef('shopId', '=', 'report.shopId')
        .whereRef('remoteId', '=', 'report.remoteId')
        .where('status', '=', 'sent')
        .limit(1)
        .as('id'),
    )
    .execute();
  if (reported.length === 0) return;
  await markFailed(
    db,
    reported.flatMap(({ id }) => (id ? { id, reason: 'oa_undelivered' } : [])),
  );
  const longAgo = new Date(now().getTime() - HOUR_MS).toISOString();
  await db.deleteFrom('oaUndelivered').where('reportedAt', '<', longAgo).execute();
}
