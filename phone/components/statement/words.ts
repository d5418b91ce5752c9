import type { Transaction } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import type { TFunction } from 'i18next';
import { holdingText } from '@/components/counter/words';

export function entryKind(t: TFunction, entry: Transaction): string {
  const kind = t(`members.statement.kinds.${entry.kind}`);
  return entry.reversesId ? t('members.statement.reversalOf', { kind }) : kind;
}

export const entrySubject = (entry: Transaction) =>
  entry.serviceName ?? entry.productName ?? entry.cardName;

export const entryTitle = (t: TFunction, entry: Transaction): string =>
  [entryKind(t, entry), entrySubject(entry)].filter(Boolean).join(' · ');

/** Signed as the card sees it: a wash or a refund takes away. A cash wash has no card, so no sign. */
export function entryAmount(t: TFunction, entry: Transaction): string {
  const { kind, amountFen, usesDelta } = entry;
  if (kind === 'cash_wash') return formatYuan(amountFen);
  if (kind === 'redeem' && usesDelta !== 0) {
    return `${usesDelta > 0 ? '+' : '-'}${t('counter.washes', { count: Math.abs(usesDelta) })}`;
  }
  const fen = kind === 'redeem' || kind === 'refund' ? -amountFen : amountFen;
  return `${fen > 0 ? '+' : ''}${formatYuan(fen)}`;
}

export const leftAfter = (t: TFunction, entry: Transaction): string | null =>
  entry.cardId &&
  holdingText(t, {
    balanceFen: entry.balanceAfterFen ?? 0,
    bonusBalanceFen: entry.bonusAfterFen ?? 0,
    usesLeft: entry.usesAfter,
  });
