import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { newCounter } from '../../test/counter';
import { LedgerModel, type Card, type Entry } from '../../test/ledger-model';
import { runCommand } from '../../test/process';
import { startTestServer, type TestServer } from '../../test/server';
import { startStandInGateway } from '../demo/sms-gateway';
import { subjects } from '../subjects';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 3);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SMS_START_FEN = 42;

const step = fc.record({
  kind: fc.constantFrom(
    ...'issue redeem redeem redeem redeem topup topup cash_wash refund reverse reverse resend edit wait'.split(
      ' ',
    ),
  ),
  staff: fc.nat(2),
  owner: fc.nat(1),
  one: fc.noBias(fc.nat(9999)),
  other: fc.noBias(fc.nat(9999)),
  method: fc.constantFrom('cash', 'qr'),
  allowRepeat: fc.boolean(),
});
type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

let server: TestServer;
let gateway: Awaited<ReturnType<typeof startStandInGateway>>;
beforeAll(async () => {
  gateway = await startStandInGateway(() => undefined);
  server = await startTestServer({ SMS_GATEWAY_URL: gateway.url });
});
afterAll(() => server.close().finally(() => gateway.close()));

async function simulate(steps: Step[]) {
  const shop = await newCounter(server.url);
  await server.db.updateTable('shops').set({ plan: 'active' }).where('id', '=', shop.id).execute();
  const code = await runCommand(server.env, 'sms-code', '--fen', String(SMS_START_FEN));
  await shop.call('POST', '/messaging/topup', { code: code.stdout.trim().split('\n').at(-1) });
  const staff = await Promise.all([0, 1, 2].map(() => shop.hire(['redeem', 'issue', 'refund'])));
  const services = [
    shop.service,
    await shop.call('POST', '/services', { name: 'Wax', priceFen: 4999 }),
  ];
  const products = [
    ...Object.values(shop.products),
    await shop.product({ priceFen: 7001, validDays: 2, serviceId: shop.service.id }),
  ];
  const vehicles = [
    await shop.call('POST', '/vehicles', { plate: 'AA1', phone: '13800138000' }),
    await shop.call('POST', '/vehicles', { plate: 'AA2' }),
  ];
  const model = new LedgerModel();
  const cards: Card[] = [];
  const accepted: { resend: () => Promise<unknown>; answer: unknown }[] = [];

  for (const { kind, staff: who, one, other, method, allowRepeat, ...rest } of steps) {
    const card = cards.at(-1 - (one % Math.min(4, cards.length)));
    const [service, product] = [services[other % 2], products[other % 4]];
    const original = model.entries.at(-1 - (one % Math.min(6, model.entries.length)));
    const payment = { method };

    async function charge(
      route: string,
      body: object,
      change: Partial<Entry> | string,
      base: Partial<Entry>,
    ) {
      const key = randomUUID();
      const resend = () => staff[who]!.send('POST', route, { ...body, allowRepeat }, key);
      const answer = await resend();
      if (typeof change === 'string') return expect(answer.body.code).toBe(change);
      const entry = { kind, staff: who, at: Date.now(), ...base, ...change } as Entry;
      if (!allowRepeat && model.repeats(entry))
        return expect(answer.body.code).toBe('repeat_charge');
      expect(answer.body).toMatchObject({
        transaction: { kind: entry.kind, amountFen: entry.amount },
      });
      model.entries.push({ ...entry, id: answer.body.transaction.id });
      accepted.push({ resend, answer });
      if (kind === 'issue') cards.push(Object.assign(entry.card!, { id: answer.body.card.id }));
      if (entry.card) expect(answer.body.card).toMatchObject(model.state(entry.card));
    }

    const { owner } = kind === 'issue' || kind === 'cash_wash' || !card ? rest : card;
    const wash = { vehicleId: vehicles[owner].id, serviceId: service.id };
    const sale = { customerId: vehicles[owner].customerId, productId: product.id, payment };
    if (kind === 'issue' || !card || !original) {
      const base = { kind: 'issue', owner, method, card: { owner, terms: { ...product } } };
      if (kind === 'issue') await charge('/cards', sale, model.sale(product), base);
    } else if (kind === 'redeem') {
      await charge(`/cards/${card.id}/redeem`, wash, model.redeem(card, service), { owner, card });
    } else if (kind === 'topup') {
      await charge(`/cards/${card.id}/topup`, sale, model.topUp(card, product), {
        owner,
        card,
        method,
      });
    } else if (kind === 'cash_wash') {
      await charge(
        '/cash-washes',
        { ...wash, payment },
        { what: service.id, amount: service.priceFen },
        { owner, method },
      );
    } else if (kind === 'refund') {
      await charge(`/cards/${card.id}/refund`, { reason: 'Asked', payment }, model.refund(card), {
        owner,
        card,
        method,
      });
    } else if (kind === 'reverse') {
      await charge(
        `/transactions/${original.id}/reverse`,
        { note: 'Mistake' },
        model.reverse(original),
        {},
      );
    } else if (kind === 'resend') {
      const { resend, answer } = accepted[one % accepted.length]!;
      expect(await resend()).toEqual(answer);
    } else if (kind === 'edit') {
      const [route, edited] = allowRepeat ? ['services', service] : ['card-products', product];
      Object.assign(
        edited,
        await shop.call('PATCH', `/${route}/${edited.id}`, { priceFen: one + 1 }),
      );
    } else {
      const summary = await shop.call('GET', '/day-summary');
      expect(summary).toMatchObject({
        cashFen: model.takenToday((e) => e.method === 'cash'),
        qrFen: model.takenToday((e) => e.method === 'qr'),
        owedPrincipalFen: cards.reduce((sum, each) => sum + model.state(each).balanceFen, 0),
        owedBonusFen: cards.reduce((sum, each) => sum + model.state(each).bonusBalanceFen, 0),
      });
      const own = summary.byStaff.find((row: any) => row.staffId === staff[who]!.staffId);
      expect(own?.incomeFen ?? 0).toBe(model.takenToday((e) => e.staff === who));
      // A text in flight while the clock jumps would count as unanswered.
      await vi.waitFor(
        async () => expect((await shop.call('GET', '/messages?status=queued')).items).toEqual([]),
        { timeout: 20_000 },
      );
      vi.setSystemTime(Date.now() + [360_000, 660_000, 50_000_000, 170_000_000][one % 4]!);
    }
  }

  for (const card of cards)
    expect(await shop.call('GET', `/cards/${card.id}`)).toMatchObject(model.state(card));
  for (const [owner, { customerId }] of vehicles.entries()) {
    expect((await shop.call('GET', `/customers/${customerId}`)).lastVisitAt).toBe(
      model.lastVisit(owner),
    );
  }
  const texts = model.entries.filter((e) => e.kind === 'redeem' && e.owner === 0).length;
  expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(
    Math.max(SMS_START_FEN % 5, SMS_START_FEN - 5 * texts),
  );
}

it('agrees to the fen with an independent model', { timeout: 60_000 + RUNS * 30_000 }, async () => {
  vi.setSystemTime('2027-03-01T15:30:00Z');
  onTestFinished(() => void vi.useRealTimers());
  const days = fc.asyncProperty(fc.array(step, { minLength: 150, maxLength: 150 }), simulate);
  await fc.assert(days, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  for (const subject of subjects) expect((await subject.audit?.(server.db)) ?? []).toEqual([]);
});
