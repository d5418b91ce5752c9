import { z } from 'zod';
import { cardTypes } from '../cards';
import { problem } from '../problems';
import { byId, fen, id, name, orElse, out, pageOf, pageQuery } from './fields';
import { route } from './route';

const price = fen.min(1, { error: 'amount_zero' });

export const serviceSchema = z.object({
  id: out.id,
  shopId: out.id,
  name: z.string(),
  priceFen: z.int(),
  active: z.boolean(),
  archived: z.boolean(),
});
export type Service = z.output<typeof serviceSchema>;

const serviceFields = z.object({ name, priceFen: price, active: z.boolean() });

export const listServices = route({
  method: 'GET',
  path: '/services',
  summary: 'Wash services. `archived=true` adds deleted ones, which sold cards may still cover',
  access: 'staff',
  query: pageQuery.extend({ archived: z.enum(['true', 'false']).optional() }),
  answer: pageOf(serviceSchema),
});

export const addService = route({
  method: 'POST',
  path: '/services',
  summary: 'Add a service',
  access: 'owner',
  body: serviceFields.extend({ active: orElse(z.boolean(), true) }),
  answer: serviceSchema,
});

export const editService = route({
  method: 'PATCH',
  path: '/services/:id',
  summary: 'Edit a service',
  access: 'owner',
  params: byId,
  body: serviceFields.partial(),
  answer: serviceSchema,
});

export const removeService = route({
  method: 'DELETE',
  path: '/services/:id',
  summary: 'Archive a service, and take the products that cover it off sale',
  access: 'owner',
  params: byId,
});

export const productSchema = z.object({
  id: out.id,
  shopId: out.id,
  type: z.enum(cardTypes),
  name: z.string(),
  priceFen: z.int(),
  bonusFen: z.int(),
  uses: z.int().nullable(),
  serviceId: out.id.nullable(),
  validDays: z.int().nullable(),
  selfBuy: z.boolean(),
  active: z.boolean(),
});
export type Product = z.output<typeof productSchema>;

const productFields = z.object({
  type: z.enum(cardTypes),
  name,
  priceFen: price,
  bonusFen: fen,
  uses: z.int().min(1).max(9999).nullable(),
  serviceId: id.nullable(),
  validDays: z.int().min(1).max(36_500).nullable(),
  selfBuy: z.boolean(),
  active: z.boolean(),
});

/** Reported along with other fields' problems. By default a refinement waits until they are mended. */
const requiredAt = (field: string) => ({
  path: [field],
  when: ({ value }: { value: unknown }) => value instanceof Object,
  ...problem('required'),
});

/** A whole product. An edit is checked against this after it is laid over the stored one. */
export const productTerms = productFields
  .extend({
    bonusFen: fen.nullable().default(0),
    uses: productFields.shape.uses.default(null),
    serviceId: productFields.shape.serviceId.default(null),
    validDays: productFields.shape.validDays.default(null),
    selfBuy: orElse(z.boolean(), false),
    active: orElse(z.boolean(), true),
  })
  .refine((p) => p.type !== 'count' || p.uses !== null, requiredAt('uses'))
  .refine((p) => p.type !== 'count' || p.serviceId !== null, requiredAt('serviceId'))
  .refine((p) => p.type !== 'storedBonus' || p.bonusFen !== null, requiredAt('bonusFen'))
  .refine((p) => p.type === 'count' || p.uses === null, {
    path: ['uses'],
    ...problem('not_applicable'),
  })
  .refine((p) => p.type === 'storedBonus' || !p.bonusFen, {
    path: ['bonusFen'],
    ...problem('not_applicable'),
  })
  .transform((p) => ({ ...p, bonusFen: p.bonusFen ?? 0 }));

export const listProducts = route({
  method: 'GET',
  path: '/card-products',
  summary: 'Card products',
  access: 'staff',
  query: pageQuery,
  answer: pageOf(productSchema),
});

export const addProduct = route({
  method: 'POST',
  path: '/card-products',
  summary: 'Add a card product',
  access: 'owner',
  body: productTerms,
  answer: productSchema,
});

export const editProduct = route({
  method: 'PATCH',
  path: '/card-products/:id',
  summary: 'Edit a card product. Cards already sold keep their terms',
  access: 'owner',
  params: byId,
  body: productFields.partial(),
  answer: productSchema,
});

export const removeProduct = route({
  method: 'DELETE',
  path: '/card-products/:id',
  summary: 'Archive a card product',
  access: 'owner',
  params: byId,
});
