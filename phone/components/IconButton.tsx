import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { colors, radii, shadows, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => unknown;
  variant?: 'panel' | 'lime' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'panel', style }: Props) {
  const { panel, text } = useSurface();
  const backgroundColor = { panel, lime: colors.lime, plain: undefined }[variant];
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, { backgroundColor }, style]}
    >
      <Icon name={icon} size={24} color={variant === 'lime' ? colors.ink : text} />
    </Tap>
  );
}

/** Goes in `Screen`'s `floating`. */
export function AddButton(props: Pick<Props, 'label' | 'onPress'>) {
  const bottom = useBottomClearance() + space.sm;
  return <IconButton icon="add" variant="lime" style={[styles.floating, { bottom }]} {...props} />;
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  floating: {
    position: 'absolute',
    right: space.gutter,
    width: 60,
    height: 60,
    boxShadow: shadows.floating,
  },
});
