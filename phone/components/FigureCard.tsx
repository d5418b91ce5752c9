import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  note?: string;
  /** Top right, usually a `Chip`. */
  badge?: ReactNode;
  /** Half width, to stand beside another. */
  compact?: boolean;
  children?: ReactNode;
}

export function FigureCard(props: Props) {
  const { icon, tone = 'info', label, value, note, badge, compact, children } = props;
  return (
    <Card role="group" aria-label={label} style={compact && styles.compact}>
      <Inline gap={compact ? 'sm' : 'md'}>
        <IconDisc name={icon} tone={tone} size={compact ? 32 : 44} />
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        {badge}
      </Inline>
      <View>
        <Text variant={compact ? 'total' : 'figure'}>{value}</Text>
        {!!note && <Text tone="muted">{note}</Text>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg,
  },
  label: { flex: 1 },
});
