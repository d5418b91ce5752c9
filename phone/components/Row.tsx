import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  left?: ReactNode;
  /** Bold, at the right: a price or a count. */
  value?: string;
  right?: ReactNode;
  danger?: boolean;
  /** A card of its own, for a row outside a `RowGroup`. */
  card?: boolean;
  onPress?: () => void;
  /** Under the subtitle. */
  children?: ReactNode;
}

export function Row(props: Props) {
  const { title, subtitle, icon, left, value, right, danger, card, onPress, children } = props;
  const surface = useSurface();
  const tone = danger ? 'danger' : 'text';
  const Box = onPress ? Tap : View;
  return (
    <Box
      {...(onPress && { onPress })}
      style={[styles.row, card && [styles.group, { backgroundColor: surface.panel }]]}
    >
      {icon && <Icon name={icon} color={surface[tone]} />}
      {left}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && <Text tone="muted">{subtitle}</Text>}
        {children}
      </View>
      {!!value && <Text variant="strong">{value}</Text>}
      {right}
      {onPress && !danger && <Icon name="chevron-forward" size={18} color={surface.muted} />}
    </Box>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  const { panel, line } = useSurface();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.group, { backgroundColor: panel }]}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <View style={[styles.divider, { backgroundColor: line }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  group: { borderRadius: radii.group, boxShadow: shadows.card },
  divider: { height: 1, marginHorizontal: space.lg },
});
