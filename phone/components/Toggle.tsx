import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/theme';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ToggleProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Padded like a `Row`, for use in a `RowGroup`. */
  inset?: boolean;
}

/** The whole row is the switch, which is easier to hit than the platform's small one. */
export function Toggle({ title, subtitle, value, onChange, disabled, inset }: ToggleProps) {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset]}
    >
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && <Text tone="muted">{subtitle}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  track: { width: 52, padding: 4, borderRadius: radii.pill, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.lime, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
  thumbOn: { backgroundColor: colors.ink },
  disabled: { opacity: 0.5 },
});
