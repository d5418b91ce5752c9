import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, space } from '@/theme';

const pulse = {
  gap: space.md,
  animationName: { to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** One pulsing block for each height, in the shape of what is loading. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: number[] }) {
  const { t } = useTranslation();
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={pulse}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.summary, backgroundColor: colors.skeleton },
});
