import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: Props) {
  const { ground, text } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: ground }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="caption" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
