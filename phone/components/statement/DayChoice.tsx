import { shopDay, type Day } from '@carwash/core/shop-time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DateBox } from '@/components/DateBox';

/** Keeps the chosen day in the screen's `date` parameter. */
export function DayChoice({ date }: { date: Day }) {
  const { t } = useTranslation();
  return (
    <DateBox
      label={t('members.day.date')}
      value={date}
      max={shopDay(new Date())}
      onChange={(chosen) => chosen && router.setParams({ date: chosen })}
    />
  );
}
