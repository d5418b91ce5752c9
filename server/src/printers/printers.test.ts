import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';

const server = await startTestServer();
afterAll(() => server.close());

test('a network printer needs a real address, however it is typed', async () => {
  const shop = await newShop(server.url);
  const { id, ...added } = await shop.call('POST', '/printers', { kind: 'system', widthMm: 58 });
  expect(added).toEqual({ shopId: shop.id, kind: 'system', host: null, port: 9100, widthMm: 58 });
  const edit = (host?: string) => shop.send('PATCH', `/printers/${id}`, { kind: 'network', host });

  expect((await edit()).body.fields).toMatchObject({ host: { code: 'required' } });
  for (const host of ['192.168.1', '192.168.1.300', '192.168.1.9:9100', 'http://printer']) {
    expect((await edit(host)).body.fields, host).toMatchObject({ host: { code: 'bad_host' } });
  }
  for (const host of [' １９２。168。1。9 ', '192.168.001.009', '192. 168. 1. 9']) {
    expect((await edit(host)).body.host, host).toBe('192.168.1.9');
  }
  await edit('010.000.000.100');
  expect((await shop.call('GET', '/printers')).items).toMatchObject([{ host: '10.0.0.100' }]);
  await shop.call('DELETE', `/printers/${id}`);
  expect((await shop.call('GET', '/printers')).items).toEqual([]);
});
