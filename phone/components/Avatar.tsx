import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  name: string | null | undefined;
  tone?: Tone;
  /** Adds a status dot. */
  active?: boolean;
}

export function Avatar({ name, tone = 'neutral', active }: Props) {
  const [initial] = name ?? '';
  const { ground, text } = tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: ground }]}>
      {initial ? (
        <Text variant="header" allowFontScaling={false} style={{ color: text }}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" color={text} />
      )}
      {active !== undefined && (
        <View style={[styles.dot, { backgroundColor: active ? colors.success : colors.control }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
