import type { CustomerDetail } from '@carwash/core/api/customers';
import type { MemberView } from '@carwash/core/saved-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { MemberCard } from '@/components/members/MemberCard';
import { SavedNotice } from '@/components/members/SavedNotice';
import { useMember } from '@/components/members/useMember';
import { VehicleCard } from '@/components/members/VehicleCard';
import { MemberLink } from '@/components/official-account/MemberLink';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { useWarmCatalogue } from '@/hooks/useWarmCatalogue';

interface Props {
  customer: CustomerDetail | MemberView;
  vehicle?: MemberView['vehicles'][number];
}

function Details({ customer, vehicle }: Props) {
  const { t } = useTranslation();
  const may = useMay();
  const customerId = customer.id;
  const cards = [...customer.cards].sort(
    (a, b) => Number(b.status === 'active') - Number(a.status === 'active'),
  );
  const issue = may('issue') && (
    <Button
      label={t('members.issue')}
      icon="add"
      size="small"
      variant="black"
      onPress={() =>
        router.push({ pathname: '/issue', params: { customerId, vehicleId: vehicle?.id } })
      }
    />
  );
  return (
    <>
      <VehicleCard customer={customer} vehicle={vehicle} />
      {customer.vehicles.length > 1 && (
        <OptionGroup label={t('members.vehicles')}>
          {customer.vehicles.map(({ id, plate }) => (
            <OptionRow
              key={id}
              title={plate}
              selected={id === vehicle?.id}
              onPress={() => router.setParams({ vehicleId: id })}
            />
          ))}
        </OptionGroup>
      )}
      <Section title={t('members.cards')} action={issue}>
        {cards.length === 0 && <Text tone="muted">{t('members.noCards')}</Text>}
        {cards.map((card, place) => (
          <MemberCard key={'id' in card ? String(card.id) : place} card={card} />
        ))}
      </Section>
      <Row
        card
        icon="receipt-outline"
        title={t('members.history')}
        subtitle={t('members.historyWhy')}
        onPress={() => router.push({ pathname: '/statement', params: { customerId } })}
      />
      {'oaLinked' in customer && <MemberLink customer={customer} />}
    </>
  );
}

export default function Member() {
  const { t } = useTranslation();
  const may = useMay();
  const { id, vehicleId, plate } = useLocalSearchParams<{
    id: string;
    vehicleId?: string;
    plate?: string;
  }>();
  const { query, member, asOf } = useMember(id);
  useWarmCatalogue();
  const vehicles = member?.vehicles ?? [];
  const vehicle =
    vehicles.find((owned) => owned.id === vehicleId) ??
    vehicles.find((owned) => owned.plate === plate) ??
    vehicles[0];

  const edit = may('customers') && !asOf && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => router.push({ pathname: '/customers/[id]/edit', params: { id } })}
    />
  );
  const wash = may('redeem') && vehicle && (
    <Button
      label={t('members.wash')}
      icon="water"
      onPress={() =>
        router.push({ pathname: '/wash', params: { customerId: id, vehicleId: vehicle.id } })
      }
    />
  );
  return (
    <Screen
      title={t('members.member')}
      needs="lookUp"
      action={edit}
      footer={wash}
      onRefresh={query.refetch}
    >
      {!!asOf && <SavedNotice asOf={asOf} onRetry={query.refetch} />}
      {member ? (
        <Details customer={member} vehicle={vehicle} />
      ) : (
        <Loaded query={query} skeleton={[220, 180]}>
          {() => null}
        </Loaded>
      )}
    </Screen>
  );
}
