import { z } from 'zod';
import { cardStatuses, cardTypes } from '../cards';
import { transactionKinds } from '../charging';
import { byId, day, id, line, orNull, out, pageOf, pageQuery } from './fields';
import { messageSchema } from './messages';
import { route } from './route';

export const paymentMethods = ['cash', 'qr'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const payment = z.object({
  method: z.enum(paymentMethods),
  reference: orNull(line(64)).optional(),
});

export const cardSchema = z.object({
  id: out.id,
  customerId: out.id,
  productId: out.id,
  type: z.enum(cardTypes),
  name: z.string(),
  uses: z.int().nullable(),
  serviceId: out.id.nullable(),
  serviceName: z.string().nullable(),
  paidFen: z.int(),
  balanceFen: z.int(),
  bonusBalanceFen: z.int(),
  usesLeft: z.int().nullable(),
  expiresAt: out.day.nullable(),
  status: z.enum(cardStatuses),
  refundableFen: z.int(),
  issuedBy: out.id,
  createdAt: out.instant,
});
export type Card = z.output<typeof cardSchema>;

/** Names are those of the transaction's moment. */
export const transactionSchema = z.object({
  id: out.id,
  shopId: out.id,
  kind: z.enum(transactionKinds),
  customerId: out.id,
  cardId: out.id.nullable(),
  cardName: z.string().nullable(),
  productId: out.id.nullable(),
  productName: z.string().nullable(),
  vehicleId: out.id.nullable(),
  /** The car that was washed. Without `vehicleId`, the customer's first. */
  plate: z.string().nullable(),
  serviceId: out.id.nullable(),
  serviceName: z.string().nullable(),
  servicePriceFen: z.int().nullable(),
  amountFen: z.int(),
  paidDeltaFen: z.int(),
  balanceDeltaFen: z.int(),
  bonusDeltaFen: z.int(),
  usesDelta: z.int(),
  balanceAfterFen: z.int().nullable(),
  bonusAfterFen: z.int().nullable(),
  usesAfter: z.int().nullable(),
  expiresAfter: out.day.nullable(),
  payment: z
    .object({ method: z.enum(paymentMethods), reference: z.string().nullable() })
    .nullable(),
  staffId: out.id,
  staffName: z.string(),
  /** Whose figures it counts in: on a reversal, the original's staff member. */
  creditedStaffId: out.id,
  note: z.string(),
  reversesId: out.id.nullable(),
  reversedById: out.id.nullable(),
  createdAt: out.instant,
});
export type Transaction = z.output<typeof transactionSchema>;

export const settlementSchema = z.object({
  card: cardSchema.nullable(),
  transaction: transactionSchema,
});
export type Settlement = z.output<typeof settlementSchema>;

const expectedAmountFen = z.int().min(0, { error: 'amount_negative' }).nullish();
export const chargeGuards = { expectedAmountFen, allowRepeat: z.boolean().nullish() };
const explanation = line(200).min(1);

export const issueCard = route({
  method: 'POST',
  path: '/cards',
  summary: 'Sell a new card',
  access: 'issue',
  keyed: true,
  body: z.object({ customerId: id, productId: id, payment, ...chargeGuards }),
  answer: settlementSchema,
});

export const getCard = route({
  method: 'GET',
  path: '/cards/:id',
  summary: 'A card, with what a refund would return',
  access: 'lookUp',
  params: byId,
  answer: cardSchema,
});

export const redeemCard = route({
  method: 'POST',
  path: '/cards/:id/redeem',
  summary: 'Pay for a wash with a card',
  access: 'redeem',
  keyed: true,
  params: byId,
  body: z.object({ vehicleId: id, serviceId: id, ...chargeGuards }),
  answer: settlementSchema,
});

export const topUpCard = route({
  method: 'POST',
  path: '/cards/:id/topup',
  summary: 'Sell a stored-value product onto a stored-value card',
  access: 'issue',
  keyed: true,
  params: byId,
  body: z.object({ productId: id, payment, ...chargeGuards }),
  answer: settlementSchema,
});

export const refundCard = route({
  method: 'POST',
  path: '/cards/:id/refund',
  summary: 'Refund a card and close it',
  access: 'refund',
  keyed: true,
  params: byId,
  body: z.object({ reason: explanation, payment: payment.nullish(), expectedAmountFen }),
  answer: settlementSchema,
});

export const sellCashWash = route({
  method: 'POST',
  path: '/cash-washes',
  summary: 'A wash paid in cash or by external QR',
  access: 'redeem',
  keyed: true,
  body: z.object({ vehicleId: id, serviceId: id, payment, ...chargeGuards }),
  answer: settlementSchema,
});

export const reverseTransaction = route({
  method: 'POST',
  path: '/transactions/:id/reverse',
  summary: 'Undo a redeem, a cash wash or a top-up',
  access: 'refund',
  keyed: true,
  params: byId,
  body: z.object({ note: explanation }),
  answer: settlementSchema,
});

export const listTransactions = route({
  method: 'GET',
  path: '/transactions',
  summary:
    "A card's or customer's statement (any counter permission), the shop's transactions (`analytics`), or else one's own of today",
  access: 'staff',
  query: pageQuery.extend({
    cardId: id.optional(),
    customerId: id.optional(),
    date: day.optional(),
  }),
  answer: pageOf(transactionSchema),
});

export const getTransaction = route({
  method: 'GET',
  path: '/transactions/:id',
  summary: 'One transaction, with what became of its latest text',
  access: 'staff',
  params: byId,
  answer: transactionSchema.extend({
    text: messageSchema.pick({ status: true, reason: true }).nullable(),
  }),
});

/** "In" is sales and cash washes, "out" is refunds and reversals. */
const takings = z.object({
  cashInFen: z.int(),
  cashOutFen: z.int(),
  cashFen: z.int(),
  qrInFen: z.int(),
  qrOutFen: z.int(),
  qrFen: z.int(),
  incomeFen: z.int(),
  washes: z.int(),
});
export type Takings = z.output<typeof takings>;

export const getDaySummary = route({
  method: 'GET',
  path: '/day-summary',
  summary: 'Close the drawer: a day in cash and QR, and what the shop owes its members now',
  access: 'analytics',
  query: z.object({ date: day.optional() }),
  answer: takings.extend({
    date: out.day,
    owedPrincipalFen: z.int(),
    owedBonusFen: z.int(),
    /** Unused washes on count cards, and what refunding them would cost. */
    owedUses: z.int(),
    owedUsesFen: z.int(),
    byStaff: z.array(takings.extend({ staffId: out.id, name: z.string() })),
  }),
});
