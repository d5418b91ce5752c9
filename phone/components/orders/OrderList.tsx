import { orderStatuses, type OrderStatus } from '@carwash/core/api/orders';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { Segments } from '@/components/Segments';
import { useOrdersInfiniteQuery } from '@/store/api/orders';
import { OrderCard } from './OrderCard';

const REFRESH_MS = 15_000;

export function OrderList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OrderStatus>('pending');
  const query = useOrdersInfiniteQuery(
    { query: { status } },
    { pollingInterval: useIsFocused() ? REFRESH_MS : 0, skipPollingIfUnfocused: true },
  );
  const options = orderStatuses.map((value) => ({ value, label: t(`orders.statuses.${value}`) }));
  return (
    <PagedList
      query={query}
      header={
        <Segments label={t('orders.show')} options={options} value={status} onChange={setStatus} />
      }
      renderItem={(order) => (
        <OrderCard order={order} onPress={() => router.push(`/orders/${order.id}`)} />
      )}
      empty={
        <Empty
          icon="bag-handle-outline"
          title={t(`orders.none.${status}`)}
          detail={status === 'pending' ? t('orders.noneDetail') : undefined}
        />
      }
    />
  );
}
