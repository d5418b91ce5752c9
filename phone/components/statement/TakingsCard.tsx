import { paymentMethods, type Takings } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';

export function TakingsCard({ title, takings }: { title: string; takings: Takings }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Text variant="header">{title}</Text>
      {paymentMethods.map((method) => (
        <Column key={method} gap="xs">
          <ValueRow
            label={t(`members.day.${method}In`)}
            value={formatYuan(takings[`${method}InFen`])}
          />
          <ValueRow
            label={t(`members.day.${method}Out`)}
            value={formatYuan(-takings[`${method}OutFen`])}
          />
        </Column>
      ))}
      <ValueRow label={t('members.day.washes')} value={String(takings.washes)} />
      <ValueRow total label={t('members.day.income')} value={formatYuan(takings.incomeFen)} />
    </Card>
  );
}
