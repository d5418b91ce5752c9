import type { confirmOrder, Order } from '@carwash/core/api/orders';
import type { Answer } from '@carwash/core/api/route';
import { issue } from '@carwash/core/charging';
import { formatYuan } from '@carwash/core/money';
import { shopDay } from '@carwash/core/shop-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { After } from '@/components/counter/Parts';
import { usePayment } from '@/components/counter/PaymentChoice';
import { Step, type Heading } from '@/components/counter/Step';
import { Notice } from '@/components/Notice';
import { useHeld } from '@/hooks/useHeld';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useCancelOrderMutation, useConfirmOrderMutation } from '@/store/api/orders';
import { ClosedOrder } from './ClosedOrder';
import { changeTo, OrderCard } from './OrderCard';
import { Recipient } from './Recipient';

/** With the member beneath it, as after any other sale. */
function showDone({ transaction, vehicleId }: Answer<typeof confirmOrder>) {
  router.replace(`/customers/${transaction.customerId}`);
  router.push({ pathname: '/done', params: { id: transaction.id, vehicleId } });
}

/** Takes an order's payment and issues its card. */
export function OrderStep({ latest, ...heading }: Heading & { latest: Order }) {
  const { t } = useTranslation();
  const [confirm] = useConfirmOrderMutation();
  const [cancel] = useCancelOrderMutation();
  const call = useMoneyCall(showDone);
  const payment = usePayment();
  const [cancelling, setCancelling] = useState(false);
  const order = useHeld(latest, call.locked);
  const { product, member } = order;
  const params = { id: order.id };

  if (order.status !== 'pending') {
    return (
      <Step {...heading} call={call}>
        <ClosedOrder order={order} forestalled={call.failure !== null} />
      </Step>
    );
  }

  const bar = product && {
    amount: formatYuan(product.priceFen),
    caption: t(`counter.${payment.value.method}`),
    label: t('orders.confirm'),
    disabled: !!payment.problem,
    onPress: () =>
      call.run((options, allowRepeat) => {
        const shown = {
          expectedAmountFen: product.priceFen,
          expectedCustomerId: member?.id ?? null,
        };
        const body = { ...shown, payment: payment.value, allowRepeat };
        return confirm({ ...options, params, body }).unwrap();
      }),
  };
  const change = changeTo(order);
  const amounts = { was: formatYuan(order.priceFen), now: bar?.amount };
  return (
    <Step
      {...heading}
      call={call}
      bar={bar ?? undefined}
      payment={product ? payment : undefined}
      outlook={product && <After card={issue(product, shopDay(new Date())).after} />}
    >
      {change && (
        <Notice
          tone="danger"
          title={t(`orders.${change}`)}
          detail={t(`orders.${change}Detail`, amounts)}
        />
      )}
      {/* Anyone can type any plate. Up here, a small phone shows the warning without scrolling. */}
      {product && member && !member.recognised && (
        <Notice title={t('orders.unrecognised')} detail={t('orders.unrecognisedDetail')} />
      )}
      <OrderCard order={order} />
      {product && <Recipient order={order} />}
      <Button variant="outline" label={t('orders.cancel')} onPress={() => setCancelling(true)} />
      {cancelling && (
        <ConfirmSheet
          danger
          title={t('orders.cancelTitle')}
          message={t('orders.cancelDetail')}
          confirmLabel={t('orders.cancelYes')}
          onConfirm={() => cancel({ params }).unwrap()}
          onClose={() => setCancelling(false)}
        />
      )}
    </Step>
  );
}
