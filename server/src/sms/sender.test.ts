import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { spawnServer } from '../../test/process';
import { startTestServer } from '../../test/server';
import { caller } from '../../test/shop';
import { eventually, newTextingShop } from '../../test/texts';
import { startStandInGateway, type ReceivedText } from '../demo/sms-gateway';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { auditSmsBalances } from './audit';
import { ABANDONED_AFTER_MS, SENDING_LIMITS } from './sender';

afterEach(() => vi.useRealTimers());

const never = () => new Promise(() => undefined);
const report = async ({ reportUrl }: ReceivedText, status: number) =>
  (await fetch(reportUrl.replace('%d', String(status)))).status;

async function shopBehind(behave: Parameters<typeof startStandInGateway>[0], balanceFen = 100) {
  const received: ReceivedText[] = [];
  const gateway = await startStandInGateway((text, answer) => {
    received.push(text);
    return behave(text, answer);
  });
  const server = await startTestServer({ SMS_GATEWAY_URL: gateway.url });
  onTestFinished(() => gateway.close().finally(server.close));
  return { gateway, server, received, shop: await newTextingShop(server, balanceFen) };
}

test('with no gateway a text fails free, and the owner is not told of a fall', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const shop = await newTextingShop(server, 100);
  await shop.charge();
  await shop.settlesAt(100, ['failed no_gateway']);
  expect(await server.db.selectFrom('inbox').selectAll().execute()).toEqual([]);
});

test('a refused text costs nothing and can be sent again', async () => {
  const statuses = [403, 202];
  const { shop, received } = await shopBehind((_, answer) => (answer.status = statuses.shift()!));
  const { id } = await shop.charge();
  await shop.settlesAt(100, ['failed refused']);
  await shop.call('POST', '/sms/send', { transactionId: id });
  await shop.settlesAt(95, ['failed refused', 'sent 5']);
  await report(received[0]!, 2);
  await shop.settlesAt(95, ['failed refused', 'sent 5']);
});

test('"try later" is retried, and a slow answer is waited for', async () => {
  const { shop, received } = await shopBehind((_, answer) =>
    received.length < 3 ? (answer.status = 503) : sleep(1000),
  );
  await shop.charge();
  await shop.settlesAt(95, ['sent 5']);
  expect(received).toHaveLength(3);
});

test('a gateway that is down fails the text', async () => {
  const { shop, gateway } = await shopBehind(() => undefined);
  await gateway.close();
  await shop.charge();
  await shop.settlesAt(100, ['failed unreachable']);
});

test('a silent gateway holds up no charge, is asked once and costs nothing', async () => {
  const { shop, received } = await shopBehind(never);
  await shop.charge();
  await shop.settlesAt(95, ['queued 5']);
  await shop.settlesAt(100, ['failed no_answer']);
  expect(received).toHaveLength(1);
});

test('a repeated report returns the fee once, and speaks only for its own text', async () => {
  const { shop, received } = await shopBehind(() => undefined);
  await shop.charge();
  await shop.settlesAt(95, ['sent 5']);
  await shop.charge();
  await shop.settlesAt(90, ['sent 5', 'sent 5']);
  const [first, second] = received as [ReceivedText, ReceivedText];
  const [{ id: secondId }, { id: firstId }] = await shop.log();
  expect(await report({ ...first, reportUrl: first.reportUrl.replace(firstId, secondId) }, 2)).toBe(
    404,
  );
  await Promise.all([8, 4, 1].map((status) => report(second, status)));
  await Promise.all([2, 2, 16, 2].map((status) => report(first, status)));
  await report(first, 1);
  await shop.settlesAt(95, ['failed undelivered', 'sent 5']);
});

test("a report that beats the gateway's answer is final", async () => {
  const { shop, received } = await shopBehind((text) => received.length === 1 && report(text, 16));
  await shop.charge();
  await shop.settlesAt(100, ['failed undelivered']);
  await shop.charge();
  await shop.settlesAt(95, ['failed undelivered', 'sent 5']);
});

test("one shop's backlog does not hold up another's text", async () => {
  const stuckPhone = '13700000000';
  const { shop, server, received } = await shopBehind(
    ({ to }) => to === stuckPhone && never(),
    1000,
  );
  const other = await newTextingShop(server, 5);
  const productId = (await shop.product({ priceFen: 1_000_000 })).id;
  const { charge } = await shop.member(stuckPhone, productId);
  for (let texts = 0; texts <= SENDING_LIMITS.inAll; texts++) await charge();
  await other.charge();
  await other.settlesAt(0, ['sent 5']);
  expect(received.length).toBeLessThan(SENDING_LIMITS.inAll);
});

test('a text cut off by a crash fails free and is not sent again', async () => {
  const received: ReceivedText[] = [];
  const gateway = await startStandInGateway((text) => received.push(text) && never());
  const database = await createTestDatabase();
  onTestFinished(() => gateway.close().finally(database.drop));
  const env = { ...database.env, SMS_GATEWAY_URL: gateway.url };

  const first = await startServer(readSettings(env));
  const shop = await newTextingShop({ url: first.url, db: first.context.db }, 100);
  const { redeem, wash } = await shop.member();
  await first.close();

  const doomed = await spawnServer(env);
  await caller(doomed.url, shop.token)('POST', redeem, wash);
  await eventually(() => expect(received).toHaveLength(1));
  await doomed.kill();

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ABANDONED_AFTER_MS });
  const next = await startServer(readSettings(env));
  try {
    const call = caller(next.url, shop.token);
    await eventually(async () =>
      expect((await call('GET', '/messages')).items).toMatchObject([
        { status: 'failed', reason: 'no_answer', costFen: 0 },
      ]),
    );
    expect((await call('GET', '/messaging')).smsBalanceFen).toBe(100);
    expect(await auditSmsBalances(next.context.db)).toEqual([]);
    expect(received).toHaveLength(1);
  } finally {
    await next.close();
  }
});
