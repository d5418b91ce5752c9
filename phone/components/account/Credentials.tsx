import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type InForm } from '../Field';
import { IconButton } from '../IconButton';
import type { TextBoxProps } from '../TextBox';

export function EmailField<V extends FieldValues>(props: InForm<V, Partial<TextBoxProps>>) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('accounts.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      {...props}
    />
  );
}

/** `fresh` is a password being chosen, which the phone may offer to make and save. */
export function PasswordField<V extends FieldValues>({
  fresh,
  ...field
}: InForm<V, TextBoxProps> & { fresh?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete={fresh ? 'new-password' : 'current-password'}
      hint={fresh ? t('accounts.passwordRule') : undefined}
      onSubmitEditing={field.form.submit}
      right={
        <IconButton
          variant="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'accounts.hideTyping' : 'accounts.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
