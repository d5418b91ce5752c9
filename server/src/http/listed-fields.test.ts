import { afterAll, expect, it } from 'vitest';
import { operationsAt } from '../../test/operations';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

const printer = { host: null, port: 9100 };
const product = { bonusFen: 0, uses: null, serviceId: null, validDays: null };

it.each([
  ['/groups', { name: 'Regulars' }, {}],
  ['/services', { name: 'Wash', priceFen: 3000 }, { active: true }],
  ['/printers', { kind: 'system', widthMm: 58 }, printer],
  ['/printers', { kind: 'network', host: '192.168.1.9', widthMm: 80 }, { port: 9100 }],
  ['/expenses', { category: 'Soap', amountFen: 100, date: '2026-01-01' }, { note: null }],
  [
    '/card-products',
    { type: 'stored', name: 'Card', priceFen: 100 },
    { ...product, selfBuy: false, active: true },
  ],
  ['/vehicles', { plate: 'AB1234' }, { region: 'HK', insuranceDue: null, inspectionDue: null }],
])('POST %s takes %j, with the rest left out or null', async (path, required, defaults) => {
  const nulls = Object.fromEntries(Object.keys(defaults).map((field) => [field, null]));
  for (const body of [required, { ...required, ...nulls }]) {
    const shop = await newShop(server.url);
    expect(await shop.call('POST', path, body)).toMatchObject({ ...required, ...defaults });
  }
});

it('a bonus card whose bonus is blank is refused, so that a form cannot drop it', async () => {
  const shop = await newShop(server.url);
  const terms = { type: 'storedBonus', name: 'Card', priceFen: 100, bonusFen: null };
  const { body } = await shop.send('POST', '/card-products', terms);
  expect(body.fields).toMatchObject({ bonusFen: { code: 'required' } });
});

it('PUT /official-account takes a template that is left out or null', async () => {
  const shop = await newShop(server.url);
  const { appId, secret, callbackToken, aesKey } = wechat.newAccount();
  const bind = (templates: object | null) =>
    shop.call('PUT', '/official-account', { appId, secret, callbackToken, aesKey, templates });
  const fields = { plate: 'car_number1', item: 'thing2', dueDate: 'time3' };
  const reminder = { id: 'reminder-id', fields };
  expect(await bind(null)).toMatchObject({ connected: true, templates: {} });
  expect((await bind({ reminder })).templates).toEqual({ reminder });
  expect((await bind({ reminder, usage: null, report: null })).templates).toEqual({ reminder });
});

it("a customer's oaOpenId shows to those who keep the customer list", async () => {
  const shop = await newShop(server.url);
  const { customerId } = await shop.call('POST', '/vehicles', { plate: '粤B12345' });
  const oaOpenId = await (await bindAccount(wechat, shop)).link(customerId);
  const path = `/customers/${customerId}`;
  expect(await shop.call('GET', path)).toMatchObject({ oaOpenId, oaLinked: true });
  expect((await shop.call('GET', '/customers')).items).toMatchObject([{ oaOpenId }]);
  const washer = await shop.hire(['scan']);
  expect(await washer.call('GET', path)).toMatchObject({ oaOpenId: null, oaLinked: true });
});

it('documents what a field left out stands for', async () => {
  const { schema } = (await operationsAt(server.url)).find(
    ({ name }) => name === 'POST /printers',
  )!;
  expect(schema.properties.port.default).toBe(9100);
});
