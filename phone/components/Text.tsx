import { Text as NativeText, type TextProps } from 'react-native';
import { typography } from '@/theme';
import { useSurface } from '@/theme/surface';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: 'text' | 'muted' | 'danger' | 'positive';
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, style, ...rest }: Props) {
  const color = useSurface()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
