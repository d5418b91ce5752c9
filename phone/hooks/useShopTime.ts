import { daysBetween, shopClock, shopDay, type Day } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';

const LONGEST_IN_DAYS = 365;

const daysSince = (instant: string) => daysBetween(shopDay(instant), shopDay(new Date()));

const dayFormat = (locale: string) =>
  new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
const dayFormats = { en: dayFormat('en-GB'), zh: dayFormat('zh-CN') };

export const dayText = (date: Day, language: string) =>
  dayFormats[language === 'zh' ? 'zh' : 'en'].format(new Date(date));

/** Words for days and instants on the shop's clock, whatever zone the phone is in. */
export function useShopTime() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  const day = (date: Day) => dayText(date, language);

  const nearDay = (instant: string) => {
    const days = daysSince(instant);
    if (days === 0) return t('common.time.today');
    return days === 1 ? t('common.time.yesterday') : day(shopDay(instant));
  };

  const moment = (instant: string) => `${nearDay(instant)} ${shopClock(instant)}`;

  const ago = (instant: string) => {
    const days = daysSince(instant);
    if (days <= 0) return moment(instant);
    return days === 1 || days > LONGEST_IN_DAYS
      ? nearDay(instant)
      : t('common.time.daysAgo', { days });
  };

  return { day, moment, ago };
}
