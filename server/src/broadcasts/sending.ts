import { MASS_SEND } from '@carwash/core/api/broadcasts';
import type { RefusalCode } from '@carwash/core/refusals';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import { boundAccount } from '../official-account/account';
import { callWeChat } from '../official-account/client';
import { WeChatError } from '../official-account/wechat-error';
import { finishPart } from './results';
import { startNextDue } from './starting';
import type { PartRow } from './tables';

const PARTS_AT_ONCE = 20;
/** Longer than a call can take, and as long as WeChat asks for between tries. */
const RETRY_MS = MINUTE_MS;

const ALREADY_ACCEPTED = 45065;
const ASKED_TOO_SOON = 45066;
const NO_MASS_QUOTA = 45028;

type Outcome = { remoteId: string } | { reason: RefusalCode; mayPass?: boolean };

/** A claim lapses by itself, so another server takes over from one that died holding it. */
function claimParts(db: Db) {
  const at = now();
  const due = db
    .selectFrom('broadcastParts')
    .select('clientMsgId')
    .where('nextTryAt', '<=', at.toISOString())
    .orderBy('nextTryAt')
    .limit(PARTS_AT_ONCE)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('broadcastParts')
    .set({ nextTryAt: new Date(at.getTime() + RETRY_MS), unanswered: sql`unanswered + 1` })
    .where(sql<boolean>`client_msg_id = any (array${due})`)
    .returningAll()
    .execute();
}

function outcomeOf(error: unknown): Outcome {
  if (!(error instanceof WeChatError)) throw error;
  const { errcode, msg_id: remoteId } = error.answer;
  if (errcode === ALREADY_ACCEPTED && typeof remoteId === 'string') return { remoteId };
  if (errcode === ALREADY_ACCEPTED) return { reason: 'oa_no_answer' };
  if (errcode === ASKED_TOO_SOON) return { reason: 'oa_no_answer', mayPass: true };
  if (errcode === NO_MASS_QUOTA) return { reason: 'oa_monthly_limit' };
  const passing = ['oa_unreachable', 'oa_no_answer', 'oa_quota_spent'];
  return { reason: error.code, mayPass: passing.includes(error.code) };
}

async function attempt(context: Context, part: PartRow): Promise<Outcome> {
  if (now().toISOString() > part.giveUpAt) return { reason: part.reason ?? 'oa_missed' };
  const account = await boundAccount(context, part.shopId);
  if (!account) return { reason: 'oa_not_bound' };
  const { content, touser } = await context.db
    .selectFrom('broadcasts')
    .select('content')
    .select(
      sql<string[]>`array(select distinct oa_open_id from customers
        where id = any (${part.customerIds}) and oa_open_id is not null)`.as('touser'),
    )
    .where('id', '=', part.broadcastId)
    .executeTakeFirstOrThrow();
  if (touser.length < MASS_SEND.fewestRecipients) {
    return { reason: touser.length === 0 ? 'oa_no_recipients' : 'oa_one_recipient' };
  }
  const message = { touser, msgtype: 'text', text: { content }, clientmsgid: part.clientMsgId };
  return callWeChat<{ msg_id?: string }>(context, account, 'message/mass/send', message).then(
    ({ msg_id: remoteId }) => (remoteId ? { remoteId } : { reason: 'oa_no_answer', mayPass: true }),
    outcomeOf,
  );
}

async function sendPart(context: Context, part: PartRow): Promise<void> {
  const { db } = context;
  const outcome = await attempt(context, part);
  if ('remoteId' in outcome) return finishPart(db, part, { ...outcome, reason: null });
  const { reason, mayPass } = outcome;
  const unanswered = part.unanswered - (reason === 'oa_no_answer' ? 0 : 1);
  // Once a try has gone unanswered, no later refusal shows that nothing was sent.
  if (!mayPass) return finishPart(db, part, { reason: unanswered > 0 ? 'oa_no_answer' : reason });
  await db
    .updateTable('broadcastParts')
    .set({ reason, unanswered })
    .where('clientMsgId', '=', part.clientMsgId)
    .where('nextTryAt', '=', part.nextTryAt)
    .execute();
}

/** Sends whatever is due. Any number of servers may run it at once. */
export async function sendBroadcasts(context: Context): Promise<void> {
  for (let started = 0; started < PARTS_AT_ONCE; started++) {
    if (!(await startNextDue(context.db))) break;
  }
  const parts = await claimParts(context.db);
  await Promise.all(
    parts.map((part) =>
      sendPart(context, part).catch((err: unknown) =>
        context.log.error({ err }, 'a broadcast could not be sent'),
      ),
    ),
  );
}
