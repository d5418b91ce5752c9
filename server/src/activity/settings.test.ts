import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

it('logs each change of a setting with its values, and no save that changes nothing', async () => {
  const shop = await newShop(server.url);
  await bindAccount(wechat, shop);
  const manager = await shop.hire(['settings']);
  const earlier = (await shop.call('GET', '/activity')).items.length;
  async function saveTwice(method: string, path: string, body: object, who = manager) {
    await who.call(method, path, body);
    await who.call(method, path, body);
  }

  const terms = { kind: 'network', host: '192.168.1.9', widthMm: 58 };
  const printer = `/printers/${(await manager.call('POST', '/printers', terms)).id}`;
  await saveTwice('PATCH', printer, { host: '192.168.1.10' });
  await manager.call('DELETE', printer);
  await saveTwice('PATCH', '/daily-report', { enabled: false, time: '08:00' });
  await saveTwice('PATCH', '/official-account', { welcomeText: '欢迎', reminderLeadDays: 20 });
  const link = { kind: 'link', name: 'Map', url: 'https://example.com' };
  await saveTwice('PUT', '/official-account/menu', { menu: [{ kind: 'buy', name: 'Buy' }, link] });
  await saveTwice('PATCH', '/messaging', { signature: 'Sample' }, shop);

  const { items } = await shop.call('GET', '/activity');
  const logged = items.reverse().slice(earlier);
  expect(logged.map(({ action, before, after }) => [action, before, after])).toEqual([
    ['printer_added', null, { host: '192.168.1.9', port: 9100, widthMm: 58 }],
    ['printer_edited', { host: '192.168.1.9' }, { host: '192.168.1.10' }],
    ['printer_removed', { host: '192.168.1.10', port: 9100, widthMm: 58 }, null],
    ['daily_report_edited', { enabled: true }, { enabled: false }],
    [
      'account_edited',
      { welcomeText: '', reminderLeadDays: 30 },
      { welcomeText: '欢迎', reminderLeadDays: 20 },
    ],
    ['account_edited', { menu: '' }, { menu: 'Buy, Map https://example.com' }],
    ['signature_changed', { signature: null }, { signature: 'Sample' }],
  ]);
});
