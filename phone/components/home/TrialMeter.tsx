import { TRIAL_DAYS } from '@carwash/core/plan';
import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors } from '@/theme';

export function TrialMeter({ daysLeft }: { daysLeft: number }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Text tone="muted">{t('home.trial.title')}</Text>
      <Column grow aria-hidden>
        <Bar
          progress={daysLeft / TRIAL_DAYS}
          animated={false}
          width={null}
          borderWidth={0}
          color={colors.chosen}
          unfilledColor={colors.skeleton}
        />
      </Column>
      <Text variant="label">{t('home.trial.daysLeft', { count: daysLeft })}</Text>
    </Inline>
  );
}
