import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { forThisTest, query } from '../../test/backups';
import { createEmbeddedDatabase } from '../../test/database';
import { runCommand, spawnServer } from '../../test/process';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const PHONES = 8;
const CARD_FEN = 100_000_000;
const WASH_FEN = 300;

interface Charge {
  key: string;
  cardId: string;
  vehicleId: string;
  transactionId?: string;
}

it(
  'loses and doubles no charge when killed under load',
  { timeout: 120_000 + ROUNDS * 30_000 },
  async () => {
    const env = await forThisTest(createEmbeddedDatabase());
    let server = await spawnServer(env);
    onTestFinished(async () => void (await server.kill()));

    let token = '';
    async function call(route: string, body?: object, key: string = randomUUID()): Promise<any> {
      const response = await fetch(`${server.url}/api${route}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          'idempotency-key': key,
        },
        body: body && JSON.stringify(body),
      });
      const answer = await response.json();
      expect(response.ok, JSON.stringify(answer)).toBe(true);
      return answer;
    }

    ({ token } = await call('/auth/sign-up', {
      name: 'Owner',
      email: 'owner@example.com',
      password: 'a long password',
    }));
    await call('/shops', { name: 'Shop', city: 'City' });
    const { id: serviceId } = await call('/services', { name: 'Wash', priceFen: WASH_FEN });
    const { id: productId } = await call('/card-products', {
      type: 'stored',
      name: 'Card',
      priceFen: CARD_FEN,
    });
    const members: Omit<Charge, 'key'>[] = [];
    for (let index = 0; index < PHONES; index++) {
      const { id: vehicleId, customerId } = await call('/vehicles', { plate: `粤B1000${index}` });
      const { card } = await call('/cards', { customerId, productId, payment: { method: 'cash' } });
      members.push({ cardId: card.id, vehicleId });
    }

    const charges: Charge[] = [];
    async function send({ cardId, vehicleId, key }: Charge): Promise<string> {
      return (
        await call(`/cards/${cardId}/redeem`, { vehicleId, serviceId, allowRepeat: true }, key)
      ).transaction.id;
    }
    async function chargeUntilCutOff(member: Omit<Charge, 'key'>): Promise<unknown> {
      try {
        for (;;) {
          const charge: Charge = { ...member, key: randomUUID() };
          charges.push(charge);
          charge.transactionId = await send(charge);
        }
      } catch (error) {
        return error;
      }
    }

    for (let round = 0; round < ROUNDS; round++) {
      const first = charges.length;
      const load = Promise.all(members.map(chargeUntilCutOff));
      await vi.waitUntil(() => charges.length > first + 4 * PHONES, { timeout: 20_000 });
      await sleep((round * 137) % 500);
      await server.kill();
      // A network error, and never a refusal.
      for (const error of await load) expect(error).toBeInstanceOf(TypeError);

      server = await spawnServer(env);
      for (const charge of charges.slice(first).slice(-3 * PHONES)) {
        const transactionId = await send(charge);
        expect(transactionId).toBe((charge.transactionId ??= transactionId));
      }
      for (const charge of charges) charge.transactionId ??= await send(charge);
    }

    for (const { cardId } of members) {
      const washes = charges.filter((charge) => charge.cardId === cardId).length;
      expect((await call(`/cards/${cardId}`)).balanceFen).toBe(CARD_FEN - washes * WASH_FEN);
    }
    expect(await runCommand(env, 'audit')).toMatchObject({ code: 0 });
    await server.stop();
    const stored = await query(env, `select id from transactions where kind = 'redeem'`);
    expect(stored.map((row) => row.id).sort()).toEqual(
      charges.map((charge) => charge.transactionId).sort(),
    );
  },
);
