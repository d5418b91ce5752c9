import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradients, radii, shadows, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Tap } from './Tap';

interface Props extends ViewProps {
  tint?: keyof typeof gradients;
  onPress?: () => void;
}

export function Card({ tint, style, children, ...rest }: Props) {
  const Box = rest.onPress ? Tap : View;
  return (
    <Box style={[styles.card, { backgroundColor: useSurface().panel }, style]} {...rest}>
      {tint && <LinearGradient colors={gradients[tint]} end={{ x: 1, y: 1 }} style={styles.tint} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: radii.card, boxShadow: shadows.card },
  tint: { ...StyleSheet.absoluteFillObject, borderRadius: radii.card },
});
