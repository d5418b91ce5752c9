import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { newCounter } from './counter';
import { runCommand } from './process';
import { caller, sender } from './shop';

const PHONES = 8;
const CARD_FEN = 100_000_000;

/** Several phones that charge without pause, and remember every key and answer. */
export async function busyCounter(url: string) {
  const shop = await newCounter(url);
  const product = await shop.product({ priceFen: CARD_FEN });
  const members = [];
  for (let count = 0; count < PHONES; count++) members.push(await shop.member(product.id));
  const charges = [];
  const send = (url: string, { member, key }) =>
    sender(url, shop.token)('POST', member.redeem, { ...member.wash, allowRepeat: true }, key);

  async function chargeUntilCutOff(url: string, member) {
    for (;;) {
      const charge = { member, key: randomUUID(), transactionId: undefined };
      charges.push(charge);
      const answer = await send(url, charge).catch(() => null);
      if (answer?.status !== 200) return answer?.body.code ?? 'no answer';
      charge.transactionId = answer.body.transaction.id;
    }
  }

  return {
    /** Runs `mishap` under load, and gives how each phone's last charge ended. */
    async during(url: string, mishap: () => unknown): Promise<Set<string>> {
      const underWay = charges.length + 4 * PHONES;
      const load = Promise.all(members.map((member) => chargeUntilCutOff(url, member)));
      await vi.waitUntil(() => charges.length > underWay, { timeout: 30_000 });
      await mishap();
      return new Set(await load);
    },

    /** Repeats the latest keys, as phones do. One that was answered must be answered the same. */
    async checkAgain(url: string) {
      const latest = charges.slice(-3 * PHONES);
      for (const charge of charges.filter((each) => !each.transactionId || latest.includes(each))) {
        const { id } = (await send(url, charge)).body.transaction;
        expect(id).toBe((charge.transactionId ??= id));
      }
    },

    async expectEachChargedOnce(url: string, env: Record<string, string>) {
      for (const member of members) {
        const washes = charges.filter((charge) => charge.member === member).length;
        const card = await caller(url, shop.token)('GET', `/cards/${member.card.id}`);
        expect(card.balanceFen).toBe(CARD_FEN - washes * shop.service.priceFen);
      }
      expect(await runCommand(env, 'audit')).toMatchObject({ code: 0 });
    },

    transactionIds: () => charges.map((charge) => charge.transactionId).sort(),
  };
}
