import type { Card, PaymentMethod, Transaction } from '@carwash/core/api/ledger';
import type { CardStatus } from '@carwash/core/cards';
import type { Generated } from 'kysely';

export type CardRow = Omit<Card, 'refundableFen'> & { shopId: string };

export interface TransactionRow extends Omit<Transaction, 'payment' | 'reversedById'> {
  paidAfterFen: number | null;
  statusAfter: CardStatus | null;
  /** On an issue or top-up: the expiry that this sale alone gave. */
  saleExpiresAt: string | null;
  paymentMethod: PaymentMethod | null;
  paymentReference: string | null;
  requestKey: string;
  requestHash: string;
  /** The shop day. */
  day: string;
}

/** A day's like transactions, summed by the database as they are written. */
type DayTotal = Pick<
  TransactionRow,
  'shopId' | 'day' | 'creditedStaffId' | 'kind' | 'amountFen'
> & {
  paymentMethod: PaymentMethod | '';
  reversal: boolean;
  entries: number;
};

export interface LedgerTables {
  dayTotals: DayTotal;
  cards: CardRow;
  transactions: TransactionRow & { seq: Generated<number> };
}
