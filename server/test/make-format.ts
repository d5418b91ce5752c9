// Makes the fixture of a release's format: npx tsx server/test/make-format.ts NUMBER
import { DAY_MS } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { sweepExpired } from '../src/accounts/sweep';
import { sendDailyReports } from '../src/analytics/daily-report';
import { backAt } from '../src/clock';
import { dataTables } from '../src/database/backup/tables';
import { startStandInGateway } from '../src/demo/sms-gateway';
import { startStandInWeChat } from '../src/demo/wechat';
import { sign } from '../src/official-account/envelope';
import { projectRoot } from './database';
import { tradeForADay, useOfficialAccount } from './full-shop';
import { recordFormat } from './record-format';
import { startTestServer } from './server';
import { newShop } from './shop';

const [number = ''] = process.argv.slice(2);
if (!/^\d+$/.test(number)) throw new Error("give the format's number");

const wechat = await startStandInWeChat();
const gateway = await startStandInGateway(() => undefined);
const SECRET_KEY = 'the-sample-backups-key-0123456789abcdef';
const server = await startTestServer({ ...wechat.env, SMS_GATEWAY_URL: gateway.url, SECRET_KEY });
try {
  // Opened yesterday, the shop is due a daily report.
  const shop = await backAt(new Date(Date.now() - DAY_MS), () => newShop(server.url));
  await shop.call('PATCH', '/daily-report', { time: '00:00' });
  await sendDailyReports(server.db);
  await sweepExpired(server.db);
  const day = await tradeForADay(server, shop);
  const { callbackToken } = await useOfficialAccount(server, shop, day, wechat);

  for (const { name } of await dataTables(server.db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(server.db);
    if (rows.length === 0) throw new Error(`${name} is empty: fill it in full-shop.ts`);
  }
  // Only a server that can open the account's sealed secrets passes this check.
  const check = `timestamp=1&nonce=2&echostr=3&signature=${sign(callbackToken, '1', '2')}`;
  await recordFormat(`${projectRoot}server/test/formats/${number}`, server, shop, day, [
    ...['/groups', '/official-account', '/orders', '/broadcasts'],
    `/public/shops/${shop.id}/wechat?${check}`,
  ]);
} finally {
  await Promise.all([server.close(), gateway.close(), wechat.close()]);
}
