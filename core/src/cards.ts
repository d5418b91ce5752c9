import type { Day } from './shop-time';

export const cardTypes = ['stored', 'storedBonus', 'count'] as const;
export type CardType = (typeof cardTypes)[number];

export const cardStatuses = ['active', 'used_up', 'expired', 'refunded'] as const;
export type CardStatus = (typeof cardStatuses)[number];

/** The part of a card that transactions change. */
export interface CardState {
  paidFen: number;
  balanceFen: number;
  bonusBalanceFen: number;
  usesLeft: number | null;
  expiresAt: Day | null;
  status: CardStatus;
}

/** The terms that a card was sold on. They never change. */
export interface CardTerms {
  type: CardType;
  uses: number | null;
  serviceId: string | null;
}

export type CardFacts = CardState & CardTerms;

/** A card works through the last second of its `expiresAt` day. */
export const statusOn = (card: Pick<CardState, 'status' | 'expiresAt'>, today: Day): CardStatus =>
  card.status === 'active' && card.expiresAt !== null && card.expiresAt < today
    ? 'expired'
    : card.status;

export const spendableFen = (card: Pick<CardState, 'balanceFen' | 'bonusBalanceFen'>): number =>
  card.balanceFen + card.bonusBalanceFen;

/** A stored card returns its principal; a count card its unused share, rounded down. */
export function refundableFen(card: CardFacts): number {
  if (card.uses === null || card.usesLeft === null) return card.balanceFen;
  return Math.floor((card.paidFen * card.usesLeft) / card.uses);
}

export const covers = (card: Pick<CardTerms, 'serviceId'>, serviceId: string): boolean =>
  card.serviceId === null || card.serviceId === serviceId;

/** The latest of some expiry dates, where no expiry is the latest of all. */
export const latestExpiry = (dates: readonly (Day | null)[]): Day | null =>
  dates.reduce((a, b) => (a === null || b === null ? null : a > b ? a : b));
