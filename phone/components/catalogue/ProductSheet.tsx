import { productTerms, type Product, type Service } from '@carwash/core/api/catalogue';
import { cardTypes } from '@carwash/core/cards';
import { formatYuan } from '@carwash/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Field, ToggleField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { MoneyField, WholeField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { useApiForm, type Unreadable } from '@/hooks/useApiForm';
import {
  useAddProductMutation,
  useEditProductMutation,
  useRemoveProductMutation,
} from '@/store/api/catalogue';
import { EntrySheet } from './EntrySheet';
import { ServiceSheet } from './ServiceSheet';

type Draft = Omit<Product, 'id' | 'shopId' | 'priceFen' | 'bonusFen'> &
  Record<'priceFen' | 'bonusFen', number | null>;

const blank: Draft = {
  type: 'stored',
  name: '',
  priceFen: null,
  bonusFen: null,
  uses: null,
  serviceId: null,
  validDays: null,
  selfBuy: false,
  active: true,
};

const missing: Unreadable = { unreadable: 'required' };

/** What was typed for another type stays in the form, in case of a change of mind, but is not sent. */
const termsOf = (draft: Draft) => ({
  ...draft,
  bonusFen: draft.type === 'storedBonus' ? (draft.bonusFen ?? missing) : 0,
  uses: draft.type === 'count' ? (draft.uses ?? missing) : null,
});

interface Props {
  product?: Product;
  services: Service[];
  onClose: () => void;
}

export function ProductSheet({ product, services, onClose }: Props) {
  const { t } = useTranslation();
  const [add] = useAddProductMutation();
  const [edit] = useEditProductMutation();
  const [remove] = useRemoveProductMutation();
  const [addingService, setAddingService] = useState(false);
  const defaults: Draft = product ?? blank;
  const form = useApiForm({
    schema: productTerms,
    defaults,
    toBody: termsOf,
    send: (body) => (product ? edit({ params: { id: product.id }, body }) : add({ body })).unwrap(),
    onSaved: onClose,
    refusals: { name_taken: 'name', not_found: 'serviceId' },
  });
  const { type } = form.values;

  const serviceOptions = services
    .filter(({ id, archived }) => !archived || id === product?.serviceId)
    .map(({ id, name, priceFen, active, archived }) => ({
      value: id,
      label: name,
      amount: active && !archived ? formatYuan(priceFen) : t('catalogue.offSale'),
    }));
  const anyService = { value: null, label: t('catalogue.products.anyService') };

  return (
    <EntrySheet
      subject="products"
      entry={product}
      form={form}
      onRemove={(id) => remove({ params: { id } }).unwrap()}
      onClose={onClose}
    >
      {product && <Text tone="muted">{t('catalogue.products.keepsTerms')}</Text>}
      <ChoiceField
        segments
        hideLabel
        form={form}
        name="type"
        label={t('catalogue.products.type')}
        options={cardTypes.map((value) => ({ value, label: t(`common.cardTypes.${value}`) }))}
      />
      <Field
        form={form}
        name="name"
        label={t('catalogue.name')}
        placeholder={t(`catalogue.products.examples.${type}`)}
      />
      <MoneyField form={form} name="priceFen" label={t('catalogue.price')} />
      {type === 'storedBonus' && (
        <MoneyField
          form={form}
          name="bonusFen"
          label={t('catalogue.products.bonus')}
          hint={t('catalogue.products.bonusHint')}
        />
      )}
      {type === 'count' && (
        <WholeField form={form} name="uses" label={t('catalogue.products.uses')} />
      )}
      <ChoiceField
        form={form}
        name="serviceId"
        label={t('catalogue.products.covers')}
        options={type === 'count' ? serviceOptions : [anyService, ...serviceOptions]}
      />
      {type === 'count' && serviceOptions.length === 0 && (
        <Notice
          title={t('catalogue.products.needsService')}
          action={{ label: t('catalogue.services.add'), onPress: () => setAddingService(true) }}
        />
      )}
      <WholeField
        optional
        form={form}
        name="validDays"
        label={t('catalogue.products.validDays')}
        hint={t('catalogue.products.validDaysHint')}
        suffix={t('catalogue.products.days')}
      />
      <ToggleField
        form={form}
        name="selfBuy"
        title={t('catalogue.products.selfBuy')}
        subtitle={t('catalogue.products.selfBuyDetail')}
      />
      {product && <ToggleField form={form} name="active" title={t('catalogue.onSale')} />}
      {addingService && <ServiceSheet onClose={() => setAddingService(false)} />}
    </EntrySheet>
  );
}
