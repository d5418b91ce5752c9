import type { CardState } from '@carwash/core/cards';
import { formatYuan } from '@carwash/core/money';
import type { TFunction } from 'i18next';

export type Holding = Pick<CardState, 'balanceFen' | 'bonusBalanceFen' | 'usesLeft'>;

/** What is on a card: `¥500.00 + ¥100.00 bonus`, or `4 washes`. */
export function holdingText(t: TFunction, { balanceFen, bonusBalanceFen, usesLeft }: Holding) {
  if (usesLeft !== null) return t('counter.washes', { count: usesLeft });
  const balance = formatYuan(balanceFen);
  if (bonusBalanceFen === 0) return balance;
  return t('counter.withBonus', { balance, bonus: formatYuan(bonusBalanceFen) });
}
