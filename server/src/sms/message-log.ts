import type { LoggedMessage } from '@carwash/core/api/messages';
import { may, type Membership } from '@carwash/core/permissions';
import { phoneShownTo } from '@carwash/core/phones';
import { sql } from 'kysely';
import type { Db } from '../database/db';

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

type LogRow = Omit<LoggedMessage, 'phone'> & { recipient: string | null };

export const shownTo = (member: Membership, { recipient, ...row }: LogRow): LoggedMessage => ({
  ...row,
  // The daily report holds the shop's takings.
  body: row.template === 'report' && !may(member, 'analytics') ? null : row.body,
  phone: row.channel === 'sms' ? phoneShownTo(member, recipient) : null,
});
