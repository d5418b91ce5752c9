import { z } from 'zod';
import { id, out, pageOf, pageQuery } from './fields';
import { route } from './route';

const inboxKinds = ['refund', 'reversal', 'phone_changed', 'sms_low', 'daily_report'] as const;
export type InboxKind = (typeof inboxKinds)[number];

export const noticeSchema = z.object({
  id: out.id,
  kind: z.enum(inboxKinds),
  /** The values that the app words the notice from, such as `staffName` and `amountFen`. */
  data: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  readAt: out.instant.nullable(),
  createdAt: out.instant,
});
export type Notice = z.output<typeof noticeSchema>;

export const listInbox = route({
  method: 'GET',
  path: '/inbox',
  summary: "The caller's own notices",
  access: 'staff',
  query: pageQuery,
  answer: pageOf(noticeSchema).extend({ unread: z.int() }),
});

export const markRead = route({
  method: 'POST',
  path: '/inbox/read',
  summary: 'Mark these notices read, or all of them',
  access: 'staff',
  body: z.object({ ids: z.array(id).min(1).max(500).optional() }),
});
