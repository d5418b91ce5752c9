import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Text } from './Text';

export interface Labelling {
  label: string;
  /** For a box whose icon and placeholder already say what it is. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its problem or hint below. */
export function Labelled(props: Labelling & { children: ReactNode }) {
  const { label, hideLabel, optional, hint, error, children } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labels}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('common.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The rounded box that text and dates are entered in. */
export function InputBox(props: Labelling & { focused?: boolean; children: ReactNode }) {
  const { panel, outline, danger, strong } = useSurface();
  const idle = props.focused ? strong : outline;
  return (
    <Labelled {...props}>
      <View
        style={[styles.box, { backgroundColor: panel, borderColor: props.error ? danger : idle }]}
      >
        {props.children}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flexShrink: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.group,
    borderWidth: 1.5,
  },
});
