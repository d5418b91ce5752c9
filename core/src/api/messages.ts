import { z } from 'zod';
import { MAX_SIGNATURE_LENGTH, MIN_SIGNATURE_LENGTH } from '../texts';
import { id, line, orNull, out, pageOf, pageQuery } from './fields';
import { route } from './route';

export const channels = ['sms', 'oa'] as const;
export type Channel = (typeof channels)[number];

export const messageStatuses = ['queued', 'sent', 'failed', 'skipped'] as const;
export type MessageStatus = (typeof messageStatuses)[number];

/** Why a text was skipped (the first three) or failed. */
export const textReasons = [
  'no_phone',
  'not_mobile',
  'low_balance',
  'no_gateway',
  'no_answer',
  'refused',
  'unreachable',
  'undelivered',
] as const;
export type TextReason = (typeof textReasons)[number];

export const messageSchema = z.object({
  id: out.id,
  shopId: out.id,
  channel: z.enum(channels),
  customerId: out.id.nullable(),
  transactionId: out.id.nullable(),
  template: z.string(),
  status: z.enum(messageStatuses),
  reason: z.string().nullable(),
  costFen: z.int(),
  createdAt: out.instant,
});
export type Message = z.output<typeof messageSchema>;

export const loggedMessageSchema = messageSchema.extend({
  /** Null for a daily report, without the `analytics` permission. */
  body: z.string().nullable(),
  plate: z.string().nullable(),
  /** Masked without the `customers` permission. */
  phone: z.string().nullable(),
  /** The latest attempt for a redeem that still stands, skipped or failed. */
  canResend: z.boolean(),
});
export type LoggedMessage = z.output<typeof loggedMessageSchema>;

export const messagingSchema = z.object({
  smsBalanceFen: z.int(),
  smsEnabled: z.boolean(),
  /** Null signs with the start of the shop's name. */
  signature: z.string().nullable(),
  /** At the pace of the last two weeks; null when nothing was spent. */
  daysLeft: z.int().nullable(),
});
export type Messaging = z.output<typeof messagingSchema>;

/** The brackets are added to every text, so typed ones are dropped. */
const signature = z
  .string()
  .overwrite((typed) => typed.replace(/[【】[\]]/g, ''))
  .pipe(line(MAX_SIGNATURE_LENGTH).min(MIN_SIGNATURE_LENGTH));

export const getMessaging = route({
  method: 'GET',
  path: '/messaging',
  summary: "The shop's SMS balance and text settings",
  access: 'settings',
  answer: messagingSchema,
});

export const changeMessaging = route({
  method: 'PATCH',
  path: '/messaging',
  summary: 'Turn usage texts on or off. Only the owner may set the signature',
  access: 'settings',
  body: z.object({ smsEnabled: z.boolean().optional(), signature: orNull(signature).optional() }),
  answer: messagingSchema,
});

export const topUpMessaging = route({
  method: 'POST',
  path: '/messaging/topup',
  summary: 'Credit a top-up code. Letter case, spaces and dashes do not matter',
  access: 'owner',
  body: z.object({ code: line(100).min(1) }),
  answer: messagingSchema,
});

export const statementDaySchema = z.object({
  date: out.day,
  topUpFen: z.int(),
  /** Fees set aside less fees returned: negative when an earlier day's texts failed on this one. */
  spentFen: z.int(),
  balanceAfterFen: z.int(),
});
export type StatementDay = z.output<typeof statementDaySchema>;

export const getSmsStatement = route({
  method: 'GET',
  path: '/messaging/statement',
  summary: 'Top-ups and spend for each day on which the SMS balance moved',
  access: 'settings',
  query: pageQuery,
  answer: pageOf(statementDaySchema),
});

export const listMessages = route({
  method: 'GET',
  path: '/messages',
  summary: 'The message log',
  access: 'settings',
  query: pageQuery.extend({
    channel: z.enum(channels).optional(),
    status: z.enum(messageStatuses).optional(),
  }),
  answer: pageOf(loggedMessageSchema),
});

export const resendText = route({
  method: 'POST',
  path: '/sms/send',
  summary: "Send a redeem's skipped or failed text again",
  access: 'settings',
  body: z.object({ transactionId: id }),
  answer: loggedMessageSchema,
});

export const reportDelivery = route({
  method: 'GET',
  path: '/public/sms-reports/:id/:proof',
  summary: "The gateway's delivery report for one text. Status 2 and 16 fail it and return its fee",
  access: 'public',
  params: z.object({ id, proof: z.string().max(100) }),
  query: z.object({ status: z.coerce.number<number | string>().int() }),
});
