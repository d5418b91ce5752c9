import { z } from 'zod';
import { byId, name, out, pageOf, pageQuery } from './fields';
import { route } from './route';

export const groupSchema = z.object({ id: out.id, shopId: out.id, name: z.string() });
export type Group = z.output<typeof groupSchema>;

export const listGroups = route({
  method: 'GET',
  path: '/groups',
  summary: 'Customer groups',
  access: 'readGroups',
  query: pageQuery,
  answer: pageOf(groupSchema),
});

export const addGroup = route({
  method: 'POST',
  path: '/groups',
  summary: 'Add a group',
  access: 'customers',
  body: z.object({ name }),
  answer: groupSchema,
});

export const editGroup = route({
  method: 'PATCH',
  path: '/groups/:id',
  summary: 'Rename a group',
  access: 'customers',
  params: byId,
  body: z.object({ name }).partial(),
  answer: groupSchema,
});

export const removeGroup = route({
  method: 'DELETE',
  path: '/groups/:id',
  summary: 'Delete a group. Its customers stay, without it',
  access: 'customers',
  params: byId,
});
