import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const icons = {
  warning: 'alert-circle',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
  positive: 'checkmark-circle',
} as const;

interface Props {
  title: string;
  detail?: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ title, detail, tone = 'warning', icon, action }: Props) {
  const { ground, text: color } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon ?? icons[tone]} color={color} />
      <View style={styles.words}>
        <Text variant="label" style={{ color }}>
          {title}
        </Text>
        {!!detail && <Text style={{ color }}>{detail}</Text>}
      </View>
      {action && (
        <Tap onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" center style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.group,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  action: { maxWidth: '35%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
