import type { Channel, TextReason } from '@carwash/core/api/messages';
import { LOW_SMS_BALANCE_FEN } from '@carwash/core/texts';
import { CompiledQuery } from 'kysely';
import { now } from '../clock';
import { prepared, type Db } from '../database/db';
import type { WeChatTrouble } from '../official-account/wechat-error';

export interface Claimed {
  id: string;
  shopId: string;
  customerId: string | null;
  template: string;
  recipient: string | null;
  body: string;
  facts: Record<string, string> | null;
  createdAt: string;
}

export interface Failure {
  id: string;
  reason: TextReason | WeChatTrouble;
}

// `waiting` hops from shop to shop in the index, so a long backlog costs no more than a short one.
const claimFor = (channel: Channel) =>
  prepared<Claimed>(
    `${channel}-claim`,
    `with recursive waiting (shop_id) as (
     (select shop_id from messages where channel = '${channel}' and status = 'queued' order by shop_id limit 1)
     union all
     select (select shop_id from messages
             where channel = '${channel}' and status = 'queued' and shop_id > waiting.shop_id
             order by shop_id limit 1)
     from waiting where shop_id is not null
   ),
   turns as (
     select id from waiting cross join lateral (
       select id, seq, row_number() over (order by seq) as turn from messages
       where shop_id = waiting.shop_id and status = 'queued' and channel = '${channel}' and claimed_at is null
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
   returning id, shop_id, customer_id, template, recipient, body, facts, created_at`,
  );
const claims = { sms: claimFor('sms'), oa: claimFor('oa') };

/** Takes messages for this process alone, the shops in turn. A claim is never handed to another. */
export function claimMessages(
  db: Db,
  channel: Channel,
  underWay: Iterable<Claimed>,
  limits: { inAll: number; perShop: number },
): Promise<Claimed[]> {
  const byShop: Record<string, number> = {};
  let room = limits.inAll;
  for (const { shopId } of underWay) {
    byShop[shopId] = (byShop[shopId] ?? 0) + 1;
    room -= 1;
  }
  return claims[channel](db, [now(), room, limits.perShop, JSON.stringify(byShop)]);
}

/** A plan kept from when the table was small would scan all of it, until its first ANALYZE. */
const plannedAfresh = (text: string) => (db: Db, parameters: unknown[]) =>
  db.executeQuery(CompiledQuery.raw(text, parameters));

const accept = plannedAfresh(
  `update messages set status = 'sent', remote_id = ($2::text[])[array_position($1::uuid[], id)]
   where id = any (array(
     select id from messages where id = any ($1::uuid[]) order by id for no key update
   )) and status not in ('failed', 'skipped')`,
);

/** A message that a report has already failed stays failed. */
export async function markSent(db: Db, sent: { id: string; remoteId?: string }[]): Promise<void> {
  if (sent.length === 0) return;
  await accept(db, [sent.map(({ id }) => id), sent.map(({ remoteId }) => remoteId ?? null)]);
}

// Accounts are locked in the order that charges lock them, so the two cannot deadlock.
const fail = plannedAfresh(
  `with live as materialized (
     select id, shop_id, cost_fen from messages
     where id = any ($1::uuid[]) and status in ('queued', 'sent') order by id for no key update
   ),
   paid as (select * from live where cost_fen > 0),
   failed as (
     update messages set status = 'failed', cost_fen = 0,
       reason = ($2::text[])[array_position($1::uuid[], id)]
     where id = any (array(select id from live))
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

/** Fails queued or sent messages and returns any fees, once however often it is asked. */
export async function markFailed(db: Db, failures: Failure[]): Promise<void> {
  if (failures.length === 0) return;
  await fail(db, [failures.map(({ id }) => id), failures.map(({ reason }) => reason), now()]);
}

/** Messages whose process died. They may have left, so they are never sent again by themselves. */
export async function failAbandoned(db: Db, afterMs: number): Promise<void> {
  const abandoned = await db
    .selectFrom('messages')
    .select(['id', 'channel'])
    .where('status', '=', 'queued')
    .where('claimedAt', '<', new Date(now().getTime() - afterMs).toISOString())
    .limit(500)
    .execute();
  await markFailed(
    db,
    abandoned.map(({ id, channel }) => ({
      id,
      reason: channel === 'sms' ? 'no_answer' : 'oa_no_answer',
    })),
  );
}
