import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { spawnServer } from '../../test/process';
import { caller } from '../../test/shop';
import { newStorefront } from '../../test/storefront';
import { startStandInWeChat } from '../demo/wechat';

const patiently = { timeout: 30_000 };

it('two servers send each broadcast once, also when one is killed mid-send', async () => {
  const wechat = await startStandInWeChat();
  const database = await createTestDatabase();
  const env = { ...database.env, ...wechat.env };
  const first = await spawnServer(env);
  const servers = [first];
  onTestFinished(async () => {
    await Promise.all([...servers.map((server) => server.stop()), wechat.close()]);
    await database.drop();
  });
  const shop = await newStorefront(wechat, first.url);
  const { account } = shop;
  const groupIds = [await shop.pair()];
  const killed = new Promise((resolve) => {
    account.onMassSend = () => first.kill().then(resolve);
  });
  await shop.call('POST', '/broadcasts', { groupIds, content: 'Cut off' });
  await killed;

  account.onMassSend = () => undefined;
  servers.push(...(await Promise.all([spawnServer(env), spawnServer(env)])));
  const call = caller(servers[1]!.url, shop.token);
  for (const content of 'abcdefgh') await call('POST', '/broadcasts', { groupIds, content });
  // Spares the minute that the dead server's claim takes to lapse.
  const client = new pg.Client(database.env.DATABASE_URL);
  await client.connect();
  await client
    .query(
      `update broadcast_parts set next_try_at = give_up_at - interval '1 hour'
       where broadcast_id = (select id from broadcasts where content = 'Cut off')`,
    )
    .finally(() => client.end());

  const statuses = async () => (await call('GET', '/broadcasts')).items.map(({ status }) => status);
  await expect.poll(statuses, patiently).toEqual(Array(9).fill('sent'));
  expect(account.massSends.map(({ content }) => content).sort()).toEqual([
    'Cut off',
    ...'abcdefgh',
  ]);
  expect(account.calls.filter((path) => path.endsWith('mass/send'))).toHaveLength(10);
}, 120_000);
