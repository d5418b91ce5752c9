import type { Transaction } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ValueRow } from '@/components/ValueRow';
import { useShopTime } from '@/hooks/useShopTime';
import { holdingText } from './words';

export function Receipt({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { day, moment } = useShopTime();
  const { kind, payment, usesAfter, usesDelta, bonusDeltaFen, expiresAfter } = transaction;
  const open = transaction.cardId !== null && kind !== 'refund';
  const left = holdingText(t, {
    balanceFen: transaction.balanceAfterFen ?? 0,
    bonusBalanceFen: transaction.bonusAfterFen ?? 0,
    usesLeft: usesAfter,
  });
  const lines = [
    [usesAfter === null ? 'balance' : 'usesLeft', open && left],
    ['plate', transaction.plate],
    ['service', transaction.serviceName],
    ['card', transaction.cardName],
    ['expires', open && expiresAfter && day(expiresAfter)],
    ['forfeited', kind === 'refund' && bonusDeltaFen < 0 && formatYuan(-bonusDeltaFen)],
    ['reason', kind === 'refund' && transaction.note],
    [kind === 'refund' ? 'paidBack' : 'payment', payment && t(`counter.${payment.method}`)],
    ['reference', payment?.reference],
    ['staff', transaction.staffName],
    ['time', moment(transaction.createdAt)],
  ] as const;
  const total =
    kind === 'redeem' && usesDelta !== 0
      ? t('counter.washes', { count: Math.abs(usesDelta) })
      : formatYuan(transaction.amountFen);
  return (
    <Card role="region" aria-label={t('counter.receipt')}>
      <Column>
        <ValueRow total label={t('counter.amount')} value={total} />
        {lines.map(
          ([name, value]) =>
            !!value && <ValueRow key={name} label={t(`counter.${name}`)} value={value} />,
        )}
      </Column>
    </Card>
  );
}
