import { expect, vi } from 'vitest';
import type { Db } from '../src/database/db';
import { auditSmsBalances } from '../src/sms/audit';
import { makeCode } from '../src/sms/codes';
import { newCounter } from './counter';

let phones = 13_800_000_000;

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 45_000, interval: 50 });

/** A shop with this SMS balance, and short ways to charge a member and read what became of it. */
export async function newTextingShop({ url, db }: { url: string; db: Db }, balanceFen: number) {
  const shop = await newCounter(url);
  const topUp = async (fen: number) =>
    shop.call('POST', '/messaging/topup', { code: (await makeCode(db, fen)).code });
  if (balanceFen > 0) await topUp(balanceFen);

  async function member(phone: string | null = String(phones++), productId?: string) {
    const { redeem, wash, vehicle } = await shop.member(productId, phone ?? undefined);
    const charge = async () =>
      (await shop.call('POST', redeem, { ...wash, allowRepeat: true })).transaction;
    return { phone, vehicle, redeem, wash, charge };
  }

  const log = async () => (await shop.call('GET', '/messages?limit=500')).items;

  /** Waits until the log, oldest first, reads as `outcomes`, then checks the balance and its books. */
  async function settlesAt(fen: number, outcomes: string[]) {
    const read = async () =>
      (await log()).map((row: { status: string; reason: string | null; costFen: number }) =>
        [row.status, row.reason ?? row.costFen].join(' '),
      );
    await eventually(async () => expect((await read()).reverse()).toEqual(outcomes));
    expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(fen);
    const view = db.transaction().setIsolationLevel('repeatable read');
    expect(await view.execute(auditSmsBalances)).toEqual([]);
  }

  const charge = async (phone?: string | null) => (await member(phone)).charge();
  return { ...shop, topUp, member, charge, log, settlesAt };
}
