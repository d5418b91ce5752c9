import { z } from 'zod';
import { route } from './route';

export const getHome = route({
  method: 'GET',
  path: '/home',
  summary: "Today's figures. Without `analytics`, revenue is the caller's own takings",
  access: 'staff',
  answer: z.object({
    washes: z.int(),
    revenueFen: z.int(),
    yesterdayRevenueFen: z.int(),
    newMembers: z.int(),
    /** Zero without `issue`. */
    pendingOrders: z.int(),
    trialDaysLeft: z.int().nullable(),
    banners: z.array(z.enum(['trial_low', 'sms_low', 'read_only'])),
    /** What a new shop has yet to do, in order. Empty for anyone but the owner. */
    firstSteps: z.array(z.enum(['service', 'product', 'card'])),
  }),
});
