import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, space, tones } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'lime' | 'black' | 'outline' | 'danger' | 'plain';
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'lime', size = 'regular', icon, busy, disabled, style } = props;
  const surface = useSurface();
  const looks = {
    lime: { color: colors.ink, backgroundColor: colors.lime, boxShadow: shadows.glow },
    black: { color: surface.onStrong, backgroundColor: surface.strong },
    outline: { color: surface.text, backgroundColor: surface.panel, borderColor: surface.outline },
    danger: { color: tones.danger.text, backgroundColor: tones.danger.ground },
    plain: { color: surface.text },
    disabled: { color: surface.muted, backgroundColor: surface.line },
  };
  const { color, ...look } = looks[disabled ? 'disabled' : variant];
  const large = size === 'large';
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], look, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon name={icon} size={large ? 30 : 20} color={color} />}
      <Text variant={labelVariants[size]} center style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tap>
  );
}

const labelVariants = { small: 'label', regular: 'strong', large: 'section' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: sizes.touch },
  regular: { minHeight: sizes.control },
  large: { minHeight: 72, gap: space.md },
  label: { flexShrink: 1 },
});
