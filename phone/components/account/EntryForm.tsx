import { signIn, signUp } from '@carwash/core/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { useSignInMutation, useSignUpMutation } from '@/store/api/accounts';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/slices/session';
import { Button } from '../Button';
import { Field } from '../Field';
import { Segments } from '../Segments';
import { EmailField, PasswordField } from './Credentials';
import { ResetSheet } from './ResetSheet';

/** Signing in and signing up share one form, so switching keeps what was typed. */
export function EntryForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isNew, setIsNew] = useState(false);
  const [resetting, setResetting] = useState(false);
  const [enter] = useSignInMutation();
  const [register] = useSignUpMutation();
  const form = useApiForm({
    schema: isNew ? signUp.body : signIn.body,
    defaults: { name: '', email: '', password: '' },
    send: (body: { email: string; password: string; name?: string }) =>
      (body.name ? register({ body: { ...body, name: body.name } }) : enter({ body })).unwrap(),
    onSaved: ({ token }) => dispatch(signedIn(token)),
    refusals: { wrong_credentials: 'password', email_taken: 'email' },
  });

  return (
    <>
      <Segments
        label={t('home.menu.account')}
        options={[
          { value: false, label: t('accounts.signIn') },
          { value: true, label: t('accounts.newAccount') },
        ]}
        value={isNew}
        onChange={(chosen) => {
          setIsNew(chosen);
          form.reset(form.values);
        }}
      />
      {isNew && <Field form={form} name="name" label={t('accounts.name')} autoComplete="name" />}
      <EmailField form={form} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField form={form} name="password" label={t('accounts.password')} fresh={isNew} />
      <Button
        label={t(isNew ? 'accounts.signUp' : 'accounts.signIn')}
        busy={form.busy}
        onPress={form.submit}
      />
      {!isNew && (
        <Button variant="plain" label={t('accounts.forgot')} onPress={() => setResetting(true)} />
      )}
      {resetting && <ResetSheet email={form.values.email} onClose={() => setResetting(false)} />}
    </>
  );
}
