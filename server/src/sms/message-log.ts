import {
  channels,
  messageStatuses,
  type listMessages,
  type LoggedMessage,
} from '@carwash/core/api/messages';
import type { Received } from '@carwash/core/api/route';
import { may, type Membership } from '@carwash/core/permissions';
import { phoneShownTo } from '@carwash/core/phones';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import { page } from '../http/paging';

/** A shop's messages, each with its plate and whether `POST /sms/send` would take it. */
export const messageLog = (db: Db, shopId: string) =>
  db
    .selectFrom('messages')
    .selectAll()
    .select([
      sql<string | null>`coalesce(
        (select plate from transactions where id = messages.transaction_id), facts ->> 'plate'
      )`.as('plate'),
      sql<boolean>`channel = 'sms' and template = 'usage' and status in ('skipped', 'failed')
        and not exists (select from transactions where reverses_id = messages.transaction_id)
        and not exists (
          select from messages as later
          where transaction_id = messages.transaction_id and channel = 'sms' and seq > messages.seq
        )`.as('canResend'),
    ])
    .where('shopId', '=', shopId);

/** Takes the newest of each channel and status, so that a rare one is found as fast as a common one. */
export function readLog(db: Db, shopId: string, query: Received<typeof listMessages>['query']) {
  const { channel, status, limit, cursor } = query;
  const newest = sql`
    select id
    from unnest(${channel ? [channel] : channels}::text[]) as wanted_channel,
      unnest(${status ? [status] : messageStatuses}::text[]) as wanted_status,
      lateral (
        select id, seq from messages
        where shop_id = ${shopId} and channel = wanted_channel and status = wanted_status
          and seq < ${cursor ?? Number.MAX_SAFE_INTEGER}
        order by seq desc limit ${limit + 1}
      ) as of_each
    order by seq desc limit ${limit + 1}`;
  return page(messageLog(db, shopId).where(sql<boolean>`id = any (array(${newest}))`), { limit });
}

type LogRow = Omit<LoggedMessage, 'phone'> & { recipient: string | null };

export const shownTo = (member: Membership, { recipient, ...row }: LogRow): LoggedMessage => ({
  ...row,
  // The daily report holds the shop's takings.
  body: row.template === 'report' && !may(member, 'analytics') ? null : row.body,
  phone: row.channel === 'sms' ? phoneShownTo(member, recipient) : null,
});
