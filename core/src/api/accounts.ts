import { z } from 'zod';
import { permissions } from '../permissions';
import { plans } from '../plan';
import { email, line, name, out } from './fields';
import { route } from './route';

const password = z.string().min(8).max(200);

export const userSchema = z.object({ id: out.id, email: z.string(), name: z.string() });
export type User = z.output<typeof userSchema>;

export const staffSchema = z.object({
  id: out.id,
  shopId: out.id,
  userId: out.id,
  name: z.string(),
  role: z.enum(['owner', 'staff']),
  permissions: z.array(z.enum(permissions)),
  active: z.boolean(),
});
export type Staff = z.output<typeof staffSchema>;

export const shopSchema = z.object({
  id: out.id,
  name: z.string(),
  city: z.string(),
  trialEndsAt: out.instant,
  plan: z.enum(plans),
  smsBalanceFen: z.int(),
  smsEnabled: z.boolean(),
  oaAppId: z.string().nullable(),
  oaConnected: z.boolean(),
  reminderLeadDays: z.int(),
  dailyReportTime: z.string(),
});
export type Shop = z.output<typeof shopSchema>;

const tokenAnswer = z.object({ token: z.string() });

export const signUp = route({
  method: 'POST',
  path: '/auth/sign-up',
  summary: 'Create an account',
  access: 'public',
  body: z.object({ email, password, name }),
  answer: tokenAnswer,
});

export const signIn = route({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign in',
  access: 'public',
  body: z.object({ email, password: z.string().min(1).max(200) }),
  answer: tokenAnswer,
});

export const signOut = route({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Sign out here, or everywhere',
  access: 'account',
  body: z.object({ everywhere: z.boolean().default(false) }),
});

export const getMe = route({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in account, its staff record and its shop',
  access: 'account',
  answer: z.object({
    user: userSchema,
    staff: staffSchema.nullable(),
    shop: shopSchema.nullable(),
  }),
});

export const createShop = route({
  method: 'POST',
  path: '/shops',
  summary: 'Create a shop and start its trial',
  access: 'account',
  body: z.object({ name, city: name }),
  answer: shopSchema,
});

export const abandonShop = route({
  method: 'POST',
  path: '/shops/abandon',
  summary: 'Give up a shop that has no transactions, which frees its owner and staff',
  access: 'owner',
});

export const changePassword = route({
  method: 'POST',
  path: '/auth/change-password',
  summary: "Change the password, and end the account's other sign-ins",
  access: 'account',
  body: z.object({ currentPassword: z.string().min(1).max(200), newPassword: password }),
});

export const requestReset = route({
  method: 'POST',
  path: '/auth/request-reset',
  summary: 'Email a reset code. The answer is the same whether or not the account exists',
  access: 'public',
  body: z.object({ email }),
});

export const confirmReset = route({
  method: 'POST',
  path: '/auth/confirm-reset',
  summary: "Set a new password with a reset code, and end the account's other sign-ins",
  access: 'public',
  body: z.object({ email, code: line(100).min(1), password }),
  answer: tokenAnswer,
});
