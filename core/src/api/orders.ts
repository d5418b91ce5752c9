import { z } from 'zod';
import { regions } from '../plates';
import { productSchema } from './catalogue';
import { byId, id, out, pageOf, pageQuery } from './fields';
import { chargeGuards, payment, settlementSchema } from './ledger';
import { route } from './route';

export const orderStatuses = ['pending', 'confirmed', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderSchema = z.object({
  id: out.id,
  shopId: out.id,
  productId: out.id,
  /** The name and the price that the customer ordered at. */
  productName: z.string(),
  priceFen: z.int(),
  plate: z.string(),
  /** Masked without the `customers` permission. */
  phone: z.string(),
  status: z.enum(orderStatuses),
  /** The product as it is sold now. Null once it is off sale. */
  product: productSchema.nullable(),
  /** Who holds the plate now, and so would get the card. Null means a new customer. */
  member: z
    .object({
      id: out.id,
      name: z.string().nullable(),
      phone: z.string().nullable(),
      region: z.enum(regions),
      /** The order came with the record's phone number, or from its linked WeChat. */
      recognised: z.boolean(),
    })
    .nullable(),
  transactionId: out.id.nullable(),
  /** Null on a cancelled order means that the customer withdrew it. */
  closedByName: z.string().nullable(),
  closedAt: out.instant.nullable(),
  createdAt: out.instant,
});
export type Order = z.output<typeof orderSchema>;

export const listOrders = route({
  method: 'GET',
  path: '/orders',
  summary: "Cards that customers have ordered through the shop's official account",
  access: 'issue',
  query: pageQuery.extend({ status: z.enum(orderStatuses).optional() }),
  answer: pageOf(orderSchema),
});

export const getOrder = route({
  method: 'GET',
  path: '/orders/:id',
  summary: 'One order',
  access: 'issue',
  params: byId,
  answer: orderSchema,
});

export const confirmOrder = route({
  method: 'POST',
  path: '/orders/:id/confirm',
  summary:
    "Take an order's payment and issue its card. `expectedAmountFen` defaults to the price ordered at; `expectedCustomerId` is the order's `member`, or null for a new one",
  access: 'issue',
  keyed: true,
  params: byId,
  body: z.object({ payment, expectedCustomerId: id.nullish(), ...chargeGuards }),
  answer: settlementSchema.extend({ vehicleId: out.id }),
});

export const cancelOrder = route({
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: 'Cancel a pending order',
  access: 'issue',
  params: byId,
  answer: orderSchema,
});
