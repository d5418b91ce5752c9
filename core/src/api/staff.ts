import { z } from 'zod';
import { inOrder, permissions } from '../permissions';
import { problem } from '../problems';
import { staffSchema } from './accounts';
import { byId, email, out, pageOf, pageQuery } from './fields';
import { route } from './route';

const permissionList = z.array(z.enum(permissions)).max(50).overwrite(inOrder);

export const staffMemberSchema = staffSchema.extend({ email: z.string() });
export type StaffMember = z.output<typeof staffMemberSchema>;

export const inviteSchema = z.object({
  id: out.id,
  email: z.string(),
  code: z.string(),
  permissions: z.array(z.enum(permissions)),
  expiresAt: out.instant,
});
export type Invite = z.output<typeof inviteSchema>;

export const createInvite = route({
  method: 'POST',
  path: '/invites',
  summary: "Invite one email address. It replaces the shop's open invite for that address",
  access: 'owner',
  body: z.object({ email, permissions: permissionList }),
  answer: inviteSchema,
});

export const listInvites = route({
  method: 'GET',
  path: '/invites',
  summary: 'Invites that can still be used',
  access: 'owner',
  query: pageQuery,
  answer: pageOf(inviteSchema),
});

export const withdrawInvite = route({
  method: 'DELETE',
  path: '/invites/:id',
  summary: 'Withdraw an invite',
  access: 'owner',
  params: byId,
});

export const joinShop = route({
  method: 'POST',
  path: '/shops/join',
  summary: "Join a shop with the 6-digit code made for this account's email",
  access: 'account',
  body: z.object({
    code: z
      .string()
      .max(100, { abort: true })
      .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
      .min(1)
      .refine((code) => /^\d{6}$/.test(code), problem('invalid')),
  }),
  answer: staffSchema,
});

export const leaveShop = route({
  method: 'POST',
  path: '/shops/leave',
  summary: 'Leave the shop. Its owner cannot',
  access: 'staff',
});

export const listStaff = route({
  method: 'GET',
  path: '/staff',
  summary: "The shop's staff, active and disabled",
  access: 'owner',
  query: pageQuery,
  answer: pageOf(staffMemberSchema),
});

export const editStaff = route({
  method: 'PATCH',
  path: '/staff/:id',
  summary: 'Change permissions, disable or enable. After the trial, only disabling works',
  access: 'owner',
  whileReadOnly: true,
  params: byId,
  body: z.object({ permissions: permissionList.optional(), active: z.boolean().optional() }),
  answer: staffMemberSchema,
});
