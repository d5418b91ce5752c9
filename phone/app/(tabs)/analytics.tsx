import { shopDay } from '@carwash/core/shop-time';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFigures } from '@/components/analytics/CardFigures';
import { CustomerFigures } from '@/components/analytics/CustomerFigures';
import { IncomeFigures } from '@/components/analytics/IncomeFigures';
import { RangeChoice } from '@/components/analytics/RangeChoice';
import { StaffFigures } from '@/components/analytics/StaffFigures';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

const subjects = ['income', 'customers', 'cards', 'staff'] as const;

const figuresOf = {
  income: IncomeFigures,
  customers: CustomerFigures,
  cards: CardFigures,
  staff: StaffFigures,
};

export default function Analytics() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [subject, setSubject] = useState<(typeof subjects)[number]>('income');
  const [today, setToday] = useState(() => shopDay(new Date()));

  // A tab stays mounted while sales are made and midnight passes.
  const refresh = useCallback(() => {
    setToday(shopDay(new Date()));
    dispatch(api.util.invalidateTags(['Analytics']));
  }, [dispatch]);
  useFocusEffect(refresh);

  const Figures = figuresOf[subject];
  return (
    <Screen tab title={t('analytics.title')} needs="analytics" onRefresh={refresh}>
      <Segments
        label={t('analytics.subject')}
        options={subjects.map((value) => ({ value, label: t(`analytics.subjects.${value}`) }))}
        value={subject}
        onChange={setSubject}
      />
      <RangeChoice today={today}>{(range) => <Figures range={range} />}</RangeChoice>
    </Screen>
  );
}
