import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/theme';
import { useSurface } from '@/theme/surface';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

export function Icon({ name, size = 22, color }: Props & { color?: string }) {
  const { text } = useSurface();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? text} />;
}

export function IconDisc({ name, size = 44, tone = 'neutral' }: Props & { tone?: Tone }) {
  const { ground, text } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
