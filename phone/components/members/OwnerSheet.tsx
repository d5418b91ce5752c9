import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import type { Listed } from '@/services/saved-search';

export function CustomerOption(props: {
  customer: Listed;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { customer, ...option } = props;
  return (
    <OptionRow
      title={customer.name ?? t('members.noName')}
      subtitle={[customer.phone, ...customer.plates].filter(Boolean).join(' · ')}
      {...option}
    />
  );
}

interface Props {
  /** The customers who have the phone number that was typed. */
  holders: Listed[];
  /** Without an id, the car gets a new customer after all. */
  onChosen: (customerId?: string) => Promise<unknown>;
  onClose: () => void;
}

export function OwnerSheet({ holders, onChosen, onClose }: Props) {
  const { t } = useTranslation();
  const [ownerId, setOwnerId] = useState(holders[0]?.id);
  return (
    <ConfirmSheet
      title={t('members.phoneTaken')}
      message={t('members.phoneTakenWhy')}
      confirmLabel={t(ownerId ? 'members.addToThem' : 'members.saveAsNew')}
      onConfirm={() => onChosen(ownerId)}
      onClose={onClose}
    >
      <OptionGroup label={t('members.owner')}>
        {holders.map((holder) => (
          <CustomerOption
            key={holder.id}
            customer={holder}
            selected={holder.id === ownerId}
            onPress={() => setOwnerId(holder.id)}
          />
        ))}
        <OptionRow
          title={t('members.newCustomer')}
          selected={!ownerId}
          onPress={() => setOwnerId(undefined)}
        />
      </OptionGroup>
    </ConfirmSheet>
  );
}
