import { addDays, shopDay, shopInstant } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newLinkingShop } from '../test/notices';
import { spawnServer } from '../test/process';
import { startTestServer } from '../test/server';
import { eventually } from '../test/texts';
import { startStandInGateway } from './demo/sms-gateway';
import { startStandInWeChat } from './demo/wechat';
import { auditSmsBalances } from './sms/audit';
import { makeCode } from './sms/codes';

// This process only lays the work out. The two that it starts find all of it waiting.
vi.mock('./worker', () => ({ repeat: () => ({ wake() {}, async stop() {} }) }));

const tomorrow = addDays(shopDay(new Date()), 1);
const aheadMs = shopInstant(tomorrow, '10:00').getTime() - Date.now();
const NODE_OPTIONS = `--import data:text/javascript,{const{now}=Date;Date.now=()=>now()+${aheadMs}}`;
const phones = Array.from({ length: 8 }, (_, n) => `1380013800${n}`);

it('two server processes that start on the same waiting work do each piece once', async () => {
  const texted: string[] = [];
  const gateway = await startStandInGateway(({ to }) => texted.push(to));
  const wechat = await startStandInWeChat();
  const { url, db, env, close } = await startTestServer({
    ...wechat.env,
    SMS_GATEWAY_URL: gateway.url,
  });
  onTestFinished(() => close().finally(gateway.close).finally(wechat.close));

  const shop = await newLinkingShop(wechat, url);
  await shop.call('POST', '/messaging/topup', { code: (await makeCode(db, 100)).code });
  for (const phone of phones) {
    const { vehicle, charge } = await shop.linkedMember(undefined, phone);
    await shop.call('PATCH', `/vehicles/${vehicle.id}`, { inspectionDue: addDays(tomorrow, 30) });
    await charge();
  }
  // A process died while it held the first text.
  await db
    .updateTable('messages')
    .set({ claimedAt: new Date() })
    .where('recipient', '=', phones[0]!)
    .execute();
  const tries = () => db.selectFrom('attempts').select('bucket').execute();
  expect(await tries()).not.toEqual([]);

  // Holding the tables until both processes wait on them makes the race certain.
  const servers = await db.transaction().execute(async (trx) => {
    await sql`lock table messages, official_accounts, sms_accounts, attempts in exclusive mode`.execute(
      trx,
    );
    const started = await Promise.all([1, 2].map(() => spawnServer({ ...env, NODE_OPTIONS })));
    onTestFinished(async () => void (await Promise.all(started.map((each) => each.kill()))));
    const waiting = sql`select from pg_stat_activity where datname = current_database()
      and wait_event_type = 'Lock' and query like '%reminded_through%'`;
    await eventually(async () => expect((await waiting.execute(db)).rows).toHaveLength(2));
    return started;
  });

  const inbox = async () => (await shop.call('GET', '/inbox')).items.map(({ kind }) => kind).sort();
  await shop.settlesAt(Array(2 * phones.length).fill('sent'));
  await eventually(async () => expect(await inbox()).toContain('sms_low'));
  await Promise.all(servers.map((server) => server.stop()));

  const { templates, notices } = shop.account;
  for (const { id } of [templates.usage, templates.reminder]) {
    const readers = notices
      .filter(({ templateId }) => templateId === id)
      .map(({ openId }) => openId);
    expect([readers.length, new Set(readers).size]).toEqual([phones.length, phones.length]);
  }
  expect(texted.sort()).toEqual(phones.slice(1));
  expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(100 - 5 * texted.length);
  expect(await inbox()).toEqual(['daily_report', 'sms_low']);
  expect(await tries()).toEqual([]);
  expect(await auditSmsBalances(db)).toEqual([]);
});
