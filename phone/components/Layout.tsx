import { View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ style, ...rest }: Props) {
  return <Column style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...rest} />;
}
