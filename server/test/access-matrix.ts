import { randomUUID } from 'node:crypto';
import type { Db } from '../src/database/db';
import { PASSWORD, type TestShop } from './shop';

let plates = 10_000 + (Date.now() % 800_000);
const newPlate = () => `沪A${plates++}`;
const newName = () => randomUUID().slice(0, 8);
const payment = { method: 'cash' };
const newPrinter = { kind: 'system', widthMm: 58 };
const newExpense = { category: 'Soap', amountFen: 100, date: '2026-01-01' };
export const MEMBER_PHONE = '13800138000';

/** One of everything that a request can name, fresh for each call that may use it up. */
export async function stock({ call }: TestShop, staff: string) {
  const make = async (path: string, body: object) => (await call('POST', path, body)).id as string;
  const service = await make('/services', { name: newName(), priceFen: 3000 });
  const product = await make('/card-products', {
    type: 'stored',
    name: newName(),
    priceFen: 50_000,
  });
  const car = await call('POST', '/vehicles', { plate: newPlate(), phone: MEMBER_PHONE });
  const { id: vehicle, customerId: customer } = car;
  const { card } = await call('POST', '/cards', {
    customerId: customer,
    productId: product,
    payment,
  });
  const wash = await call('POST', `/cards/${card.id}/redeem`, {
    vehicleId: vehicle,
    serviceId: service,
  });
  const invite = await make('/invites', { email: `${newName()}@example.com`, permissions: [] });
  const ids = {
    staff,
    service,
    product,
    vehicle,
    customer,
    invite,
    printer: await make('/printers', newPrinter),
    expense: await make('/expenses', newExpense),
    group: await make('/groups', { name: newName() }),
    card: card.id,
    wash: wash.transaction.id,
  };
  return { ids: ids as Record<keyof typeof ids, string>, plate: car.plate as string };
}

/** With the rows that the API makes only for a shop with an official account. */
export async function stockInFull(db: Db, shop: TestShop, staff: string) {
  const { ids, plate } = await stock(shop, staff);
  const [order, broadcast] = [randomUUID(), randomUUID()];
  const made = { shopId: shop.id, createdAt: new Date() };
  const ordered = { productId: ids.product, productName: 'Card', priceFen: 50_000 };
  await db
    .insertInto('orders')
    .values({ id: order, ...made, ...ordered, plate, plateKey: plate, phone: MEMBER_PHONE })
    .execute();
  const groups = { groupIds: [ids.group], groupNames: ['Group'], staffName: 'Owner' };
  await db
    .insertInto('broadcasts')
    .values({ id: broadcast, ...made, ...groups, content: 'News', sendAt: '2199-01-01T00:00:00Z' })
    .execute();
  return { ids: { ...ids, order, broadcast }, plate };
}

export type Ids = Awaited<ReturnType<typeof stockInFull>>['ids'];

export interface Request {
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

export interface Rule {
  /** Besides the owner. `anyone` needs no token, and `account` no shop. */
  who: 'anyone' | 'account' | string[];
  request?: (ids: Ids, plate: string) => Request;
  /** What those who may call it get, where that is not a success. */
  answers?: number;
  /** A write that works after the trial. */
  afterTrial?: true;
}

export const EVERY_PERMISSION = [
  'scan',
  'redeem',
  'issue',
  'refund',
  'customers',
  'analytics',
  'settings',
];
const STAFF = ['none', ...EVERY_PERMISSION];
const COUNTER = ['scan', 'redeem', 'issue', 'refund', 'customers'];
const OWNER: string[] = [];

const rule = (who: Rule['who'], request?: Rule['request'], rest?: Partial<Rule>): Rule => ({
  who,
  request,
  ...rest,
});
const sending = (body: object) => () => ({ body });
const the = (name: keyof Ids, body?: object) => (ids: Ids) => ({ id: ids[name], body });
const washing = (ids: Ids) => ({
  vehicleId: ids.vehicle,
  serviceId: ids.service,
  allowRepeat: true,
});
const inJanuary = () => ({ query: { from: '2026-01-01', to: '2026-01-31' } });
const selling = (ids: Ids) => ({ productId: ids.product, payment, allowRepeat: true });

/** Written from docs/permissions.md, never from the routes. A new route needs a line here. */
export const matrix: Record<string, Rule | Rule[]> = {
  'GET /health': rule('anyone'),
  'GET /openapi.json': rule('anyone'),
  'POST /auth/sign-up': rule('anyone', undefined, { answers: 400 }),
  'POST /auth/sign-in': rule('anyone', undefined, { answers: 400 }),
  'POST /auth/request-reset': rule('anyone', undefined, { answers: 400 }),
  'POST /auth/confirm-reset': rule('anyone', undefined, { answers: 400 }),
  'GET /public/sms-reports/:id/:proof': rule('anyone', undefined, { answers: 400 }),

  'GET /me': rule('account'),
  'POST /auth/sign-out': rule('account'),
  'POST /auth/change-password': rule('account', sending({ currentPassword: PASSWORD }), {
    answers: 400,
  }),
  'POST /shops': rule('account', undefined, { answers: 400 }),
  'POST /shops/join': rule('account', sending({ code: '000000' }), { answers: 409 }),

  'GET /home': rule(STAFF),
  'GET /inbox': rule(STAFF),
  'POST /inbox/read': rule(STAFF),
  'POST /shops/leave': rule(STAFF),
  'GET /services': rule(STAFF),
  'GET /card-products': rule(STAFF),
  'GET /printers': rule(STAFF),
  'GET /transactions': [
    rule(STAFF),
    rule(COUNTER.concat('analytics'), (ids) => ({ query: { cardId: ids.card } })),
    rule(COUNTER.concat('analytics'), (ids) => ({ query: { customerId: ids.customer } })),
    rule(['analytics'], () => ({ query: { date: '2020-01-01' } })),
  ],
  'GET /transactions/:id': rule(COUNTER.concat('analytics'), the('wash')),

  'GET /vehicles': rule(COUNTER, (_, plate) => ({ query: { plate } })),
  'GET /customers/:id': rule(COUNTER, the('customer')),
  'GET /cards/:id': rule(COUNTER, the('card')),
  'POST /plates/recognise': rule(['scan'], undefined, { answers: 400, afterTrial: true }),
  'POST /vehicles': [
    rule(['scan'], () => ({ body: { plate: newPlate() } })),
    rule(['customers'], (ids) => ({ body: { plate: newPlate(), customerId: ids.customer } })),
  ],

  'POST /cards/:id/redeem': rule(['redeem'], (ids) => ({ id: ids.card, body: washing(ids) })),
  'POST /cash-washes': rule(['redeem'], (ids) => ({ body: { ...washing(ids), payment } })),
  'POST /cards': rule(['issue'], (ids) => ({
    body: { ...selling(ids), customerId: ids.customer },
  })),
  'POST /cards/:id/topup': rule(['issue'], (ids) => ({ id: ids.card, body: selling(ids) })),
  'POST /cards/:id/refund': rule(['refund'], the('card', { reason: 'Moving away' })),
  'POST /transactions/:id/reverse': rule(['refund'], the('wash', { note: 'Wrong car' })),

  'GET /saved-list': rule(['customers']),
  'GET /saved-list/changes': rule(['customers'], () => ({
    query: { part: '0', seen: '0', seq: '0' },
  })),
  'GET /groups': rule(['customers', 'settings']),
  'POST /groups': rule(['customers'], () => ({ body: { name: newName() } })),
  'PATCH /groups/:id': rule(['customers'], (ids) => ({ id: ids.group, body: { name: newName() } })),
  'DELETE /groups/:id': rule(['customers'], the('group')),
  'GET /customers': [
    rule(['customers']),
    rule(['customers'], (ids) => ({ query: { groupId: ids.group } })),
  ],
  'PATCH /customers/:id': rule(['customers'], (ids) => ({
    id: ids.customer,
    body: { name: 'Member', groupIds: [ids.group] },
  })),
  'PATCH /vehicles/:id': rule(['customers'], (ids) => ({
    id: ids.vehicle,
    body: { plate: newPlate(), customerId: ids.customer },
  })),
  'DELETE /vehicles/:id': rule(['customers'], the('vehicle')),

  'GET /day-summary': rule(['analytics']),
  'GET /analytics/customers': rule(['analytics'], inJanuary),
  'GET /analytics/cards': rule(['analytics'], inJanuary),
  'GET /analytics/income': rule(['analytics'], inJanuary),
  'GET /analytics/staff': rule(['analytics'], inJanuary),
  'GET /expenses': rule(['analytics']),
  'POST /expenses': rule(['analytics'], sending(newExpense)),
  'PATCH /expenses/:id': rule(['analytics'], the('expense', { amountFen: 200 })),
  'DELETE /expenses/:id': rule(['analytics'], the('expense')),

  'POST /printers': rule(['settings'], sending(newPrinter)),
  'PATCH /printers/:id': rule(['settings'], the('printer', { widthMm: 80 })),
  'DELETE /printers/:id': rule(['settings'], the('printer')),
  'GET /daily-report': rule(['settings']),
  'PATCH /daily-report': rule(['settings'], sending({ time: '07:30' })),

  'GET /messaging': rule(['settings']),
  'PATCH /messaging': [
    rule(['settings'], sending({ smsEnabled: true })),
    rule(OWNER, sending({ signature: 'Sample' })),
  ],
  'GET /messaging/statement': rule(['settings']),
  'GET /messages': rule(['settings']),
  'POST /sms/send': rule(['settings'], (ids) => ({ body: { transactionId: ids.wash } })),

  'GET /official-account': rule(['settings']),
  'PATCH /official-account': rule(['settings'], sending({ reminderLeadDays: 20 })),
  'PUT /official-account/menu': rule(['settings'], sending({ menu: [] }), { answers: 409 }),
  'PUT /official-account': rule(OWNER, sending({ appId: 'wx0' }), { answers: 400 }),
  'DELETE /official-account': rule(OWNER),
  'POST /official-account/owner-link-code': rule(OWNER, undefined, { answers: 409 }),
  'DELETE /official-account/owner-link': rule(OWNER),
  'POST /customers/:id/link-code': rule(['customers'], the('customer'), { answers: 409 }),
  'DELETE /customers/:id/link': rule(['customers'], the('customer')),
  'GET /public/shops/:shopId/wechat': rule('anyone', undefined, { answers: 400 }),
  'POST /public/shops/:shopId/wechat': rule('anyone', undefined, { answers: 400 }),
  'PUT /official-account/banner': rule(['settings'], undefined, { answers: 400 }),
  'DELETE /official-account/banner': rule(['settings']),
  'GET /public/shops/:shopId/banner': rule('anyone', undefined, { answers: 400 }),
  'GET /MP_verify_:name.txt': rule('anyone', undefined, { answers: 404 }),

  'GET /orders': rule(['issue']),
  'GET /orders/:id': rule(['issue'], the('order')),
  'POST /orders/:id/confirm': rule(['issue'], the('order', { payment, allowRepeat: true })),
  'POST /orders/:id/cancel': rule(['issue'], the('order')),
  'GET /public/shops/:shopId/buy': rule('anyone', undefined, { answers: 400 }),
  'POST /public/shops/:shopId/buy': rule('anyone', undefined, { answers: 400 }),
  'GET /public/shops/:shopId/buy/return': rule('anyone', undefined, { answers: 400 }),
  'POST /public/shops/:shopId/buy/withdraw': rule('anyone', undefined, { answers: 400 }),
  'GET /broadcasts': rule(['settings']),
  'GET /broadcasts/audience': rule(['settings'], (ids) => ({ query: { groupIds: ids.group } })),
  'POST /broadcasts': rule(
    ['settings'],
    (ids) => ({ body: { groupIds: [ids.group], content: 'News' } }),
    { answers: 409 },
  ),
  'POST /broadcasts/:id/cancel': rule(['settings'], the('broadcast')),

  'POST /messaging/topup': rule(OWNER, sending({ code: 'unknown' }), { answers: 409 }),
  'POST /services': rule(OWNER, () => ({ body: { name: newName(), priceFen: 100 } })),
  'PATCH /services/:id': rule(OWNER, the('service', { priceFen: 100 })),
  'DELETE /services/:id': rule(OWNER, the('service')),
  'POST /card-products': rule(OWNER, (ids) => ({
    body: { type: 'count', name: newName(), priceFen: 100, uses: 5, serviceId: ids.service },
  })),
  'PATCH /card-products/:id': rule(OWNER, (ids) => ({
    id: ids.product,
    body: { serviceId: ids.service },
  })),
  'DELETE /card-products/:id': rule(OWNER, the('product')),
  'GET /staff': rule(OWNER),
  'PATCH /staff/:id': [
    rule(OWNER, the('staff', { active: false }), { afterTrial: true }),
    rule(OWNER, the('staff', { permissions: ['refund'] })),
  ],
  'GET /invites': rule(OWNER),
  'POST /invites': rule(OWNER, sending({ email: 'washer@example.com', permissions: [] })),
  'DELETE /invites/:id': rule(OWNER, the('invite')),
  'GET /activity': [rule(OWNER), rule(OWNER, (ids) => ({ query: { staffId: ids.staff } }))],
  'POST /shops/abandon': rule(OWNER, undefined, { answers: 409 }),
};
