import { formatYuan } from '@carwash/core/money';
import { Refusal } from '@carwash/core/refusals';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { failureText } from '@/services/failures';
import { shortfallOf, type Offer, type Picks, type WashPlan } from './wash-plan';
import { holdingText } from './words';

const isUncovered = ({ verdict }: Offer) =>
  verdict instanceof Refusal && verdict.code === 'service_not_covered';

function standing(t: TFunction, offer: Offer): string {
  const { card, verdict } = offer;
  const holding = holdingText(t, card);
  if (!(verdict instanceof Refusal)) return holding;
  const shortfall = shortfallOf(offer);
  if (shortfall) return `${holding} · ${t('counter.shortBy', { amount: formatYuan(shortfall) })}`;
  if (isUncovered(offer) && card.serviceName) {
    return `${holding} · ${t('counter.only', { service: card.serviceName })}`;
  }
  return failureText(verdict);
}

/** A card for another service can be chosen: its service is chosen with it. */
const isChoosable = (offer: Offer) =>
  !(offer.verdict instanceof Refusal) ||
  !!shortfallOf(offer) ||
  (isUncovered(offer) && offer.card.serviceId !== null);

interface Props {
  plan: WashPlan;
  onPick: (picks: Picks) => void;
}

export function WashOptions({ plan, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('counter.payWith')}>
        <OptionGroup label={t('counter.payWith')}>
          {plan.offers.map((offer) => (
            <OptionRow
              key={offer.card.id}
              title={offer.card.name}
              subtitle={standing(t, offer)}
              selected={offer === plan.offer}
              disabled={!isChoosable(offer)}
              onPress={() =>
                onPick({
                  cardId: offer.card.id,
                  serviceId: offer.card.serviceId ?? plan.service.id,
                })
              }
            />
          ))}
          <OptionRow
            title={t('counter.noCard')}
            subtitle={t('counter.noCardWhy')}
            selected={!plan.offer}
            disabled={!plan.cashAllowed}
            onPress={() => onPick({ cardId: null })}
          />
        </OptionGroup>
      </Section>
      <Section title={t('counter.service')}>
        <OptionGroup label={t('counter.service')}>
          {plan.services.map((service) => (
            <OptionRow
              key={service.id}
              title={service.name}
              value={formatYuan(service.priceFen)}
              selected={service === plan.service}
              onPress={() => onPick({ serviceId: service.id })}
            />
          ))}
        </OptionGroup>
      </Section>
    </>
  );
}
