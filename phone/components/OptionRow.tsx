import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  value?: string;
  right?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  /** One of several that may be chosen together. */
  multiple?: boolean;
  onPress: () => void;
}

const marks = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

export function OptionRow(props: Props) {
  const { title, subtitle, value, right, selected, disabled, multiple, onPress } = props;
  const surface = useSurface();
  const role = multiple ? 'checkbox' : 'radio';
  const tone = disabled ? 'muted' : 'text';
  return (
    <Tap
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: disabled ? surface.line : surface.panel,
          borderColor: selected ? colors.chosen : surface.line,
        },
      ]}
    >
      <Icon
        name={marks[role][selected ? 1 : 0]}
        size={24}
        color={selected ? surface.positive : colors.control}
      />
      <View style={styles.words}>
        <Inline gap="sm" style={styles.head}>
          <Text variant="strong" tone={tone} style={styles.title}>
            {title}
          </Text>
          {!!value && (
            <Text variant="strong" tone={tone}>
              {value}
            </Text>
          )}
        </Inline>
        {!!subtitle && <Text tone="muted">{subtitle}</Text>}
      </View>
      {right}
    </Tap>
  );
}

export function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.group,
    borderWidth: 2,
  },
  words: { flex: 1, gap: 2 },
  head: { alignItems: 'flex-start' },
  title: { flex: 1 },
});
