import { signIn } from '@carwash/core/api/accounts';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { api, write } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/slices/session';

const { useSignInMutation } = api.injectEndpoints({
  endpoints: (build) => ({ signIn: write(build, signIn, []) }),
});

export default function SignIn() {
  const dispatch = useAppDispatch();
  const [send] = useSignInMutation();
  const form = useApiForm({
    schema: signIn.body,
    defaults: { email: '', password: '' },
    send: (body) => send({ body }).unwrap(),
    onSaved: ({ token }) => dispatch(signedIn(token)),
    refusals: { wrong_credentials: 'password' },
  });
  return (
    <Screen tab title="Sign in">
      <Field form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" />
      <Field form={form} name="password" label="Password" secureTextEntry />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
