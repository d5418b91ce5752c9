import type { Staff } from '@carwash/core/api/accounts';
import { latestExpiry } from '@carwash/core/cards';
import { reverse } from '@carwash/core/charging';
import { found } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { recordActivity } from '../activity/record';
import type { Db } from '../database/db';
import { notifyOwner } from '../inbox/notify';
import { STANDS } from './facts';
import type { Operation } from './operation';
import { shopTransactions } from './statements';
import type { TransactionRow } from './tables';

/** Money that goes back is logged, and the owner hears when someone else did it. */
export const reportCorrection =
  (actor: Staff, action: 'refund' | 'reversal') => async (trx: Db, entry: TransactionRow) => {
    const subject = entry.plate ?? entry.cardName ?? '';
    const after = { amountFen: Math.abs(entry.amountFen), note: entry.note };
    await recordActivity(trx, actor, { action, subject, after });
    if (actor.role === 'owner') return;
    const links = { transactionId: entry.id, customerId: entry.customerId };
    await notifyOwner(trx, actor.shopId, action, {
      ...after,
      ...links,
      subject,
      staffName: actor.name,
    });
  };

/** The customer's other transactions that will still stand once `original` is reversed. */
const standingBesides = (db: Db, original: TransactionRow) =>
  db
    .selectFrom('transactions as t')
    .where('customerId', '=', original.customerId)
    .where('id', '<>', original.id)
    .where(sql.raw<boolean>(STANDS));

async function expiryWithout(db: Db, original: TransactionRow) {
  const sales = await standingBesides(db, original)
    .select('saleExpiresAt')
    .where('cardId', '=', original.cardId)
    .where('kind', 'in', ['issue', 'topup'])
    .execute();
  return sales.length > 0 ? latestExpiry(sales.map((sale) => sale.saleExpiresAt)) : null;
}

async function lastVisitWithout(db: Db, original: TransactionRow) {
  const wash = await standingBesides(db, original)
    .select('createdAt')
    .where('kind', 'in', ['redeem', 'cash_wash'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return wash?.createdAt ?? null;
}

export async function reversal(db: Db, actor: Staff, id: string, note: string): Promise<Operation> {
  const readOriginal = () =>
    shopTransactions(db, actor.shopId).where('id', '=', id).executeTakeFirst();
  const named = await readOriginal();
  return {
    request: ['reverse', id, note],
    names: { cardId: named?.cardId, customerId: named?.customerId },
    // These reads follow the customer's version, so the write's guard covers them too.
    async decide({ card }, today) {
      const original = found(await readOriginal());
      return {
        ...reverse(original, card, await expiryWithout(db, original), today),
        kind: original.kind,
        card,
        details: { ...original, reversesId: id, saleExpiresAt: null, note },
        lastVisitAt: await lastVisitWithout(db, original),
        alongside: reportCorrection(actor, 'reversal'),
      };
    },
  };
}
