import { payment, paymentMethods, type PaymentMethod } from '@carwash/core/api/ledger';
import { check } from '@carwash/core/problems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/Segments';
import { TextBox } from '@/components/TextBox';
import { problemWording } from '@/services/failures';

export function usePayment() {
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [reference, setReference] = useState('');
  const value = { method, reference: method === 'qr' ? reference : null };
  const checked = check(payment, value);
  const problem = checked.ok ? undefined : checked.fields.reference;
  return { value, problem, setMethod, setReference };
}

export type Payment = ReturnType<typeof usePayment>;

interface Props {
  payment: Payment;
}

export function MethodChoice({ payment: { value, setMethod } }: Props) {
  const { t } = useTranslation();
  const options = paymentMethods.map((method) => ({
    value: method,
    label: t(`counter.${method}`),
  }));
  return (
    <Segments
      label={t('counter.payment')}
      options={options}
      value={value.method}
      onChange={setMethod}
    />
  );
}

/** Only a QR payment has a reference. */
export function ReferenceBox({ payment: { value, problem, setReference } }: Props) {
  const { t } = useTranslation();
  if (value.reference === null) return null;
  return (
    <TextBox
      optional
      label={t('counter.reference')}
      autoCapitalize="none"
      value={value.reference}
      onChangeText={setReference}
      error={problem && problemWording(problem)}
    />
  );
}
