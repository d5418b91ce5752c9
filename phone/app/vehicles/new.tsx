import { addVehicle, type CustomerRow } from '@carwash/core/api/customers';
import type { Received } from '@carwash/core/api/route';
import { regions } from '@carwash/core/plates';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ContactFields } from '@/components/members/ContactFields';
import { memberLink } from '@/components/members/links';
import { OwnerSheet } from '@/components/members/OwnerSheet';
import {
  DueFields,
  PlateFields,
  vehicleValues,
  withRegion,
} from '@/components/members/VehicleFields';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { useMay } from '@/hooks/useMay';
import { useAddVehicleMutation, useLazyCustomerMatchesQuery } from '@/store/api/customers';

type Body = Received<typeof addVehicle>['body'];

export default function NewVehicle() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ plate?: string; region?: string }>();
  const region = regions.find((known) => known === params.region);
  const [add] = useAddVehicleMutation();
  const [search] = useLazyCustomerMatchesQuery();
  const may = useMay();
  const [asking, ask] = useState<{ body: Body; holders: CustomerRow[] } | null>(null);

  async function save(typed: Body, customerId?: string) {
    const body = customerId ? { ...typed, customerId, name: null, phone: null } : typed;
    const vehicle = await add({ body }).unwrap();
    router.replace(memberLink(vehicle.customerId, vehicle.id));
  }

  // Whose number it is, and adding a car to them, both take the `customers` permission.
  async function holdersOf(phone?: string | null) {
    if (!phone || !may('customers')) return [];
    const { items } = await search({ query: { q: phone } }).unwrap();
    return items.filter((customer) => customer.phone === phone);
  }

  const form = useApiForm({
    schema: addVehicle.body,
    defaults: { ...vehicleValues({ plate: params.plate, region }), name: '', phone: '' },
    toBody: withRegion,
    async send(body) {
      const holders = await holdersOf(body.phone);
      return holders.length > 0 ? ask({ body, holders }) : save(body);
    },
    refusals: { plate_taken: 'plate' },
  });
  return (
    <Screen
      title={t('members.newVehicle')}
      needs="addVehicle"
      dirty={form.dirty}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <PlateFields form={form} />
      <ContactFields form={form} />
      <DueFields form={form} />
      {asking && (
        <OwnerSheet
          holders={asking.holders}
          onChosen={(customerId) => save(asking.body, customerId)}
          onClose={() => ask(null)}
        />
      )}
    </Screen>
  );
}
