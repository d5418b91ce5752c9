import type { CardState } from '@carwash/core/cards';
import type { Outcome, TransactionKind } from '@carwash/core/charging';
import { usageWords } from '@carwash/core/notices';
import { shopDay, type Day } from '@carwash/core/shop-time';
import type { Db } from '../database/db';
import type { Member } from '../http/caller';
import { newId } from '../ids';
import { accountNotice } from '../official-account/queue';
import { usageNotice } from '../sms/queue';
import { toTransaction } from './answers';
import type { Facts, Named } from './facts';
import type { Posting } from './post';
import type { CardRow, TransactionRow } from './tables';

/** A rule's outcome, and what to record about it. */
export interface Decision extends Outcome<CardState | null> {
  kind: TransactionKind;
  card: Omit<CardRow, keyof CardState> | null;
  details: Partial<TransactionRow>;
  /** Left out, the customer's last visit stays. */
  lastVisitAt?: string | null;
  /** Runs first in the same database transaction. It is kept even if the posting must be retried. */
  beforehand?: (trx: Db) => Promise<void>;
  /** More writes for the same database transaction. */
  alongside?: (trx: Db, entry: TransactionRow) => Promise<void>;
}

export interface Operation {
  /** What makes two calls the same request. */
  request: unknown;
  names: Named;
  /** Not stored yet: the decision's `beforehand` inserts them. */
  newCustomer?: { id: string; phone: string | null; plate: string };
  expectedAmountFen?: number | null;
  allowRepeat?: boolean | null;
  decide(facts: Facts, today: Day, at: string): Decision | Promise<Decision>;
}

export function toPosting(
  { kind, card, details, movement, after, lastVisitAt }: Decision,
  { customer, texts }: Facts & { customer: object },
  {
    caller,
    requestKey,
    requestHash,
    at,
  }: { caller: Member; requestKey: string; requestHash: string; at: Date },
): Posting {
  const { staff, shop } = caller;
  const entry: TransactionRow = {
    id: newId(),
    shopId: shop.id,
    kind,
    customerId: customer.id,
    cardId: card?.id ?? null,
    cardName: card?.name ?? null,
    paidAfterFen: after?.paidFen ?? null,
    balanceAfterFen: after?.balanceFen ?? null,
    bonusAfterFen: after?.bonusBalanceFen ?? null,
    usesAfter: after?.usesLeft ?? null,
    expiresAfter: after?.expiresAt ?? null,
    statusAfter: after?.status ?? null,
    productId: details.productId ?? null,
    productName: details.productName ?? null,
    vehicleId: details.vehicleId ?? null,
    plate: details.plate ?? customer.plate,
    serviceId: details.serviceId ?? null,
    serviceName: details.serviceName ?? null,
    servicePriceFen: details.servicePriceFen ?? null,
    saleExpiresAt: details.saleExpiresAt ?? null,
    paymentMethod: details.paymentMethod ?? null,
    paymentReference: details.paymentReference ?? null,
    reversesId: details.reversesId ?? null,
    note: details.note ?? '',
    creditedStaffId: details.creditedStaffId ?? staff.id,
    staffId: staff.id,
    staffName: staff.name,
    requestKey,
    requestHash,
    day: shopDay(at),
    createdAt: at.toISOString(),
    ...movement,
  };
  return {
    customerId: customer.id,
    version: customer.version,
    lastVisitAt: lastVisitAt === undefined ? customer.lastVisitAt : lastVisitAt,
    card: card && after && { ...card, ...after },
    entry,
    notice:
      kind === 'redeem' && texts
        ? usageNotice({ shopName: shop.name, ...texts }, customer.phone, entry, entry.createdAt)
        : null,
    // A template cannot say that a charge was undone, so a reversal would read as a second one.
    accountNotice:
      kind === 'redeem' && customer.linked && !entry.reversesId
        ? accountNotice(
            { shopId: shop.id, customerId: customer.id, transactionId: entry.id },
            usageWords(shop.name, toTransaction(entry)),
          )
        : null,
  };
}
