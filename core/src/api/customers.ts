import { z } from 'zod';
import { regions } from '../plates';
import { problem } from '../problems';
import { MOST_IN_PART, SAVED_PARTS } from '../saved-list';
import { byId, day, id, line, name, orNull, out, pageOf, pageQuery, phone, plate } from './fields';
import { groupSchema } from './groups';
import { cardSchema } from './ledger';
import { route } from './route';

export const vehicleSchema = z.object({
  id: out.id,
  customerId: out.id,
  plate: z.string(),
  region: z.enum(regions),
  unusualPlate: z.boolean(),
  insuranceDue: out.day.nullable(),
  inspectionDue: out.day.nullable(),
});
export type Vehicle = z.output<typeof vehicleSchema>;

const customerSchema = z.object({
  id: out.id,
  shopId: out.id,
  name: z.string().nullable(),
  /** Masked for callers without `customers`. */
  phone: z.string().nullable(),
  /** Null for callers without `customers`. */
  oaOpenId: z.string().nullable(),
  oaLinked: z.boolean(),
  groupIds: z.array(out.id),
  createdAt: out.instant,
  lastVisitAt: out.instant.nullable(),
});

export const customerRowSchema = customerSchema.extend({
  plates: z.array(z.string()),
  cardCount: z.int(),
});
export type CustomerRow = z.output<typeof customerRowSchema>;

export const customerDetailSchema = customerRowSchema.extend({
  vehicles: z.array(
    vehicleSchema.extend({
      /** The service and card of the vehicle's last wash, to preselect. */
      lastServiceId: out.id.nullable(),
      lastCardId: out.id.nullable(),
    }),
  ),
  cards: z.array(cardSchema),
});
export type CustomerDetail = z.output<typeof customerDetailSchema>;

const contactFields = z.object({ name: orNull(name), phone: orNull(phone) }).partial();
const vehicleFields = z.object({
  plate,
  region: z.enum(regions).nullish(),
  insuranceDue: day.nullish(),
  inspectionDue: day.nullish(),
});

export const findVehicle = route({
  method: 'GET',
  path: '/vehicles',
  summary: 'Look up one plate: a list of zero or one vehicle',
  access: 'lookUp',
  query: z.object({ plate }),
  answer: pageOf(vehicleSchema),
});

export const addVehicle = route({
  method: 'POST',
  path: '/vehicles',
  summary: 'Add a vehicle: with a new customer (`scan`), or to an existing one (`customers`)',
  access: 'addVehicle',
  body: vehicleFields
    .extend({ customerId: id.nullish(), ...contactFields.shape })
    .refine((sent) => !sent.customerId || !(sent.name || sent.phone), {
      path: ['customerId'],
      ...problem('not_applicable'),
    }),
  answer: vehicleSchema,
});

export const editVehicle = route({
  method: 'PATCH',
  path: '/vehicles/:id',
  summary: 'Edit a vehicle, or move it: to `customerId`, or to a new customer if that is null',
  access: 'customers',
  params: byId,
  body: vehicleFields.extend({ customerId: id.nullable() }).partial(),
  answer: vehicleSchema,
});

export const removeVehicle = route({
  method: 'DELETE',
  path: '/vehicles/:id',
  summary: 'Remove a vehicle. Cards and history stay',
  access: 'customers',
  params: byId,
});

export const listCustomers = route({
  method: 'GET',
  path: '/customers',
  summary: 'List and search customers by plate, name or phone',
  access: 'customers',
  query: pageQuery.extend({
    q: line(60).optional(),
    groupId: id.optional(),
    notSeenDays: z.coerce.number<number | string>().int().min(1).max(36_500).optional(),
  }),
  answer: pageOf(customerRowSchema),
});

export const getCustomer = route({
  method: 'GET',
  path: '/customers/:id',
  summary: 'A customer with their vehicles and cards',
  access: 'lookUp',
  params: byId,
  answer: customerDetailSchema,
});

export const editCustomer = route({
  method: 'PATCH',
  path: '/customers/:id',
  summary: 'Edit a customer',
  access: 'customers',
  params: byId,
  body: contactFields.extend({
    groupIds: z
      .array(id)
      .max(100)
      .overwrite((ids) => [...new Set(ids)])
      .optional(),
  }),
  answer: customerDetailSchema,
});

const whole = z.coerce.number<number | string>().int().min(0);

export const checkSavedList = route({
  method: 'GET',
  path: '/saved-list',
  summary: 'For the list that a phone keeps: the sum of the stamps in each of its parts',
  access: 'customers',
  answer: z.object({
    sums: z.array(z.int()),
    /** The last customer to make the list: when they were seen, in microseconds, and their number. */
    edge: z.object({ seen: z.int(), seq: z.int() }),
    groups: z.array(groupSchema.pick({ id: true, name: true })),
  }),
});

export const getSavedPart = route({
  method: 'GET',
  path: '/saved-list/changes',
  summary: 'What changed in one part, given the stamps held (in base 36, joined by dots)',
  access: 'customers',
  query: z.object({
    part: whole.max(SAVED_PARTS - 1),
    seen: whole,
    seq: whole,
    held: z
      .string()
      .max(MOST_IN_PART * 9, { abort: true })
      .regex(/^(?:[0-9a-z]{1,8}(?:\.|$))*$/)
      .default(''),
  }),
  answer: z.object({ gone: z.array(z.int()), added: z.string() }),
});
