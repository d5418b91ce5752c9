import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { FigureCard } from '@/components/FigureCard';
import { Inline } from '@/components/Layout';
import { useMay } from '@/hooks/useMay';
import type { Today } from '@/store/api/home';

/** Only a lead is marked: for most of a day, today is behind the whole of yesterday. */
function Lead({ today: { revenueFen, yesterdayRevenueFen } }: { today: Today }) {
  if (yesterdayRevenueFen <= 0) return null;
  const percent = Math.round((revenueFen / yesterdayRevenueFen - 1) * 100);
  return percent > 0 && <Chip tone="positive" icon="trending-up" label={`+${percent}%`} />;
}

export function Figures({ today }: { today: Today }) {
  const { t } = useTranslation();
  const may = useMay();
  return (
    <>
      <FigureCard
        icon="cash-outline"
        label={t(may('analytics') ? 'home.revenue' : 'home.ownTakings')}
        value={formatYuan(today.revenueFen)}
        note={t('home.yesterday', { amount: formatYuan(today.yesterdayRevenueFen) })}
        badge={<Lead today={today} />}
      />
      <Inline>
        <FigureCard
          compact
          icon="water-outline"
          label={t('home.washes')}
          value={`${today.washes}`}
        />
        <FigureCard
          compact
          icon="person-add-outline"
          tone="positive"
          label={t('home.newMembers')}
          value={`${today.newMembers}`}
        />
      </Inline>
    </>
  );
}
