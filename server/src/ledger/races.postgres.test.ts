import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { cash, newCounter } from '../../test/counter';
import { createTestDatabase, type TestDatabase } from '../../test/database';
import { runCommand, spawnServer, type ServerProcess } from '../../test/process';
import { sender } from '../../test/shop';

let database: TestDatabase;
let servers: [ServerProcess, ServerProcess];
let shop: Awaited<ReturnType<typeof newCounter>>;

beforeAll(async () => {
  database = await createTestDatabase();
  servers = await Promise.all([spawnServer(database.env), spawnServer(database.env)]);
  shop = await newCounter(servers[0].url);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

type Call = [route: string, body: object, key?: string];

/** Sends the calls at once, alternating between the two servers. */
const race = (calls: Call[]) =>
  Promise.all(
    calls.map((call, index) => sender(servers[index % 2]!.url, shop.token)('POST', ...call)),
  );
const outcomes = async (calls: Call[]) =>
  (await race(calls)).map(({ body }) => body.code ?? 'ok').sort();
const times = <T>(count: number, item: T): T[] => Array(count).fill(item);
const often = { repeats: 7 };

it('many charges on one card take only what it holds', async () => {
  const { card, redeem, wash } = await shop.member((await shop.product({ priceFen: 61_000 })).id);
  expect(await outcomes(times<Call>(60, [redeem, { ...wash, allowRepeat: true }]))).toEqual([
    ...times(40, 'insufficient_balance'),
    ...times(20, 'ok'),
  ]);
  expect((await shop.call('GET', `/cards/${card.id}`)).balanceFen).toBe(1000);
});

it('one key many times charges once', often, async () => {
  const { card, redeem, wash } = await shop.member();
  const answers = await race(times<Call>(16, [redeem, wash, randomUUID()]));
  expect(answers).toEqual(times(16, { status: 200, body: answers[0]!.body }));
  expect((await shop.call('GET', `/cards/${card.id}`)).balanceFen).toBe(7000);
});

it('one key on two customers charges one', often, async () => {
  const [one, other, key] = [await shop.member(), await shop.member(), randomUUID()];
  const calls = [one, one, other, other].map(({ redeem, wash }): Call => [redeem, wash, key]);
  expect(await outcomes(calls)).toEqual(['key_reused', 'key_reused', 'ok', 'ok']);
});

it('a refund against a redeem pays out each fen once', often, async () => {
  const { card, redeem, wash } = await shop.member();
  const [refund, charge] = await race([
    [`/cards/${card.id}/refund`, { reason: 'Moving' }],
    [redeem, wash],
  ]);
  expect([refund!.body.transaction.amountFen, charge!.body.code]).toBeOneOf([
    [7000, undefined],
    [10_000, 'card_refunded'],
  ]);
});

it('two reversals apply once', often, async () => {
  const { redeem, wash } = await shop.member();
  const { transaction } = await shop.call('POST', redeem, wash);
  const reverse: Call = [`/transactions/${transaction.id}/reverse`, { note: 'Mistake' }];
  expect(await outcomes([reverse, reverse])).toEqual(['not_reversible', 'ok']);
});

it('one car on two cards is washed once', often, async () => {
  const { redeem, wash, sale } = await shop.member();
  const { card } = await shop.call('POST', '/cards', {
    ...sale,
    productId: shop.products.count.id,
  });
  expect(
    await outcomes([
      [redeem, wash],
      [`/cards/${card.id}/redeem`, wash],
    ]),
  ).toEqual(['ok', 'repeat_charge']);
});

it('two cash washes are one', often, async () => {
  const { wash } = await shop.member();
  expect(await outcomes(times<Call>(2, ['/cash-washes', { ...wash, payment: cash }]))).toEqual([
    'ok',
    'repeat_charge',
  ]);
});

it('two sales are one', often, async () => {
  const { sale } = await shop.member();
  const again: Call = ['/cards', { ...sale, productId: shop.products.bonus.id }];
  expect(await outcomes([again, again])).toEqual(['ok', 'repeat_charge']);
});

it('leaves a clean audit', async () => {
  expect((await runCommand(database.env, 'audit')).code).toBe(0);
});
