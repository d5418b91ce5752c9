import type { CustomerDetail, Vehicle } from '@carwash/core/api/customers';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Inline } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { ContactSheet, VehicleSheet } from '@/components/members/EditSheets';
import { GroupChoice } from '@/components/members/GroupChoice';
import { memberLink } from '@/components/members/links';
import { MoveSheet } from '@/components/members/MoveSheet';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCustomerQuery, useRemoveVehicleMutation } from '@/store/api/customers';

const vehicleActions = ['change', 'move', 'remove'] as const;

type Open =
  { sheet: 'contact' | 'add' } | { sheet: (typeof vehicleActions)[number]; vehicle: Vehicle };

function Editor({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation();
  const [remove] = useRemoveVehicleMutation();
  const [open, setOpen] = useState<Open | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Section title={t('members.contact')}>
        <Row
          card
          icon="person-outline"
          title={customer.name ?? t('members.noName')}
          subtitle={customer.phone ?? t('members.noPhone')}
          onPress={() => setOpen({ sheet: 'contact' })}
        />
      </Section>
      <Section title={t('members.groups.title')}>
        <GroupChoice customer={customer} />
      </Section>
      <Section title={t('members.vehicles')}>
        {customer.vehicles.map((vehicle) => (
          <Card key={vehicle.id} tint="vehicle" role="group" aria-label={vehicle.plate}>
            <Plate plate={vehicle.plate} region={vehicle.region} />
            <Inline gap="sm" style={{ flexWrap: 'wrap' }}>
              {vehicleActions.map((sheet) => (
                <Button
                  key={sheet}
                  label={t(`members.${sheet}`)}
                  size="small"
                  variant={sheet === 'remove' ? 'danger' : 'outline'}
                  style={{ flexGrow: 1 }}
                  onPress={() => setOpen({ sheet, vehicle })}
                />
              ))}
            </Inline>
          </Card>
        ))}
        <Button
          label={t('members.addVehicle')}
          icon="add"
          variant="black"
          onPress={() => setOpen({ sheet: 'add' })}
        />
      </Section>
      {open?.sheet === 'contact' && <ContactSheet customer={customer} onClose={close} />}
      {open?.sheet === 'add' && <VehicleSheet customer={customer} onClose={close} />}
      {open?.sheet === 'change' && (
        <VehicleSheet customer={customer} vehicle={open.vehicle} onClose={close} />
      )}
      {open?.sheet === 'move' && <MoveSheet vehicle={open.vehicle} onClose={close} />}
      {open?.sheet === 'remove' && (
        <ConfirmSheet
          danger
          title={t('members.removeTitle', { plate: open.vehicle.plate })}
          message={t('members.cardsStay')}
          confirmLabel={t('members.remove')}
          onConfirm={() => remove({ params: { id: open.vehicle.id } }).unwrap()}
          onClose={close}
        />
      )}
    </>
  );
}

export default function EditMember() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCustomerQuery({ params: { id } });
  return (
    <Screen title={t('members.editMember')} needs="customers" backTo={memberLink(id)}>
      <Loaded query={query}>{(customer) => <Editor customer={customer} />}</Loaded>
    </Screen>
  );
}
