import {
  covers,
  latestExpiry,
  refundableFen,
  spendableFen,
  statusOn,
  type CardFacts,
  type CardState,
  type CardTerms,
} from './cards';
import { MAX_AMOUNT_FEN } from './money';
import { Refusal } from './refusals';
import { addDays, MINUTE_MS, type Day } from './shop-time';

export const transactionKinds = ['issue', 'redeem', 'cash_wash', 'refund', 'topup'] as const;
export type TransactionKind = (typeof transactionKinds)[number];

/** The same wash or sale within this time needs an explicit "charge again". */
export const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

/** What one transaction moves. */
export interface Movement {
  amountFen: number;
  paidDeltaFen: number;
  balanceDeltaFen: number;
  bonusDeltaFen: number;
  usesDelta: number;
}

/** A rule's verdict: the movement, and the card that it leaves. */
export interface Outcome<After = CardState> {
  movement: Movement;
  after: After;
}

interface ProductFacts extends CardTerms {
  priceFen: number;
  bonusFen: number;
  validDays: number | null;
}

interface ServiceFacts {
  id: string;
  priceFen: number;
}

const NOTHING: Movement = {
  amountFen: 0,
  paidDeltaFen: 0,
  balanceDeltaFen: 0,
  bonusDeltaFen: 0,
  usesDelta: 0,
};

function apply(
  card: CardState,
  change: Partial<Movement>,
  expiresAt: Day | null,
  today: Day,
): Outcome {
  const movement = { ...NOTHING, ...change };
  const usesLeft = card.usesLeft === null ? null : card.usesLeft + movement.usesDelta;
  const after = {
    paidFen: card.paidFen + movement.paidDeltaFen,
    balanceFen: card.balanceFen + movement.balanceDeltaFen,
    bonusBalanceFen: card.bonusBalanceFen + movement.bonusDeltaFen,
    usesLeft,
    expiresAt,
    status: statusOn({ status: usesLeft === 0 ? 'used_up' : 'active', expiresAt }, today),
  };
  return { movement, after };
}

function requireActive(card: CardState, today: Day): void {
  const status = statusOn(card, today);
  if (status !== 'active') throw new Refusal(`card_${status}`);
}

/** The expiry that a product gives when it is sold today. */
export const expiryOfSale = (product: ProductFacts, today: Day): Day | null =>
  product.validDays === null ? null : addDays(today, product.validDays);

const sale = (product: ProductFacts): Movement => ({
  amountFen: product.priceFen,
  paidDeltaFen: product.priceFen,
  balanceDeltaFen: product.type === 'count' ? 0 : product.priceFen,
  bonusDeltaFen: product.bonusFen,
  usesDelta: product.uses ?? 0,
});

export function issue(product: ProductFacts, today: Day): Outcome {
  const blank: CardState = {
    paidFen: 0,
    balanceFen: 0,
    bonusBalanceFen: 0,
    usesLeft: product.type === 'count' ? 0 : null,
    expiresAt: null,
    status: 'active',
  };
  return apply(blank, sale(product), expiryOfSale(product, today), today);
}

/** A count card gives one use. A stored card pays from its principal first, then from its bonus. */
export function redeem(card: CardFacts, service: ServiceFacts, today: Day): Outcome {
  requireActive(card, today);
  if (!covers(card, service.id)) throw new Refusal('service_not_covered');
  if (card.type === 'count') return apply(card, { usesDelta: -1 }, card.expiresAt, today);

  const shortfallFen = service.priceFen - spendableFen(card);
  if (shortfallFen > 0) throw new Refusal('insufficient_balance', { shortfallFen });
  const principalFen = Math.min(card.balanceFen, service.priceFen);
  const change = {
    amountFen: service.priceFen,
    balanceDeltaFen: minus(principalFen),
    bonusDeltaFen: minus(service.priceFen - principalFen),
  };
  return apply(card, change, card.expiresAt, today);
}

export function topUp(card: CardFacts, product: ProductFacts, today: Day): Outcome {
  requireActive(card, today);
  if (card.type === 'count' || product.type === 'count') throw new Refusal('not_top_up');
  if (card.serviceId !== product.serviceId) throw new Refusal('service_not_covered');
  const expiresAt = latestExpiry([card.expiresAt, expiryOfSale(product, today)]);
  const outcome = apply(card, sale(product), expiresAt, today);
  if (Math.max(outcome.after.balanceFen, outcome.after.bonusBalanceFen) > MAX_AMOUNT_FEN) {
    throw new Refusal('balance_limit');
  }
  return outcome;
}

export const cashWash = (service: ServiceFacts): Outcome<null> => ({
  movement: { ...NOTHING, amountFen: service.priceFen },
  after: null,
});

/** Empties and closes the card. The bonus is forfeited. */
export function refund(card: CardFacts, today: Day): Outcome {
  if (card.status === 'refunded') throw new Refusal('card_refunded');
  const change = {
    amountFen: refundableFen(card),
    balanceDeltaFen: minus(card.balanceFen),
    bonusDeltaFen: minus(card.bonusBalanceFen),
    usesDelta: minus(card.usesLeft ?? 0),
  };
  const { movement, after } = apply(card, change, card.expiresAt, today);
  return { movement, after: { ...after, status: 'refunded' } };
}

/** A wrong issue is refunded instead, and a refund is final. */
export const isReversibleKind = (kind: TransactionKind) => kind !== 'issue' && kind !== 'refund';

interface Reversible extends Movement {
  kind: TransactionKind;
  reversesId: string | null;
  reversedById: string | null;
}

/** `expiresAt` is the latest expiry among the card's sales that will still stand. */
export function reverse(
  original: Reversible,
  card: CardState | null,
  expiresAt: Day | null,
  today: Day,
): Outcome<CardState | null> {
  if (card?.status === 'refunded') throw new Refusal('card_refunded');
  if (!isReversibleKind(original.kind) || original.reversesId) {
    throw new Refusal('not_reversible', { why: 'kind' });
  }
  if (original.reversedById) throw new Refusal('not_reversible', { why: 'reversed' });

  const movement = {
    amountFen: minus(original.amountFen),
    paidDeltaFen: minus(original.paidDeltaFen),
    balanceDeltaFen: minus(original.balanceDeltaFen),
    bonusDeltaFen: minus(original.bonusDeltaFen),
    usesDelta: minus(original.usesDelta),
  };
  if (!card) return { movement, after: null };
  const outcome = apply(card, movement, expiresAt, today);
  if (outcome.after.balanceFen < 0 || outcome.after.bonusBalanceFen < 0) {
    throw new Refusal('not_reversible', { why: 'spent' });
  }
  return outcome;
}

/** Runs a rule for a preview: its outcome, or the refusal that the server would give. */
export function preview<T>(rule: () => T): T | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

// Unary minus would give -0.
const minus = (amount: number) => 0 - amount;
