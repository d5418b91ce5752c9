import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startKannel } from '../../test/kannel';
import { startTestServer } from '../../test/server';
import { eventually, newTextingShop } from '../../test/texts';
import { kannel } from './kannel';

let real: Awaited<ReturnType<typeof startKannel>>;
beforeAll(async () => {
  real = await startKannel();
});
afterAll(() => real.stop());

test("a charge's Chinese text reaches Kannel's SMS centre intact", async () => {
  const server = await startTestServer({ SMS_GATEWAY_URL: real.url });
  onTestFinished(server.close);
  const shop = await newTextingShop(server, 100);
  await shop.call('PATCH', '/messaging', { signature: '洗车&美容+%' });
  const { charge, phone, vehicle } = await shop.member();
  await charge();
  await shop.settlesAt(95, ['sent 5']);
  const text = `【洗车&美容+%】${vehicle.plate} Wash，消费30.00元，余额70.00元。`;
  await eventually(() => expect(real.received()).toEqual([{ to: phone, text }]));
});

test('Kannel calls the report address with a status', async () => {
  const listener = createServer((request, response) => response.end(void called.push(request.url)));
  const called: (string | undefined)[] = [];
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close().closeAllConnections());
  const reportUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/a-b/c_d`;
  await kannel(real.url).submit({ to: '13800138000', text: '测试', reportUrl });
  await eventually(() => expect(called).toContain('/a-b/c_d?status=8'));
});

test('a wrong gateway password fails the text free', async () => {
  const server = await startTestServer({ SMS_GATEWAY_URL: `${real.url}-wrong` });
  onTestFinished(server.close);
  const shop = await newTextingShop(server, 100);
  await shop.charge();
  await shop.settlesAt(100, ['failed refused']);
});
