import type { DayRange } from '@carwash/core/api/analytics';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/FigureCard';
import { Loaded } from '@/components/Loaded';
import { useCustomerAnalyticsQuery } from '@/store/api/analytics';
import { DayChart } from './DayChart';

export function CustomerFigures({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const query = useCustomerAnalyticsQuery({ query: range });
  const name = t('analytics.customers.added');
  return (
    <Loaded query={query} skeleton={[380]}>
      {({ newMembers, totalMembers, days }) => (
        <FigureCard
          icon="person-add-outline"
          label={name}
          value={String(newMembers)}
          note={t('analytics.customers.total', { total: totalMembers })}
        >
          <DayChart days={days} series={[{ name, of: (day) => day.newMembers }]} />
        </FigureCard>
      )}
    </Loaded>
  );
}
