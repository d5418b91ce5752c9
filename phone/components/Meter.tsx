import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, tones } from '@/theme';

/** How much is left, from 0 to 1. Words beside it say the same, so screen readers skip it. */
export function Meter({ left, low }: { left: number; low: boolean }) {
  return (
    <View aria-hidden>
      <Bar
        progress={left}
        animated={false}
        width={null}
        borderWidth={0}
        color={low ? tones.warning.text : colors.chosen}
        unfilledColor={colors.skeleton}
      />
    </View>
  );
}
