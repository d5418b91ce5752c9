import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StepLoader } from '@/components/counter/Step';
import { OrderStep } from '@/components/orders/OrderStep';
import { useOrderQuery } from '@/store/api/orders';

export default function OneOrder() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrderQuery({ params: { id } });
  const heading = { title: t('orders.one'), needs: 'issue' } as const;
  return (
    <StepLoader {...heading} query={query}>
      {(order) => <OrderStep {...heading} latest={order} />}
    </StepLoader>
  );
}
