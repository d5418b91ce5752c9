import { addVehicle } from '@carwash/core/api/customers';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ContactFields } from '@/components/members/ContactFields';
import { memberLink } from '@/components/members/links';
import {
  DueFields,
  PlateFields,
  vehicleValues,
  withRegion,
} from '@/components/members/VehicleFields';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { useAddVehicleMutation } from '@/store/api/customers';

export default function NewVehicle() {
  const { t } = useTranslation();
  const { plate } = useLocalSearchParams<{ plate?: string }>();
  const [add] = useAddVehicleMutation();
  const form = useApiForm({
    schema: addVehicle.body,
    defaults: { ...vehicleValues({ plate }), name: '', phone: '' },
    toBody: withRegion,
    send: (body) => add({ body }).unwrap(),
    onSaved: (vehicle) => router.replace(memberLink(vehicle.customerId, vehicle.id)),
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
    </Screen>
  );
}
