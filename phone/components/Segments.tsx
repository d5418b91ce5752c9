import { StyleSheet, View } from 'react-native';
import { radii, shadows, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Tap } from './Tap';
import { Text } from './Text';

export interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const { panel, strong, onStrong, muted } = useSurface();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: panel }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: strong }]}
          >
            <Text variant="label" center style={{ color: chosen ? onStrong : muted }}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
  },
});
