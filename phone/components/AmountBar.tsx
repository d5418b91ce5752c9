import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space, tones } from '@/theme';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'> {
  amount: string;
  caption?: string;
}

/** The confirm step of a payment: how much, and what pressing does, on one button. */
export function AmountBar({ amount, caption, label, onPress, busy, disabled }: Props) {
  const { text: color, ground } = disabled ? tones.neutral : tones.lime;
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.bar, { backgroundColor: ground }, !disabled && styles.glow]}
    >
      <View>
        <Text variant="section" style={{ color }}>
          {amount}
        </Text>
        {!!caption && (
          <Text variant="caption" numberOfLines={1} style={[styles.caption, { color }]}>
            {caption}
          </Text>
        )}
      </View>
      <Text variant="header" style={[styles.label, { color }]}>
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <Icon name="arrow-forward" color={color} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.summary,
  },
  glow: { boxShadow: shadows.glow },
  caption: { maxWidth: 140 },
  // The words give way, so that an amount is never split over two lines.
  label: { flex: 1, textAlign: 'right' },
});
