import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useMaskedInputProps, type Mask } from 'react-native-mask-input';
import { sizes, space } from '@/theme';
import { useSurface } from '@/theme/surface';
import { Icon, type IconName } from './Icon';
import { InputBox, type Labelling } from './Labelled';
import { Text } from './Text';

export interface TextBoxProps extends TextInputProps, Labelling {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  right?: ReactNode;
  /** Shapes what is shown. `value` and `onChangeText` carry the text without it. */
  mask?: Mask;
}

/** A labelled text input outside a form. Inside one, use `Field`. */
export function TextBox(props: TextBoxProps) {
  const { label, hideLabel, optional, hint, error, icon, prefix, suffix, right, mask, ...input } =
    props;
  const { text, muted } = useSurface();
  const [focused, setFocused] = useState(false);
  const masked = useMaskedInputProps({
    mask,
    value: input.value,
    onChangeText: (_, unmasked) => input.onChangeText?.(unmasked),
  });
  return (
    <InputBox {...{ label, hideLabel, optional, hint, error, focused }}>
      {icon && <Icon name={icon} size={20} color={muted} />}
      {!!prefix && (
        <Text variant="strong" tone="muted">
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        placeholderTextColor={muted}
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        {...input}
        {...(mask && { value: masked.value, onChangeText: masked.onChangeText })}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.lines, { color: text }, input.style]}
      />
      {!!suffix && (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {right}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingRight: space.md,
    fontSize: 16,
    fontWeight: '500',
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md },
});
