import { HOUR_MS, MINUTE_MS } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../test/server';
import { newStorefront } from '../../test/storefront';
import { startStandInWeChat } from '../demo/wechat';
import { newOpenId } from '../demo/wechat/account';
import { sendBroadcasts } from './sending';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
const unanswered: Promise<void>[] = [];
afterAll(async () => {
  await wechat.close();
  await Promise.all(unanswered);
  await server.close();
});

// Each test has a month of its own, so that none meets another's limit or a month's end.
let month = 0;
beforeEach(() => void vi.setSystemTime(Date.UTC(2030, month++, 2)));

const later = (ms: number) => new Date(Date.now() + ms).toISOString();

async function after(ms: number) {
  vi.setSystemTime(later(ms));
  await Promise.all([sendBroadcasts(server.context), sendBroadcasts(server.context)]);
}

async function newShop() {
  const shop = await newStorefront(wechat, server.url);
  const latest = async () => (await shop.call('GET', '/broadcasts')).items[0];
  return {
    ...shop,
    schedule: (groupIds: string[], rest = {}) =>
      shop.call('POST', '/broadcasts', { groupIds, content: '周末半价', ...rest }),
    latest,
    expectLatest: (expected: object) => expect.poll(latest).toMatchObject(expected),
    log: async () => (await shop.call('GET', '/messages?channel=oa')).items,
  };
}

it('goes at its time, once to each linked member, and logs the result', async () => {
  const shop = await newShop();
  const [one, two] = [newOpenId(), newOpenId()];
  const groupIds = [await shop.group(one, null), await shop.group(one, two)];
  await shop.pair();
  const audience = await shop.call('GET', `/broadcasts/audience?groupIds=${groupIds}`);
  expect(audience).toEqual({ members: 4, recipients: 2, sameMonth: 0 });
  const { id } = await shop.schedule(groupIds, { sendAt: later(HOUR_MS) });
  await after(HOUR_MS - 1);
  expect(shop.account.massSends).toEqual([]);

  await after(1);
  await shop.expectLatest({ status: 'sent', recipients: 2, delivered: 2, reason: null });
  await after(HOUR_MS);
  expect(shop.account.massSends).toMatchObject([{ content: '周末半价' }]);
  expect(shop.account.massSends[0]!.reached.sort()).toEqual([one, two].sort());
  expect(await shop.log()).toMatchObject([{ template: 'broadcast', status: 'sent', costFen: 0 }]);
  expect((await shop.send('POST', `/broadcasts/${id}/cancel`)).body.code).toBe('already_sent');
});

it('is scheduled once when asked twice, and can be cancelled until it goes', async () => {
  const shop = await newShop();
  const [groupIds, timing] = [[await shop.pair()], { sendAt: later(HOUR_MS) }];
  const [first, second] = await Promise.all([1, 2].map(() => shop.schedule(groupIds, timing)));
  expect(second.id).toBe(first.id);
  await shop.call('POST', `/broadcasts/${first.id}/cancel`);
  await after(2 * HOUR_MS);
  expect((await shop.latest()).status).toBe('cancelled');
  expect([shop.account.massSends, await shop.log()]).toEqual([[], []]);
});

it('sends one copy when asked again to send now, but keeps two chosen times apart', async () => {
  const shop = await newShop();
  const groupIds = [await shop.pair()];
  const { id } = await shop.schedule(groupIds);
  await after(MINUTE_MS);
  expect((await shop.schedule(groupIds)).id).toBe(id);
  await shop.expectLatest({ id, delivered: 2 });
  expect((await shop.schedule(groupIds, { sendAt: later(MINUTE_MS) })).id).not.toBe(id);
});

it.each([
  [{ sendAt: '2020-01-01T00:00:00+08:00' }, { sendAt: { code: 'in_the_past' } }],
  [{ sendAt: '9999-01-01T00:00:00Z' }, { sendAt: { code: 'bad_date' } }],
  [{ content: '洗'.repeat(601) }, { content: { code: 'too_long' } }],
  [{ content: ' \n' }, { content: { code: 'required' } }],
  [{ groupIds: [] }, { groupIds: { code: 'too_few_items' } }],
])('refuses bad terms (%#)', async (terms, fields) => {
  const shop = await newShop();
  const body = { groupIds: [await shop.group()], content: 'News', ...terms };
  expect((await shop.send('POST', '/broadcasts', body)).body.fields).toMatchObject(fields);
});

type Shop = Awaited<ReturnType<typeof newShop>>;
const obstacles: Record<string, (shop: Shop, groupId: string, openId: string) => unknown> = {
  oa_one_recipient: (shop, _groupId, openId) => shop.account.unfollow(openId),
  oa_no_recipients: (shop, groupId) => shop.call('DELETE', `/groups/${groupId}`),
  oa_not_bound: (shop) => shop.call('DELETE', '/official-account'),
  oa_not_permitted: (shop) => (shop.account.trouble = 48001),
  oa_monthly_limit: (shop) => (shop.account.trouble = 45028),
  oa_missed: () => vi.setSystemTime(later(13 * HOUR_MS)),
  read_only: ({ id }) =>
    server.db.updateTable('shops').set({ plan: 'expired' }).where('id', '=', id).execute(),
};

it.each(Object.keys(obstacles))('fails with %s, and sends nothing', async (reason) => {
  const shop = await newShop();
  const openId = newOpenId();
  const groupId = await shop.group(openId, newOpenId());
  await shop.schedule([groupId], { sendAt: later(HOUR_MS) });
  await obstacles[reason]!(shop, groupId, openId);
  await after(HOUR_MS);
  await shop.expectLatest({ status: 'failed', reason });
  expect(await shop.log()).toMatchObject([{ status: 'failed', reason }]);
  expect(shop.account.massSends).toEqual([]);
});

it("foresees the month's limit, and reports whom it stopped", async () => {
  const shop = await newShop();
  const [regulars, others] = [await shop.pair(), await shop.pair()];
  async function send(content: string, groupIds: string[], expected: object) {
    await shop.schedule(groupIds, { content });
    await after(0);
    await shop.expectLatest(expected);
  }
  for (const content of '1234') await send(content, [regulars], { delivered: 2 });
  const foreseen = async (query: string) =>
    (await shop.call('GET', `/broadcasts/audience?groupIds=${query}`)).sameMonth;
  expect([await foreseen(regulars), await foreseen(others)]).toEqual([4, 0]);
  expect(await foreseen(`${regulars}&date=2040-01-01`)).toBe(0);

  const reason = 'oa_monthly_limit';
  await send('5', [regulars], { status: 'failed', delivered: 0, reason });
  expect((await shop.log())[0]).toMatchObject({ status: 'failed', reason });
  await send('6', [regulars, others], { status: 'sent', recipients: 4, delivered: 2, reason });
});

it("turns to failed when WeChat's review stops it", async () => {
  const shop = await newShop();
  shop.account.onMassSend = () => undefined;
  await shop.schedule([await shop.pair()]);
  await after(0);
  await shop.expectLatest({ status: 'sent', delivered: null });
  const MsgID = String(shop.account.massSends[0]!.id);
  await shop.account.push({ Event: 'MASSSENDJOBFINISH', MsgID, Status: 'err(10001)' });
  expect(await shop.latest()).toMatchObject({ status: 'failed', reason: 'oa_mass_rejected' });
});

it('waits out a busy WeChat for an hour, unless it is cancelled', async () => {
  const shop = await newShop();
  const groupIds = [await shop.pair()];
  async function whileBusy(content: string) {
    shop.account.trouble = -1;
    const { id } = await shop.schedule(groupIds, { content });
    await after(0);
    const part = server.db.selectFrom('broadcastParts').selectAll().where('broadcastId', '=', id);
    await expect.poll(() => part.execute()).toMatchObject([{ reason: 'oa_unreachable' }]);
    expect((await shop.latest()).status).toBe('sending');
    shop.account.trouble = null;
    return id;
  }
  await whileBusy('First');
  await after(MINUTE_MS);
  await shop.expectLatest({ status: 'sent', delivered: 2 });
  await whileBusy('Second');
  await after(2 * HOUR_MS);
  await shop.expectLatest({ status: 'failed', reason: 'oa_unreachable' });
  await shop.call('POST', `/broadcasts/${await whileBusy('Third')}/cancel`);
  await after(MINUTE_MS);
  await shop.expectLatest({ status: 'cancelled' });
  expect(shop.account.massSends).toHaveLength(1);
});

it.each([
  [MINUTE_MS, { status: 'sent', delivered: 2 }],
  [25 * HOUR_MS, { status: 'failed', reason: 'oa_no_answer' }],
])('sends no second copy %d ms after an answer that never came', async (ms, expected) => {
  const shop = await newShop();
  const reported = new Promise((resolve) => {
    shop.account.onMassSend = (_sent, report) => new Promise(() => resolve(report()));
  });
  const { id } = await shop.schedule([await shop.pair()]);
  unanswered.push(sendBroadcasts(server.context));
  await reported;
  expect((await shop.send('POST', `/broadcasts/${id}/cancel`)).body.code).toBe('already_sent');
  await after(ms);
  await shop.expectLatest(expected);
  expect(shop.account.massSends).toHaveLength(1);
});

it('splits more than 10,000 recipients into even sends', { timeout: 120_000 }, async () => {
  const shop = await newShop();
  const groupId = await shop.group();
  const { rows } = await sql<{ oaOpenId: string }>`
    insert into customers (id, shop_id, oa_open_id, group_ids, created_at)
    select gen_random_uuid(), ${shop.id}, 'o' || n, ${[groupId]}, ${new Date()}
    from generate_series(1, 10001) as n returning oa_open_id`.execute(server.db);
  for (const { oaOpenId } of rows) shop.account.followers.add(oaOpenId);
  await shop.schedule([groupId]);
  await after(0);
  await shop.expectLatest({ status: 'sent', recipients: 10_001, delivered: 10_001 });
  const sent = shop.account.massSends.map(({ addressed }) => addressed);
  expect(sent.map(({ length }) => length).sort()).toEqual([5000, 5001]);
  expect(new Set(sent.flat()).size).toBe(10_001);
  expect(await shop.log()).toHaveLength(1);
});
