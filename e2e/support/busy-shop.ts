import type { TestShop } from './shop';

export const longNames = {
  en: {
    shop: 'Riverside Business Park Premium Car Wash',
    staff: 'Senior Weekend Shift Supervisor',
    member: 'Eastern District Logistics Fleet Office',
    service: 'Full interior and exterior ceramic coat',
    product: 'Corporate fleet platinum annual account',
    pass: 'Twelve washes for the price of ten',
    note: 'The customer had asked for another service, and it was chosen by mistake',
  },
  zh: {
    shop: '示例市滨江工业园区高端汽车美容养护中心总店',
    staff: '周末晚班高级洗车技师兼领班',
    member: '示例市东区物流运输有限公司车队办公室',
    service: '全车内外深度清洁加镀晶养护尊享套餐',
    product: '企业车队白金尊享年度储值赠送会员卡',
    pass: '买十送二标准洗车年度次卡',
    note: '客户要的是另一项服务，操作时选错了，已当面向客户说明并重新扣卡',
  },
};

/** A day's trade in a shop whose names are as long, and amounts as large, as screens will meet. */
export async function busyShop(shop: TestShop, language: keyof typeof longNames) {
  const names = longNames[language];
  const post = (route: string, body: object) => shop.call('POST', route, body);
  const payment = { method: 'qr', reference: '4200001234202701061234567890' };
  const washer = await shop.hire(['scan', 'redeem'], names.staff);
  const manager = await shop.hire(['scan', 'redeem', 'issue', 'refund', 'customers'], 'Manager');
  await post('/invites', { email: 'new.weekend.colleague@example.com', permissions: ['scan'] });
  await post('/printers', { kind: 'system', widthMm: 58 });
  await post('/printers', { kind: 'network', host: '127.0.0.1', widthMm: 80 });

  const { id: basicId } = await post('/services', { name: 'Basic', priceFen: 3000 });
  const { id: serviceId } = await post('/services', { name: names.service, priceFen: 1_288_800 });
  const account = await post('/card-products', {
    type: 'storedBonus',
    name: names.product,
    priceFen: 38_888_800,
    bonusFen: 8_888_800,
    validDays: 1095,
    selfBuy: true,
  });
  const pass = await post('/card-products', {
    type: 'count',
    name: names.pass,
    priceFen: 30_000,
    uses: 12,
    serviceId: basicId,
  });
  const { id: vehicleId, customerId } = await post('/vehicles', {
    plate: '粤BD12345',
    name: names.member,
    phone: '13800138000',
  });
  const sell = async (productId: string) =>
    (await manager.call('POST', '/cards', { customerId, productId, payment, allowRepeat: true }))
      .card.id;
  const cardId = await sell(account.id);
  await sell(pass.id);
  await manager.call('POST', `/cards/${await sell(pass.id)}/refund`, { reason: names.note });

  const wash = { vehicleId, serviceId, allowRepeat: true };
  const redeem = async () =>
    (await washer.call('POST', `/cards/${cardId}/redeem`, wash)).transaction;
  await manager.call('POST', `/transactions/${(await redeem()).id}/reverse`, { note: names.note });
  await washer.call('POST', '/cash-washes', { ...wash, payment: { method: 'cash' } });
  const { id: transactionId, createdAt } = await redeem();
  await post('/expenses', {
    category: names.service,
    amountFen: 12_345_678,
    date: new Date(Date.parse(createdAt) - 2 * 86_400_000).toISOString().slice(0, 10),
    note: names.note,
  });
  await shop.call('PATCH', `/services/${basicId}`, { priceFen: 3500 });
  await post('/inbox/read', {});
  return { names, washer, customerId, vehicleId, cardId, transactionId };
}
