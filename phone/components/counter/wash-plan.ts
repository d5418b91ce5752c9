import type { Service } from '@carwash/core/api/catalogue';
import type { CustomerDetail } from '@carwash/core/api/customers';
import type { Card } from '@carwash/core/api/ledger';
import { covers, statusOn } from '@carwash/core/cards';
import { preview, redeem, type Outcome } from '@carwash/core/charging';
import { Refusal } from '@carwash/core/refusals';
import type { Day } from '@carwash/core/shop-time';

/** What staff chose. Whatever they have not chosen is preselected. A null card means cash or QR. */
export interface Picks {
  serviceId?: string;
  cardId?: string | null;
}

export interface Offer {
  card: Card;
  verdict: Outcome | Refusal;
}

export interface WashPlan {
  services: Service[];
  service: Service;
  offers: Offer[];
  /** None for a cash wash. */
  offer?: Offer;
  /** A service that is off sale can only be paid by a card that was sold for it. */
  cashAllowed: boolean;
}

export const canPay = ({ verdict }: Offer) => !(verdict instanceof Refusal);

export const shortfallOf = ({ verdict }: Offer) =>
  verdict instanceof Refusal ? verdict.details.shortfallFen : undefined;

const onSale = (service: Service) => service.active && !service.archived;

/** Prepaid washes go before money, and what expires soonest goes first. */
const bySpendingOrder = (a: Card, b: Card) =>
  Number(b.type === 'count') - Number(a.type === 'count') ||
  (a.expiresAt ?? '9999').localeCompare(b.expiresAt ?? '9999');

export function planWash(
  { cards }: CustomerDetail,
  { lastServiceId, lastCardId }: CustomerDetail['vehicles'][number],
  catalogue: Service[],
  picks: Picks,
  today: Day,
): WashPlan | null {
  const isLive = (card: Card) => statusOn(card, today) === 'active';
  const held = cards.filter((card) => card.status !== 'refunded').sort(bySpendingOrder);
  const services = catalogue.filter(
    (each) => onSale(each) || held.some((card) => card.serviceId === each.id && isLive(card)),
  );
  const offersFor = (wash: Service): Offer[] =>
    held.map((card) => ({
      card,
      verdict:
        onSale(wash) || card.serviceId === wash.id || !isLive(card)
          ? preview(() => redeem(card, wash, today))
          : new Refusal('service_not_covered'),
    }));

  const service =
    services.find(({ id }) => id === picks.serviceId) ??
    services.find(({ id }) => id === lastServiceId) ??
    services.find((each) => offersFor(each).some(canPay)) ??
    services[0];
  if (!service) return null;

  const all = offersFor(service);
  const cashAllowed = onSale(service);
  const picked = all.find(({ card }) => card.id === picks.cardId && covers(card, service.id));
  const usual =
    all.find((each) => each.card.id === lastCardId && canPay(each)) ??
    all.find(canPay) ??
    all.find(shortfallOf);
  const offer = picks.cardId === null && cashAllowed ? undefined : (picked ?? usual);

  // Spent cards pile up over the years, so they show only where staff would look for them.
  const offers = all.filter(
    (each) => isLive(each.card) || each === offer || each.card.id === lastCardId || !usual,
  );
  return { services, service, offers, offer, cashAllowed };
}
