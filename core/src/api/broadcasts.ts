import { z } from 'zod';
import { problem } from '../problems';
import { byId, day, id, out, pageOf, pageQuery, paragraph } from './fields';
import { withinBytes } from './official-account';
import { route } from './route';

/** WeChat's limits on a mass send. */
export const MASS_SEND = {
  fewestRecipients: 2,
  mostRecipients: 10_000,
  perFollowerMonthly: 4,
  characters: 600,
  bytes: 2048,
} as const;

const MOST_GROUPS = 50;

export const broadcastStatuses = ['scheduled', 'sending', 'sent', 'failed', 'cancelled'] as const;
export type BroadcastStatus = (typeof broadcastStatuses)[number];

export const broadcastSchema = z.object({
  id: out.id,
  shopId: out.id,
  groupIds: z.array(out.id),
  /** As they were called when it was scheduled. */
  groupNames: z.array(z.string()),
  content: z.string(),
  sendAt: out.instant,
  /** `sent` means that WeChat accepted it. A report that it reached nobody turns it to `failed`. */
  status: z.enum(broadcastStatuses),
  /** An error code: why it failed, or why it missed some of its recipients. */
  reason: z.string().nullable(),
  /** The groups' linked members when it fell due. */
  recipients: z.int().nullable(),
  /** Null until WeChat has reported. */
  delivered: z.int().nullable(),
  staffName: z.string(),
  createdAt: out.instant,
});
export type Broadcast = z.output<typeof broadcastSchema>;

const groupIds = z.array(id).min(1).max(MOST_GROUPS);

export const listBroadcasts = route({
  method: 'GET',
  path: '/broadcasts',
  summary: 'Broadcasts, with their results',
  access: 'settings',
  query: pageQuery,
  answer: pageOf(broadcastSchema),
});

export const getAudience = route({
  method: 'GET',
  path: '/broadcasts/audience',
  summary: 'Whom a broadcast to these groups (ids joined by commas) would reach on a day',
  access: 'settings',
  query: z.object({
    groupIds: z
      .string()
      .transform((joined) => joined.split(','))
      .pipe(groupIds),
    date: day.optional(),
  }),
  answer: z.object({
    members: z.int(),
    recipients: z.int(),
    /** The most broadcasts that any one of these members has had, or is due, in that month. */
    sameMonth: z.int(),
  }),
});

export const addBroadcast = route({
  method: 'POST',
  path: '/broadcasts',
  summary: "Schedule a text to the groups' linked members. Without `sendAt` it goes now",
  access: 'settings',
  body: z.object({
    groupIds,
    content: withinBytes(paragraph(MASS_SEND.characters).min(1), MASS_SEND.bytes),
    sendAt: z.iso
      .datetime({ offset: true, error: 'bad_date', abort: true })
      .refine((instant) => day.safeParse(instant.slice(0, 10)).success, problem('bad_date'))
      .nullish(),
  }),
  answer: broadcastSchema,
});

export const cancelBroadcast = route({
  method: 'POST',
  path: '/broadcasts/:id/cancel',
  summary: 'Cancel a broadcast that WeChat has not taken',
  access: 'settings',
  params: byId,
  answer: broadcastSchema,
});
