import type { CustomerRow, Vehicle } from '@carwash/core/api/customers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Loaded } from '@/components/Loaded';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { useEditVehicleMutation } from '@/store/api/customers';
import { useCustomerSearch } from './useCustomerSearch';

const MATCHES_SHOWN = 6;

/** For a sold car: it goes to a customer found by search, or to a new one. */
export function MoveSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const [edit] = useEditVehicleMutation();
  const [buyer, setBuyer] = useState<CustomerRow | null>(null);
  const { query, box } = useCustomerSearch(MATCHES_SHOWN);

  async function move() {
    await edit({ params: { id: vehicle.id }, body: { customerId: buyer?.id ?? null } }).unwrap();
    toast.success(t('members.moved', { plate: vehicle.plate }));
  }

  const option = (customer: CustomerRow) => (
    <OptionRow
      key={customer.id}
      title={customer.name ?? t('members.noName')}
      subtitle={[customer.phone, ...customer.plates].filter(Boolean).join(' · ')}
      selected={customer.id === buyer?.id}
      onPress={() => setBuyer(customer)}
    />
  );
  // The chosen customer stays in view whatever is searched for next.
  const choices = (found: CustomerRow[]) => {
    const others = found.filter(({ id }) => id !== vehicle.customerId);
    return buyer && !others.some(({ id }) => id === buyer.id) ? [buyer, ...others] : others;
  };

  return (
    <ConfirmSheet
      title={t('members.moveTitle', { plate: vehicle.plate })}
      message={t('members.cardsStay')}
      confirmLabel={t('members.move')}
      onConfirm={move}
      onClose={onClose}
    >
      {box}
      <OptionGroup label={t('members.newOwner')}>
        <OptionRow
          title={t('members.newCustomer')}
          selected={!buyer}
          onPress={() => setBuyer(null)}
        />
        <Loaded query={query} skeleton={[60]}>
          {({ pages }) => choices(pages[0]?.items ?? []).map(option)}
        </Loaded>
      </OptionGroup>
    </ConfirmSheet>
  );
}
