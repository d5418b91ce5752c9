import type { DayRange } from '@carwash/core/api/analytics';
import { formatYuan } from '@carwash/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FigureCard } from '@/components/FigureCard';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { useIncomeAnalyticsQuery } from '@/store/api/analytics';
import { DayChart } from './DayChart';

export function IncomeFigures({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const query = useIncomeAnalyticsQuery({ query: range });
  return (
    <Loaded query={query} skeleton={[360, 72, 200]}>
      {(figures) => (
        <>
          <FigureCard
            icon="cash-outline"
            tone="positive"
            label={t('analytics.income.income')}
            value={formatYuan(figures.incomeFen)}
          >
            <DayChart
              inFen
              days={figures.days}
              series={[
                { name: t('analytics.income.income'), of: (day) => day.incomeFen },
                { name: t('analytics.expenses.title'), of: (day) => day.expenseFen },
              ]}
            />
          </FigureCard>
          <Row
            card
            icon="wallet-outline"
            title={t('analytics.expenses.title')}
            value={formatYuan(figures.expenseFen)}
            onPress={() => router.push({ pathname: '/expenses', params: range })}
          />
          <Card>
            {(
              [
                ['issues', figures.issueFen],
                ['topUps', figures.topupFen],
                ['cashWashes', figures.cashWashFen],
                ['refunds', -figures.refundFen],
                ['expense', -figures.expenseFen],
              ] as const
            ).map(([part, fen]) => (
              <ValueRow key={part} label={t(`analytics.income.${part}`)} value={formatYuan(fen)} />
            ))}
            <ValueRow
              total
              label={t('analytics.income.net')}
              value={formatYuan(figures.incomeFen - figures.expenseFen)}
            />
          </Card>
        </>
      )}
    </Loaded>
  );
}
