import type { Service } from '@carwash/core/api/catalogue';
import type { CustomerDetail } from '@carwash/core/api/customers';
import type { Card, Settlement } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { shopDay } from '@carwash/core/shop-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { useHeld } from '@/hooks/useHeld';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useRedeemCardMutation, useSellCashWashMutation } from '@/store/api/ledger';
import { NothingOnSale, Who } from './Parts';
import { usePayment } from './PaymentChoice';
import { showDone, Step, type Heading } from './Step';
import { WashOptions } from './WashOptions';
import { WashOutlook } from './WashOutlook';
import { canPay, planWash, type Picks } from './wash-plan';

interface Props extends Heading {
  data: [CustomerDetail, Service[]];
  vehicleId: string;
}

export function WashStep({ data, vehicleId, ...heading }: Props) {
  const { t } = useTranslation();
  const [redeem] = useRedeemCardMutation();
  const [sellCashWash] = useSellCashWashMutation();
  const call = useMoneyCall<Settlement>(showDone);
  const payment = usePayment();
  const [chosen, setChosen] = useState<Picks>({});
  const [[customer, catalogue], picks] = useHeld([data, chosen] as const, call.locked);

  const vehicle = customer.vehicles.find(({ id }) => id === vehicleId);
  const plan = vehicle && planWash(customer, vehicle, catalogue, picks, shopDay(new Date()));
  if (!plan) {
    return (
      <Step {...heading} call={call}>
        {vehicle ? (
          <NothingOnSale kind="services" title={t('counter.noServices')} />
        ) : (
          <Empty icon="car-outline" title={t('counter.noVehicle')} />
        )}
      </Step>
    );
  }

  const { service, offer } = plan;
  const byCount = offer?.card.type === 'count';

  function pick(next: Picks) {
    call.dismiss();
    setChosen({ ...picks, ...next });
  }

  // Fresh data must not move the choice to another card behind the back of whoever confirmed it.
  const keepChoice = () => pick({ serviceId: service.id, cardId: offer?.card.id ?? null });

  function charge() {
    keepChoice();
    const expectedAmountFen = byCount ? 0 : service.priceFen;
    return call.run((options, allowRepeat) => {
      const body = { vehicleId, serviceId: service.id, expectedAmountFen, allowRepeat };
      return offer
        ? redeem({ ...options, params: { id: offer.card.id }, body }).unwrap()
        : sellCashWash({ ...options, body: { ...body, payment: payment.value } }).unwrap();
    });
  }

  function topUp(card: Card) {
    keepChoice();
    const params = { customerId: customer.id, cardId: card.id, vehicleId, from: 'wash' };
    router.push({ pathname: '/top-up', params });
  }

  const bar = {
    amount: byCount ? t('counter.washes', { count: 1 }) : formatYuan(service.priceFen),
    caption: service.name,
    label: t(offer ? 'counter.redeem' : 'counter.takePayment'),
    disabled: offer ? !canPay(offer) : !!payment.problem,
    onPress: charge,
  };
  const outlook = <WashOutlook plan={plan} onPick={pick} onTopUp={topUp} />;
  return (
    <Step
      {...heading}
      call={call}
      bar={bar}
      outlook={outlook}
      payment={offer ? undefined : payment}
    >
      <Who customer={customer} vehicle={vehicle} />
      <WashOptions plan={plan} onPick={pick} />
    </Step>
  );
}
