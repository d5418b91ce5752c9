import type { FieldValues } from 'react-hook-form';
import { Field, type InForm } from '@/components/Field';
import type { TextBoxProps } from '@/components/TextBox';

/** A value copied from WeChat's console, which the keyboard must leave as it is. */
export function CopiedField<V extends FieldValues>(props: InForm<V, TextBoxProps>) {
  return <Field autoCapitalize="none" autoComplete="off" spellCheck={false} {...props} />;
}
