import type { Order } from '@carwash/core/api/orders';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';

const tones = { pending: 'warning', confirmed: 'positive', cancelled: 'neutral' } as const;

/** What has happened to a pending order's product since the customer chose it. */
export function changeTo({ status, product, priceFen }: Order) {
  if (status !== 'pending') return null;
  if (!product) return 'productGone';
  return product.priceFen === priceFen ? null : 'priceChanged';
}

export function OrderCard({ order, onPress }: { order: Order; onPress?: () => void }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const { status, product, closedAt, closedByName: name } = order;
  const change = onPress && changeTo(order);
  const closing = status === 'confirmed' ? 'confirmedBy' : name ? 'cancelledBy' : 'withdrawn';
  return (
    <Card onPress={onPress}>
      <Inline>
        <Column grow>
          <Plate plate={order.plate} region={order.member?.region} />
        </Column>
        <Chip tone={tones[status]} label={t(`orders.statuses.${status}`)} />
      </Inline>
      <Column gap="xs">
        <Inline>
          <Column grow>
            <Text variant="strong">{order.productName}</Text>
          </Column>
          {status === 'pending' && product && (
            <Text variant="header">{formatYuan(product.priceFen)}</Text>
          )}
        </Inline>
        <Text tone="muted">
          {order.phone} · {moment(order.createdAt)}
        </Text>
      </Column>
      {change && <Chip tone="danger" icon="alert-circle" label={t(`orders.${change}`)} />}
      {!!closedAt && (
        <Text tone="muted">{t(`orders.${closing}`, { name, when: moment(closedAt) })}</Text>
      )}
    </Card>
  );
}
