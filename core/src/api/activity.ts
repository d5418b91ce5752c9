import { z } from 'zod';
import { id, out, pageOf, pageQuery } from './fields';
import { route } from './route';

/** The changed fields by their API names, such as `{ priceFen: 3000 }`. */
const values = z.record(z.string(), z.unknown()).nullable();

export const activitySchema = z.object({
  id: out.id,
  /** What was done, such as `permissions_changed`. */
  action: z.string(),
  /** Whom or what it was done to, by its name at the time. */
  subject: z.string(),
  before: values,
  after: values,
  staffId: out.id,
  staffName: z.string(),
  createdAt: out.instant,
});
export type Activity = z.output<typeof activitySchema>;

export const listActivity = route({
  method: 'GET',
  path: '/activity',
  summary: 'Who changed what in the shop',
  access: 'owner',
  query: pageQuery.extend({ staffId: id.optional() }),
  answer: pageOf(activitySchema),
});
