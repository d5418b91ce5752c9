import type { Card, Settlement, Transaction } from '@carwash/core/api/ledger';
import { refundableFen } from '@carwash/core/cards';
import type { CardRow, TransactionRow } from './tables';

// Here and all along a charge's path, spreads come last: on Node 20, new keys after one are slow.
export const toCard = (row: CardRow): Card => ({ refundableFen: refundableFen(row), ...row });

export const toTransaction = (
  row: TransactionRow & { reversedById?: string | null },
): Transaction => ({
  reversedById: null,
  payment: row.paymentMethod && { method: row.paymentMethod, reference: row.paymentReference },
  ...row,
});

/** A money call's answer. The card is as the entry left it, so a replay answers the same. */
export const toSettlement = (entry: TransactionRow, card: CardRow | null): Settlement => ({
  transaction: toTransaction(entry),
  card:
    card &&
    toCard({
      ...card,
      paidFen: entry.paidAfterFen ?? card.paidFen,
      balanceFen: entry.balanceAfterFen ?? card.balanceFen,
      bonusBalanceFen: entry.bonusAfterFen ?? card.bonusBalanceFen,
      usesLeft: entry.usesAfter,
      expiresAt: entry.expiresAfter,
      status: entry.statusAfter ?? card.status,
    }),
});
