import { TRIAL_DAYS, TRIAL_LOW_DAYS } from '@carwash/core/plan';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';

export function TrialMeter({ daysLeft }: { daysLeft: number }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Text tone="muted">{t('home.trial.title')}</Text>
      <Column grow>
        <Meter left={daysLeft / TRIAL_DAYS} low={daysLeft < TRIAL_LOW_DAYS} />
      </Column>
      <Text variant="label">{t('home.trial.daysLeft', { count: daysLeft })}</Text>
    </Inline>
  );
}
