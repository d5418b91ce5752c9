import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, shopDay } from '@carwash/core/shop-time';
import type { StandInWeChat } from '../src/demo/wechat';
import { buyerAt } from './buyer';
import { cash } from './counter';
import { car } from './photos';
import { runCommand } from './process';
import { sender, type TestShop } from './shop';
import { bindAccount } from './wechat';

/** A running server, and the settings that its commands need. */
export interface Running {
  url: string;
  env: Record<string, string>;
}

const qr = { method: 'qr', reference: 'QR-0001' };
const inDays = (days: number) => addDays(shopDay(new Date()), days);

async function lastLineOf({ env }: Running, ...args: string[]) {
  const { code, stdout, stderr } = await runCommand(env, ...args);
  if (code !== 0) throw new Error(stderr);
  return stdout.trim().split('\n').at(-1)!;
}

async function untilSent({ call }: TestShop): Promise<void> {
  while ((await call('GET', '/messages?status=queued')).items.length > 0) await sleep(100);
}

/** A day at the counter and in the back office, with every kind of card and transaction. */
export async function tradeForADay(server: Running, shop: TestShop) {
  const { call } = shop;
  const make = async (route: string, body: object): Promise<string> =>
    (await call('POST', route, body)).id;
  const [cashier, leaver] = [
    await shop.hire(['scan', 'redeem', 'issue', 'refund', 'customers'], '收银员 Cashier'),
    await shop.hire(['scan']),
  ];
  await call('PATCH', `/staff/${leaver.staffId}`, { active: false });
  await make('/invites', { email: 'invited@example.com', permissions: ['scan'] });
  await make('/printers', { kind: 'system', widthMm: 58 });
  await make('/printers', { kind: 'network', host: '192.168.1.100', widthMm: 80 });
  await make('/expenses', {
    category: '洗车液',
    amountFen: 12_345,
    date: inDays(0),
    note: 'Two "lines",\n(with \\ and 🚗)',
  });
  await call('PATCH', '/messaging', { signature: '示例洗车' });

  const serviceId = await make('/services', { name: '标准洗 Wash', priceFen: 3000 });
  await call('DELETE', `/services/${await make('/services', { name: 'Wax', priceFen: 8800 })}`);
  const stored = await make('/card-products', { type: 'stored', name: '储值卡', priceFen: 10_000 });
  const bonus = await make('/card-products', {
    type: 'storedBonus',
    name: '赠送卡',
    priceFen: 2000,
    bonusFen: 5000,
    validDays: 365,
    selfBuy: true,
  });
  const count = await make('/card-products', {
    type: 'count',
    name: '次卡',
    priceFen: 10_000,
    uses: 3,
    serviceId,
  });

  async function member(productId: string, details: object) {
    const { id: vehicleId, customerId } = await cashier.call('POST', '/vehicles', details);
    const { card } = await cashier.call('POST', '/cards', { customerId, productId, payment: cash });
    const wash = { vehicleId, serviceId, allowRepeat: true };
    const route = `/cards/${card.id}`;
    const charge = async () => (await cashier.call('POST', `${route}/redeem`, wash)).transaction.id;
    return { vehicleId, customerId, route, wash, charge };
  }

  const regular = await member(stored, {
    plate: '粤B12345',
    name: '会员甲',
    phone: '13800138000',
    insuranceDue: inDays(7),
    inspectionDue: inDays(30),
  });
  const visitor = await member(bonus, { plate: 'AB1234', phone: '13800138001' });
  const mover = await member(count, { plate: 'ABC-1234', name: 'Member C' });
  const unpaidText = await regular.charge();
  await call('POST', '/messaging/topup', {
    code: await lastLineOf(server, 'sms-code', '--fen', '1000'),
  });
  await lastLineOf(server, 'sms-code', '--fen', '500');
  await call('POST', '/sms/send', { transactionId: unpaidText });
  await cashier.call('POST', `/transactions/${await visitor.charge()}/reverse`, {
    note: 'Wrong car',
  });
  await visitor.charge();
  await mover.charge();
  await cashier.call('POST', `${mover.route}/refund`, { reason: '搬家' });
  await cashier.call('POST', '/cash-washes', { ...mover.wash, payment: qr });
  await cashier.call('PATCH', `/customers/${visitor.customerId}`, { phone: '13800138002' });
  await call(
    'DELETE',
    `/vehicles/${await make('/vehicles', { plate: '粤BD12345', customerId: regular.customerId })}`,
  );

  const keyed = {
    route: `${regular.route}/topup`,
    body: { productId: stored, payment: qr, allowRepeat: true },
    key: randomUUID(),
  };
  const answer = await shop.send('POST', keyed.route, keyed.body, keyed.key);
  await sender(server.url)('POST', '/auth/sign-in', { email: shop.email, password: 'wrong' });
  await lastLineOf(server, 'reset-password', '--email', cashier.email);
  await untilSent(shop);
  return { regular, visitor, mover, selfBuy: bonus, moneyCall: { ...keyed, answer } };
}

export type TradedDay = Awaited<ReturnType<typeof tradeForADay>>;

async function uploadBanner(url: string, token: string): Promise<void> {
  const body = new FormData();
  body.append('photo', new Blob([await car().resize(120).jpeg().toBuffer()]));
  const headers = { authorization: `Bearer ${token}` };
  const { status } = await fetch(`${url}/api/official-account/banner`, {
    method: 'PUT',
    body,
    headers,
  });
  if (status !== 200) throw new Error(`the banner was answered with ${status}`);
}

/** The same shop's official account, with notices, orders and broadcasts in each state. */
export async function useOfficialAccount(
  server: Running,
  shop: TestShop,
  day: TradedDay,
  wechat: StandInWeChat,
) {
  const { call } = shop;
  const account = await bindAccount(wechat, shop);
  await call('PUT', '/official-account', {
    ...account.binding,
    verifyFile: { name: 'name', text: 'text' },
  });
  await call('PATCH', '/official-account', { welcomeText: '欢迎关注' });
  await call('PUT', '/official-account/menu', { menu: [{ kind: 'buy', name: '购卡' }] });
  await uploadBanner(server.url, shop.token);

  const groupIds = [(await call('POST', '/groups', { name: '常客' })).id];
  for (const { customerId } of [day.regular, day.visitor]) {
    await call('PATCH', `/customers/${customerId}`, { groupIds });
    await account.link(customerId);
  }
  await call('POST', `/customers/${day.mover.customerId}/link-code`);
  await day.regular.charge();
  await lastLineOf(server, 'daily');
  await untilSent(shop);
  await account.push({
    Event: 'TEMPLATESENDJOBFINISH',
    MsgID: account.notices[0]!.id,
    Status: 'failed:user block',
  });

  const buyer = buyerAt(server.url, shop.id, account);
  await buyer.open();
  for (const plate of ['粤B20001', '粤B20002', '粤B20003'])
    await buyer.order({ productId: day.selfBuy, plate });
  const [paid, dropped] = (await call('GET', '/orders')).items;
  await call('POST', `/orders/${paid.id}/confirm`, { payment: cash });
  await call('POST', `/orders/${dropped.id}/cancel`);

  await call('POST', '/broadcasts', {
    groupIds,
    content: '下周活动',
    sendAt: `${inDays(7)}T10:00:00+08:00`,
  });
  await call('POST', '/broadcasts', { groupIds, content: '今日优惠' });
  while ((await call('GET', '/broadcasts')).items[0].delivered === null) await sleep(100);
  return account;
}
