import type { Order } from '@carwash/core/api/orders';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Receipt } from '@/components/counter/Receipt';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { useTransactionQuery } from '@/store/api/ledger';
import { OrderCard } from './OrderCard';

function Sale({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useTransactionQuery({ params: { id } })} skeleton={[240]}>
      {(transaction) => (
        <>
          <Receipt transaction={transaction} />
          <Button
            variant="black"
            label={t('counter.viewMember')}
            onPress={() => router.push(`/customers/${transaction.customerId}`)}
          />
        </>
      )}
    </Loaded>
  );
}

interface Props {
  order: Order;
  /** This phone tried to confirm it, and someone else closed it first. */
  forestalled: boolean;
}

export function ClosedOrder({ order, forestalled }: Props) {
  const { t } = useTranslation();
  const { transactionId } = order;
  const outcome = transactionId ? 'confirmed' : 'cancelled';
  return (
    <>
      {forestalled && (
        <Notice
          tone="danger"
          title={t(`errors.failures.order_${outcome}`)}
          detail={t(`orders.forestalled.${outcome}`)}
        />
      )}
      <OrderCard order={order} />
      {transactionId && <Sale id={transactionId} />}
    </>
  );
}
