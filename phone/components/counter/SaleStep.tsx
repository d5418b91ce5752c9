import type { Product, Service } from '@carwash/core/api/catalogue';
import type { CustomerDetail } from '@carwash/core/api/customers';
import type { Card, Settlement } from '@carwash/core/api/ledger';
import { issue, preview, topUp } from '@carwash/core/charging';
import { formatYuan } from '@carwash/core/money';
import { Refusal } from '@carwash/core/refusals';
import { shopDay } from '@carwash/core/shop-time';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Notice } from '@/components/Notice';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { ValueRow } from '@/components/ValueRow';
import { useHeld } from '@/hooks/useHeld';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useShopTime } from '@/hooks/useShopTime';
import { failureText } from '@/services/failures';
import { useIssueCardMutation, useTopUpCardMutation } from '@/store/api/ledger';
import { After, NothingOnSale, Who } from './Parts';
import { usePayment } from './PaymentChoice';
import { Step, type Heading } from './Step';
import { holdingText } from './words';

interface Props extends Heading {
  data: [CustomerDetail, [Product[], Service[]]];
  /** The card to top up. Without one, a new card is issued. */
  cardId?: string;
  vehicleId?: string;
  onSold: (settlement: Settlement) => void;
}

function terms(t: TFunction, product: Product, services: Service[]): string {
  const { uses, bonusFen, validDays, type } = product;
  const service = services.find(({ id }) => id === product.serviceId)?.name;
  return [
    uses !== null && t('counter.washes', { count: uses }),
    bonusFen > 0 && t('counter.bonusOf', { amount: formatYuan(bonusFen) }),
    uses === null && bonusFen === 0 && t(`common.cardTypes.${type}`),
    service && t('counter.only', { service }),
    validDays === null ? t('counter.noExpiry') : t('counter.validDays', { count: validDays }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The products on sale, less those that are the wrong kind for the card. */
function salesFor(products: Product[], card: Card | undefined) {
  const today = shopDay(new Date());
  return products
    .filter(({ active }) => active)
    .map((product) => ({
      product,
      verdict: preview(() => (card ? topUp(card, product, today) : issue(product, today))),
    }))
    .filter(
      ({ verdict }) =>
        !(
          verdict instanceof Refusal && ['not_top_up', 'service_not_covered'].includes(verdict.code)
        ),
    );
}

/** Sells a card product, as a new card or onto one that the customer holds. */
export function SaleStep({ data, cardId, vehicleId, onSold, ...heading }: Props) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const [issueCard] = useIssueCardMutation();
  const [topUpCard] = useTopUpCardMutation();
  const call = useMoneyCall(onSold);
  const payment = usePayment();
  const [chosen, setChosen] = useState<string>();
  const [[customer, [products, services]], productId] = useHeld(
    [data, chosen] as const,
    call.locked,
  );

  const card = customer.cards.find(({ id }) => id === cardId);
  const sales = salesFor(products, card);
  const lost = cardId !== undefined && !card;
  if (lost || sales.length === 0) {
    return (
      <Step {...heading} call={call}>
        {lost ? (
          <Empty icon="card-outline" title={t('errors.failures.not_found')} />
        ) : (
          <NothingOnSale
            kind="products"
            title={t(card ? 'counter.noTopUps' : 'counter.noProducts')}
            detail={card && t('counter.noTopUpsWhy')}
          />
        )}
      </Step>
    );
  }

  const wanted = productId ?? (sales.length === 1 ? sales[0]?.product.id : card?.productId);
  const { product, verdict } = sales.find((each) => each.product.id === wanted) ?? {};

  function choose(id: string) {
    call.dismiss();
    setChosen(id);
  }

  function sell({ id, priceFen }: Product) {
    choose(id);
    return call.run((options, allowRepeat) => {
      const body = {
        productId: id,
        payment: payment.value,
        expectedAmountFen: priceFen,
        allowRepeat,
      };
      return card
        ? topUpCard({ ...options, params: { id: card.id }, body }).unwrap()
        : issueCard({ ...options, body: { ...body, customerId: customer.id } }).unwrap();
    });
  }

  const bar = {
    amount: formatYuan(product?.priceFen ?? 0),
    caption: product ? t(`counter.${payment.value.method}`) : t('counter.choose'),
    label: heading.title,
    disabled: !product || verdict instanceof Refusal || !!payment.problem,
    onPress: () => product && sell(product),
  };
  const outlook =
    verdict instanceof Refusal ? (
      <Notice tone="danger" title={failureText(verdict)} />
    ) : (
      verdict && (
        <>
          <After card={verdict.after} />
          {verdict.after.expiresAt && (
            <ValueRow label={t('counter.expires')} value={day(verdict.after.expiresAt)} />
          )}
        </>
      )
    );
  return (
    <Step {...heading} call={call} bar={bar} outlook={outlook} payment={payment}>
      <Who
        customer={customer}
        vehicle={customer.vehicles.find(({ id }) => id === vehicleId)}
        detail={card && `${card.name} · ${holdingText(t, card)}`}
      />
      <Section title={t('counter.product')}>
        <OptionGroup label={t('counter.product')}>
          {sales.map(({ product: each }) => (
            <OptionRow
              key={each.id}
              title={each.name}
              subtitle={terms(t, each, services)}
              value={formatYuan(each.priceFen)}
              selected={each === product}
              onPress={() => choose(each.id)}
            />
          ))}
        </OptionGroup>
      </Section>
    </Step>
  );
}
