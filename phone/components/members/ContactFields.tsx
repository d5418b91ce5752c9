import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, PhoneField } from '@/components/Field';
import type { ApiForm } from '@/hooks/useApiForm';

export function ContactFields<V extends { name: string; phone: string }>(props: {
  form: ApiForm<V>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Field {...props} name={'name' as Path<V>} label={t('members.name')} optional />
      <PhoneField
        {...props}
        name={'phone' as Path<V>}
        label={t('members.phone')}
        hint={t('members.phoneHint')}
        optional
      />
    </>
  );
}
