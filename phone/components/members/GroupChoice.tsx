import { editCustomer, type CustomerDetail } from '@carwash/core/api/customers';
import type { Group } from '@carwash/core/api/groups';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditCustomerMutation } from '@/store/api/customers';
import { useGroupsQuery } from '@/store/api/groups';
import { GroupTicks } from './GroupTicks';

interface SheetProps {
  customer: CustomerDetail;
  groups: Group[];
  onClose: () => void;
}

function ChoiceSheet({ customer, groups, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [edit] = useEditCustomerMutation();
  const form = useApiForm({
    schema: editCustomer.body,
    defaults: { groupIds: customer.groupIds },
    // Another phone may have deleted one meanwhile.
    toBody: ({ groupIds }) => ({
      groupIds: groupIds.filter((id) => groups.some((group) => group.id === id)),
    }),
    send: (body) => edit({ params: { id: customer.id }, body }).unwrap(),
    onSaved: onClose,
  });
  const { onChange } = useField(form, 'groupIds');
  return (
    <FormSheet title={t('members.groups.title')} form={form} onClose={onClose}>
      <GroupTicks groups={groups} chosen={form.values.groupIds} onChange={onChange} />
    </FormSheet>
  );
}

/** The customer's groups. In a shop that has none, it leads to making the first. */
export function GroupChoice({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const namesAmong = (groups: Group[]) =>
    groups
      .filter(({ id }) => customer.groupIds.includes(id))
      .map(({ name }) => name)
      .join(' · ');
  return (
    <Loaded query={useGroupsQuery()} skeleton={[60]}>
      {(groups) => (
        <>
          <Row
            card
            icon="pricetags-outline"
            title={namesAmong(groups) || t('members.groups.inNone')}
            onPress={() => (groups.length > 0 ? setOpen(true) : router.push('/groups'))}
          />
          {open && <ChoiceSheet {...{ customer, groups }} onClose={() => setOpen(false)} />}
        </>
      )}
    </Loaded>
  );
}
