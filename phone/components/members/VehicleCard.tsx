import type { MemberView } from '@carwash/core/saved-list';
import { shopDay } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useShopTime } from '@/hooks/useShopTime';
import { dueDates } from './VehicleFields';

interface Props {
  customer: MemberView;
  vehicle?: MemberView['vehicles'][number];
}

export function VehicleCard({ customer, vehicle }: Props) {
  const { t } = useTranslation();
  const { day, ago } = useShopTime();

  function dueWords(due: string | null) {
    if (!due) return { value: t('members.notSet'), tone: 'muted' } as const;
    if (due >= shopDay(new Date())) return { value: day(due) };
    return { value: t('members.overdue', { day: day(due) }), tone: 'danger' } as const;
  }

  return (
    <Card tint="vehicle">
      {vehicle ? (
        <Inline style={styles.plate}>
          <Plate plate={vehicle.plate} region={vehicle.region} size="large" />
          <Chip label={t(`common.regions.${vehicle.region}`)} />
        </Inline>
      ) : (
        <Chip icon="car-outline" label={t('members.noVehicle')} />
      )}
      <Column gap="xs">
        <Text variant="section">{customer.name ?? t('members.noName')}</Text>
        <Text tone="muted" selectable>
          {customer.phone ?? t('members.noPhone')}
        </Text>
      </Column>
      <Column gap="xs">
        <ValueRow
          label={t('members.lastVisit')}
          value={customer.lastVisitAt ? ago(customer.lastVisitAt) : t('members.noVisit')}
        />
        {vehicle &&
          dueDates.map((name) => (
            <ValueRow key={name} label={t(`members.${name}`)} {...dueWords(vehicle[name])} />
          ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  plate: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
