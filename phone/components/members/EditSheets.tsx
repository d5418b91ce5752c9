import {
  addVehicle,
  editCustomer,
  type CustomerDetail,
  type Vehicle,
} from '@carwash/core/api/customers';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { useApiForm } from '@/hooks/useApiForm';
import {
  useAddVehicleMutation,
  useEditCustomerMutation,
  useEditVehicleMutation,
} from '@/store/api/customers';
import { ContactFields } from './ContactFields';
import { DueFields, PlateFields, vehicleValues, withRegion } from './VehicleFields';

interface Props {
  customer: CustomerDetail;
  onClose: () => void;
}

export function ContactSheet({ customer, onClose }: Props) {
  const { t } = useTranslation();
  const [edit] = useEditCustomerMutation();
  const form = useApiForm({
    schema: editCustomer.body,
    defaults: { name: customer.name ?? '', phone: customer.phone ?? '' },
    send: (body) => edit({ params: { id: customer.id }, body }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('members.contact')} form={form} onClose={onClose}>
      <ContactFields form={form} />
    </FormSheet>
  );
}

/** Without a `vehicle`, adds one to the customer. */
export function VehicleSheet({ customer, vehicle, onClose }: Props & { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const [add] = useAddVehicleMutation();
  const [edit] = useEditVehicleMutation();
  const form = useApiForm({
    schema: addVehicle.body,
    defaults: vehicleValues(vehicle),
    toBody: withRegion,
    send: (body) =>
      vehicle
        ? edit({ params: { id: vehicle.id }, body }).unwrap()
        : add({ body: { ...body, customerId: customer.id } }).unwrap(),
    onSaved: onClose,
    refusals: { plate_taken: 'plate' },
  });
  const title = t(vehicle ? 'members.editVehicle' : 'members.addVehicle');
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <PlateFields form={form} />
      <DueFields form={form} />
    </FormSheet>
  );
}
