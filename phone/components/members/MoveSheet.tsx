import type { Vehicle } from '@carwash/core/api/customers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { listed, type Listed } from '@/services/saved-search';
import { useEditVehicleMutation } from '@/store/api/customers';
import { CustomerOption } from './OwnerSheet';
import { useCustomerSearch } from './useCustomerSearch';

const MATCHES_SHOWN = 6;

/** For a sold car: it goes to a customer found by search, or to a new one. */
export function MoveSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const [edit] = useEditVehicleMutation();
  const [buyer, setBuyer] = useState<Listed | null>(null);
  const { box, status, found } = useCustomerSearch();

  async function move() {
    await edit({ params: { id: vehicle.id }, body: { customerId: buyer?.id ?? null } }).unwrap();
    toast.success(t('members.moved', { plate: vehicle.plate }));
  }

  const others = found
    .slice(0, MATCHES_SHOWN)
    .filter(({ id }) => id !== vehicle.customerId)
    .map(listed);
  // The chosen customer stays in view whatever is searched for next.
  const choices = buyer && !others.some(({ id }) => id === buyer.id) ? [buyer, ...others] : others;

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
        {status}
        {choices.map((customer) => (
          <CustomerOption
            key={customer.id}
            customer={customer}
            selected={customer.id === buyer?.id}
            onPress={() => setBuyer(customer)}
          />
        ))}
      </OptionGroup>
    </ConfirmSheet>
  );
}
