import type { Day } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { colors, radii, space } from '@/theme';
import { Bars } from './Bars';
import { inRuns } from './chart-maths';

interface Props<Figures> {
  days: Figures[];
  /** One or two. */
  series: { name: string; of: (day: Figures) => number }[];
}

const colorOf = (index: number) => (index === 0 ? colors.chosen : colors.ink);

export function DayChart<Figures extends { date: Day }>({ days, series }: Props<Figures>) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const runs = inRuns(days);
  const runLength = runs[0]?.length ?? 1;
  const scale =
    runLength > 1 ? t('analytics.chart.grouped', { days: runLength }) : t('analytics.chart.daily');
  const groups = runs.map((run) => ({
    bars: series.map(({ of }, index) => ({
      value: run.reduce((sum, figures) => sum + of(figures), 0),
      color: colorOf(index),
    })),
  }));
  if (groups.every(({ bars }) => bars.every(({ value }) => value === 0))) {
    return <Text tone="muted">{t('analytics.chart.empty')}</Text>;
  }
  return (
    <Column gap="sm">
      <Bars label={[...series.map(({ name }) => name), scale].join(', ')} groups={groups} />
      <Inline style={styles.ends}>
        {[days[0], days.at(-1)].map((end, index) => (
          <Text key={index} variant="caption" tone="muted">
            {end && day(end.date)}
          </Text>
        ))}
      </Inline>
      <Inline style={styles.legend}>
        {series.map(({ name }, index) => (
          <Inline key={name} gap="xs">
            <View style={[styles.dot, { backgroundColor: colorOf(index) }]} />
            <Text variant="caption">{name}</Text>
          </Inline>
        ))}
        <Text variant="caption" tone="muted">
          {scale}
        </Text>
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
  legend: { flexWrap: 'wrap', rowGap: space.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
