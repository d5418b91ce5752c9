import type { CustomerDetail, Vehicle } from '@carwash/core/api/customers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Column, Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useMay } from '@/hooks/useMay';
import { holdingText, type Holding } from './words';

interface WhoProps {
  customer: CustomerDetail;
  vehicle?: Vehicle;
  detail?: string;
}

/** Whose money this is. */
export function Who({ customer, vehicle = customer.vehicles[0], detail }: WhoProps) {
  const { t } = useTranslation();
  return (
    <Card tint="vehicle">
      <Inline>
        {vehicle && <Plate plate={vehicle.plate} region={vehicle.region} size="small" />}
        <Column grow gap="xs">
          <Text variant="strong">{customer.name ?? t('counter.noName')}</Text>
          {!!customer.phone && <Text tone="muted">{customer.phone}</Text>}
        </Column>
      </Inline>
      {!!detail && <Text>{detail}</Text>}
    </Card>
  );
}

export function After({ card }: { card: Holding }) {
  const { t } = useTranslation();
  const label = t(card.usesLeft === null ? 'counter.balanceAfter' : 'counter.usesAfter');
  return <ValueRow label={label} value={holdingText(t, card)} />;
}

interface NothingProps {
  kind: 'services' | 'products';
  title: string;
  detail?: string;
}

/** Leads the owner to the catalogue, and anyone else to the owner. */
export function NothingOnSale({ kind, title, detail }: NothingProps) {
  const { t } = useTranslation();
  const owner = useMay()('owner');
  const add = {
    label: t(kind === 'services' ? 'counter.addService' : 'counter.addProduct'),
    onPress: () => router.push(`/${kind}`),
  };
  return (
    <Empty
      icon="pricetags-outline"
      title={title}
      detail={[detail, !owner && t('counter.askOwnerToAdd')].filter(Boolean).join(' ')}
      action={owner ? add : undefined}
    />
  );
}
