import type { Vehicle } from '@carwash/core/api/customers';
import { guessRegion, normalisePlate, regions, type Region } from '@carwash/core/plates';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, Field, useField } from '@/components/Field';
import { Labelled } from '@/components/Labelled';
import { Segments } from '@/components/Segments';
import type { ApiForm } from '@/hooks/useApiForm';
import { PlateWarning } from './PlateWarning';

/** A null region follows the plate as it is typed. */
type VehicleValues = Pick<Vehicle, 'plate' | 'insuranceDue' | 'inspectionDue'> & {
  region: Region | null;
};

export const vehicleValues = (vehicle: Partial<Vehicle> = {}): VehicleValues => {
  const { plate = '', region = null, insuranceDue = null, inspectionDue = null } = vehicle;
  const chosen = region === guessRegion(plate) ? null : region;
  return { plate, region: chosen, insuranceDue, inspectionDue };
};

const regionOf = ({ plate, region }: VehicleValues): Region =>
  region ?? (plate ? guessRegion(normalisePlate(plate)) : 'mainland');

export const withRegion = (values: VehicleValues) => ({ ...values, region: regionOf(values) });

export function PlateFields<V extends VehicleValues>({ form }: { form: ApiForm<V> }) {
  const { t } = useTranslation();
  const region = useField(form, 'region' as Path<V>);
  return (
    <>
      <Field
        form={form}
        name={'plate' as Path<V>}
        label={t('members.plate')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <PlateWarning typed={form.values.plate} />
      <Labelled label={t('members.region')}>
        <Segments
          label={t('members.region')}
          options={regions.map((value) => ({
            value,
            label: t(value === 'HK' ? 'members.shortHongKong' : `common.regions.${value}`),
          }))}
          value={regionOf(form.values)}
          onChange={region.onChange}
        />
      </Labelled>
    </>
  );
}

export const dueDates = ['insuranceDue', 'inspectionDue'] as const;

export function DueFields<V extends VehicleValues>({ form }: { form: ApiForm<V> }) {
  const { t } = useTranslation();
  return dueDates.map((name) => (
    <DateField
      key={name}
      form={form}
      name={name as Path<V>}
      label={t(`members.${name}`)}
      optional
    />
  ));
}
