import type { DayRange } from '@carwash/core/api/analytics';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FigureCard } from '@/components/FigureCard';
import { Inline } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useCardAnalyticsQuery } from '@/store/api/analytics';
import { DayChart } from './DayChart';

export function CardFigures({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const query = useCardAnalyticsQuery({ query: range });
  const names = { issued: t('analytics.cards.issued'), used: t('analytics.cards.used') };
  return (
    <Loaded query={query} skeleton={[100, 300]}>
      {({ issued, used, active, days }) => (
        <>
          <Inline>
            <FigureCard
              compact
              icon="card-outline"
              tone="positive"
              label={names.issued}
              value={String(issued)}
            />
            <FigureCard compact icon="water-outline" label={names.used} value={String(used)} />
          </Inline>
          <Card>
            <Text variant="label" tone="muted">
              {t('analytics.cards.overTime')}
            </Text>
            <DayChart
              days={days}
              series={[
                { name: names.issued, of: (day) => day.issued },
                { name: names.used, of: (day) => day.used },
              ]}
            />
          </Card>
          <Card>
            <ValueRow total label={t('analytics.cards.active')} value={String(active)} />
          </Card>
        </>
      )}
    </Loaded>
  );
}
