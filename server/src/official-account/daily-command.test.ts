import { addDays, shopDay } from '@carwash/core/shop-time';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { forThisTest } from '../../test/backups';
import { createTestDatabase } from '../../test/database';
import { newLinkingShop } from '../../test/notices';
import { runCommand } from '../../test/process';
import { startStandInWeChat } from '../demo/wechat';
import { startServer } from '../server';
import { readSettings } from '../settings';

const wechat = await startStandInWeChat();
afterAll(wechat.close);

/** A stopped server's data, with one reminder waiting. */
async function stoppedShop() {
  const env = { ...(await forThisTest(createTestDatabase())), ...wechat.env };
  const server = await startServer(readSettings(env));
  const shop = await newLinkingShop(wechat, server.url);
  const { vehicle } = await shop.linkedMember();
  // As if the day's own run were over, so that it cannot come first.
  const today = shopDay(new Date());
  await server.context.db.updateTable('officialAccounts').set({ remindedThrough: today }).execute();
  await shop.call('PATCH', `/vehicles/${vehicle.id}`, { inspectionDue: addDays(today, 30) });
  await server.close();
  return { env, account: shop.account };
}

it('sends with no server running, and a second run sends nothing', async () => {
  const { env, account } = await stoppedShop();
  const daily = () => runCommand(env, 'daily');
  expect(await daily()).toMatchObject({ code: 0, stdout: 'Reminders: 1 sent, 0 failed.\n' });
  expect(await daily()).toMatchObject({ code: 0, stdout: 'Reminders: 0 sent, 0 failed.\n' });
  expect(account.notices).toHaveLength(1);
}, 120_000);

it('counts what the account refuses as failed, beside a running server', async () => {
  const { env, account } = await stoppedShop();
  const server = await startServer(readSettings(env));
  onTestFinished(server.close);
  account.trouble = 48001;
  expect((await runCommand(env, 'daily')).stdout).toBe('Reminders: 0 sent, 1 failed.\n');
}, 120_000);
