import { useTranslation } from 'react-i18next';
import { OrderList } from '@/components/orders/OrderList';
import { Screen } from '@/components/Screen';

export default function Orders() {
  const { t } = useTranslation();
  return (
    <Screen title={t('orders.title')} needs="issue" backTo="/shop" scroll={false}>
      <OrderList />
    </Screen>
  );
}
