import { addService, type Service } from '@carwash/core/api/catalogue';
import { useTranslation } from 'react-i18next';
import { Field, ToggleField } from '@/components/Field';
import { MoneyField } from '@/components/NumberField';
import { useApiForm } from '@/hooks/useApiForm';
import {
  useAddServiceMutation,
  useEditServiceMutation,
  useRemoveServiceMutation,
} from '@/store/api/catalogue';
import { EntrySheet } from './EntrySheet';

export function ServiceSheet({ service, onClose }: { service?: Service; onClose: () => void }) {
  const { t } = useTranslation();
  const [add] = useAddServiceMutation();
  const [edit] = useEditServiceMutation();
  const [remove] = useRemoveServiceMutation();
  const form = useApiForm({
    schema: addService.body,
    defaults: service ?? { name: '', priceFen: null, active: true },
    send: (body) => (service ? edit({ params: { id: service.id }, body }) : add({ body })).unwrap(),
    onSaved: onClose,
    refusals: { name_taken: 'name' },
  });
  return (
    <EntrySheet
      subject="services"
      entry={service}
      form={form}
      onRemove={(id) => remove({ params: { id } }).unwrap()}
      onClose={onClose}
    >
      <Field
        form={form}
        name="name"
        label={t('catalogue.name')}
        placeholder={t('catalogue.services.example')}
      />
      <MoneyField form={form} name="priceFen" label={t('catalogue.price')} />
      {service && <ToggleField form={form} name="active" title={t('catalogue.onSale')} />}
    </EntrySheet>
  );
}
