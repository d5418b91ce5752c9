import { z } from 'zod';
import { out } from './fields';

export const channels = ['sms', 'oa'] as const;
export type Channel = (typeof channels)[number];

export const messageStatuses = ['queued', 'sent', 'failed', 'skipped'] as const;
export type MessageStatus = (typeof messageStatuses)[number];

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
