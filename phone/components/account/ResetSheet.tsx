import { confirmReset, requestReset } from '@carwash/core/api/accounts';
import { check } from '@carwash/core/problems';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { failureText, problemWording } from '@/services/failures';
import { useConfirmResetMutation, useRequestResetMutation } from '@/store/api/accounts';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/slices/session';
import { Button } from '../Button';
import { Field } from '../Field';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { EmailField, PasswordField } from './Credentials';

/** The code field is always there, since a code may also come from the server's operator. */
export function ResetSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [ask, asked] = useRequestResetMutation();
  const [confirm] = useConfirmResetMutation();
  const form = useApiForm({
    schema: confirmReset.body,
    defaults: { email, code: '', password: '' },
    send: (body) => confirm({ body }).unwrap(),
    onSaved: ({ token }) => dispatch(signedIn(token)),
    refusals: { bad_code: 'code' },
  });

  function askForCode() {
    const checked = check(requestReset.body, form.values);
    if (checked.ok) return ask({ body: checked.value });
    form.setError('email', {
      message: problemWording(checked.fields.email ?? { code: 'invalid' }),
    });
  }

  return (
    <FormSheet
      title={t('accounts.reset.title')}
      submitLabel={t('accounts.reset.submit')}
      form={form}
      onClose={onClose}
    >
      <EmailField form={form} name="email" />
      <Button
        variant="outline"
        label={t('accounts.reset.ask')}
        busy={asked.isLoading}
        onPress={askForCode}
      />
      {asked.isSuccess && <Notice tone="positive" title={t('accounts.reset.sent')} />}
      {asked.isError && <Notice title={failureText(asked.error)} />}
      <Field
        form={form}
        name="code"
        label={t('accounts.reset.code')}
        autoCapitalize="none"
        autoComplete="one-time-code"
      />
      <PasswordField form={form} name="password" label={t('accounts.newPassword')} fresh />
    </FormSheet>
  );
}
