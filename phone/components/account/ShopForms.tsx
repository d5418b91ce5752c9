import { createShop } from '@carwash/core/api/accounts';
import { joinShop } from '@carwash/core/api/staff';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';
import { useCreateShopMutation, useJoinShopMutation } from '@/store/api/accounts';
import { Button } from '../Button';
import { Field } from '../Field';
import { Text } from '../Text';

export function CreateShopForm() {
  const { t } = useTranslation();
  const [create] = useCreateShopMutation();
  const form = useApiForm({
    schema: createShop.body,
    defaults: { name: '', city: '' },
    send: (body) => create({ body }).unwrap(),
  });
  return (
    <>
      <Text tone="muted">{t('accounts.welcome.trial')}</Text>
      <Field form={form} name="name" label={t('accounts.welcome.shopName')} />
      <Field
        form={form}
        name="city"
        label={t('accounts.welcome.city')}
        onSubmitEditing={form.submit}
      />
      <Button label={t('accounts.welcome.create')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

// A Chinese keyboard may give full-width digits, which the schema reads as plain ones.
const threeDigits = Array<RegExp>(3).fill(/[\d０-９]/);
const codeMask = [...threeDigits, ' ', ...threeDigits];

export function JoinShopForm() {
  const { t } = useTranslation();
  const { user } = useMe();
  const [join] = useJoinShopMutation();
  const form = useApiForm({
    schema: joinShop.body,
    defaults: { code: '' },
    send: (body) => join({ body }).unwrap(),
    refusals: { bad_code: 'code' },
  });
  return (
    <>
      <Text tone="muted">{t('accounts.welcome.askOwner', { email: user?.email })}</Text>
      <Field
        form={form}
        name="code"
        label={t('accounts.welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        mask={codeMask}
        onSubmitEditing={form.submit}
      />
      <Button label={t('accounts.welcome.join')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
