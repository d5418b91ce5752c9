import { z } from 'zod';
import { id, phone, plate } from './fields';
import { route } from './route';

/** For one WeChat user in one shop. */
export const MOST_OPEN_ORDERS = 3;

export const orderTerms = z.object({ productId: id, plate, phone });
export type OrderTerms = z.output<typeof orderTerms>;

/** The page shows its own errors beside what was typed, so its routes take any text. */
const asTyped = z.string().catch('');
const customersPage = {
  access: 'public',
  produces: 'text/html',
  params: z.object({ shopId: id }),
} as const;
const posted = { method: 'POST', consumes: 'application/x-www-form-urlencoded' } as const;

export const showBuyPage = route({
  ...customersPage,
  method: 'GET',
  path: '/public/shops/:shopId/buy',
  summary: "The customers' page. A visitor whom it does not know is sent through WeChat first",
  query: z.object({ placed: asTyped }),
});

export const returnToBuyPage = route({
  ...customersPage,
  method: 'GET',
  path: '/public/shops/:shopId/buy/return',
  summary: 'Where WeChat sends a visitor back to',
  query: z.object({ code: asTyped, state: asTyped }),
});

export const placeOrder = route({
  ...customersPage,
  ...posted,
  path: '/public/shops/:shopId/buy',
  summary: "The page's order form",
  body: z.object({ proof: asTyped, productId: asTyped, plate: asTyped, phone: asTyped }),
});

export const withdrawOrder = route({
  ...customersPage,
  ...posted,
  path: '/public/shops/:shopId/buy/withdraw',
  summary: "Cancel one of the visitor's own pending orders",
  body: z.object({ proof: asTyped, orderId: asTyped }),
});
