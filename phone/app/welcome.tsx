import { createShop } from '@carwash/core/api/accounts';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { api, write } from '@/store/api';

const { useCreateShopMutation } = api.injectEndpoints({
  endpoints: (build) => ({ createShop: write(build, createShop, ['Me']) }),
});

export default function Welcome() {
  const [send] = useCreateShopMutation();
  const form = useApiForm({
    schema: createShop.body,
    defaults: { name: '', city: '' },
    send: (body) => send({ body }).unwrap(),
  });
  return (
    <Screen tab title="Welcome">
      <Field form={form} name="name" label="Shop name" />
      <Field form={form} name="city" label="City" />
      <Button label="Create shop" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
