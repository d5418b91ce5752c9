import type { TextReason } from '@carwash/core/api/messages';
import { LOW_SMS_BALANCE_FEN } from '@carwash/core/texts';
import { now } from '../clock';
import { prepared, type Db } from '../database/db';
import type { WeChatTrouble } from '../official-account/wechat-error';

export interface ClaimedText {
  id: string;
  shopId: string;
  recipient: string;
  body: string;
  createdAt: string;
}

export interface Failure {
  id: string;
  reason: TextReason | WeChatTrouble;
}

// `waiting` hops from shop to shop in the index, so a long backlog costs no more than a short one.
const claim = prepared<ClaimedText>(
  'sms-claim',
  `with recursive waiting (shop_id) as (
     (select shop_id from messages where status = 'queued' order by shop_id limit 1)
     union all
     select (select shop_id from messages where status = 'queued' and shop_id > waiting.shop_id
             order by shop_id limit 1)
     from waiting where shop_id is not null
   ),
   turns as (
     select id from waiting cross join lateral (
       select id, seq, row_number() over (order by seq) as turn from messages
       where shop_id = waiting.shop_id and status = 'queued' and channel = 'sms' and claimed_at is null
       order by seq limit $3::integer - coalesce(($4::jsonb ->> waiting.shop_id::text)::integer, 0)
     ) as oldest
     order by turn + coalesce(($4::jsonb ->> shop_id::text)::integer, 0), seq limit $2
   )
   update messages set claimed_at = $1
   where id = any (array(
     select id from messages
     where id = any (array(select id from turns)) and status = 'queued' and claimed_at is null
     for no key update skip locked
   )) and status = 'queued'
   returning id, shop_id, recipient, body, created_at`,
);

/** Takes texts for this process alone, the shops in turn. A claim is never handed to another. */
export function claimTexts(
  db: Db,
  underWay: Iterable<ClaimedText>,
  limits: { inAll: number; perShop: number },
): Promise<ClaimedText[]> {
  const byShop: Record<string, number> = {};
  let room = limits.inAll;
  for (const { shopId } of underWay) {
    byShop[shopId] = (byShop[shopId] ?? 0) + 1;
    room -= 1;
  }
  return claim(db, [now(), room, limits.perShop, JSON.stringify(byShop)]);
}

const accept = prepared(
  'sms-sent',
  `update messages set status = 'sent'
   where id = any (array(
     select id from messages where id = any ($1::uuid[]) order by id for no key update
   )) and status not in ('failed', 'skipped')`,
);

/** A text that a report has already failed stays failed. */
export async function markSent(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await accept(db, [ids]);
}

// Accounts are locked in the order that charges lock them, so the two cannot deadlock.
const fail = prepared(
  'sms-failed',
  `with paid as materialized (
     select id, shop_id, cost_fen from messages
     where id = any ($1::uuid[]) and cost_fen > 0 order by id for no key update
   ),
   failed as (
     update messages set status = 'failed', cost_fen = 0,
       reason = ($2::text[])[array_position($1::uuid[], id)]
     where id = any (array(select id from paid))
   ),
   returned as (
     insert into sms_ledger (shop_id, kind, delta_fen, message_id, created_at)
     select shop_id, 'return', cost_fen, id, $3::timestamptz from paid
   ),
   payers as materialized (
     select shop_id,
       balance_fen + (select sum(cost_fen) from paid where shop_id = account.shop_id) as restored_fen
     from sms_accounts as account where shop_id = any (array(select shop_id from paid))
     order by shop_id for no key update
   )
   update sms_accounts set balance_fen = restored_fen,
     low_noticed = low_noticed and restored_fen < ${LOW_SMS_BALANCE_FEN}
   from payers where sms_accounts.shop_id = payers.shop_id`,
);

/** Fails queued or sent texts and returns their fees. However often it is asked, it does so once. */
export async function markFailed(db: Db, failures: Failure[]): Promise<void> {
  if (failures.length === 0) return;
  await fail(db, [failures.map(({ id }) => id), failures.map(({ reason }) => reason), now()]);
}

/** Texts whose process died. They may have left, so they are never sent again by themselves. */
export async function failAbandoned(db: Db, afterMs: number): Promise<void> {
  const abandoned = await db
    .selectFrom('messages')
    .select('id')
    .where('status', '=', 'queued')
    .where('channel', '=', 'sms')
    .where('claimedAt', '<', new Date(now().getTime() - afterMs).toISOString())
    .limit(500)
    .execute();
  await markFailed(
    db,
    abandoned.map(({ id }) => ({ id, reason: 'no_answer' })),
  );
}
