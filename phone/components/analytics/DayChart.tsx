import { formatYuan } from '@carwash/core/money';
import type { Day } from '@carwash/core/shop-time';
import { useState } from 'react';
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
  inFen?: boolean;
}

const endsOf = (days: { date: Day }[]) =>
  days.filter((_, at) => at === 0 || at === days.length - 1).map(({ date }) => date);

/** Bars over time, and the figures of the one that was tapped, or else of the latest. */
export function DayChart<Figures extends { date: Day }>({ days, series, inFen }: Props<Figures>) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const [tapped, setTapped] = useState<Day>();
  const groups = inRuns(days).map((run) => ({
    ends: endsOf(run),
    bars: series.map(({ name, of }, index) => {
      const sum = run.reduce((soFar, figures) => soFar + of(figures), 0);
      return {
        value: inFen ? sum / 100 : sum,
        words: `${name} ${inFen ? formatYuan(sum) : sum}`,
        color: index === 0 ? colors.chosen : colors.ink,
      };
    }),
  }));
  const chosen = groups.find(({ ends }) => ends[0] === tapped) ?? groups.at(-1);
  if (!chosen || groups.every(({ bars }) => bars.every(({ value }) => value === 0))) {
    return <Text tone="muted">{t('analytics.empty')}</Text>;
  }
  return (
    <Column gap="sm">
      <Bars
        label={series.map(({ name }) => name).join(', ')}
        groups={groups}
        choice={{ index: groups.indexOf(chosen), onChange: (at) => setTapped(groups[at]?.ends[0]) }}
      />
      <Inline style={styles.ends}>
        {endsOf(days).map((end) => (
          <Text key={end} variant="caption" tone="muted">
            {day(end)}
          </Text>
        ))}
      </Inline>
      <Column role="status" gap="xs" style={styles.chosen}>
        <Text variant="label">{chosen.ends.map(day).join(' – ')}</Text>
        {chosen.bars.map(({ words, color }) => (
          <Inline key={color} gap="sm">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text>{words}</Text>
          </Inline>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
  chosen: { padding: space.md, borderRadius: radii.tile, backgroundColor: colors.page },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
