import type { payment } from '@carwash/core/api/ledger';
import { expiryOfSale, issue } from '@carwash/core/charging';
import type { Day } from '@carwash/core/shop-time';
import type { z } from 'zod';
import { newId } from '../ids';
import type { Facts } from './facts';
import type { Decision } from './operation';

type Payment = z.output<typeof payment>;

export const paid = ({ method, reference }: Payment) => ({
  paymentMethod: method,
  paymentReference: reference ?? null,
});

export const sold = (product: NonNullable<Facts['product']>, today: Day) => ({
  productId: product.id,
  productName: product.name,
  saleExpiresAt: expiryOfSale(product, today),
});

interface Sale {
  customerId: string;
  staffId: string;
  payment: Payment;
}

/** A new card, sold at the counter or against an order. */
export function issuing(
  product: NonNullable<Facts['product']>,
  { customerId, staffId, payment }: Sale,
  today: Day,
  at: string,
): Decision {
  const { type, name, uses, serviceId, serviceName, shopId } = product;
  const terms = { productId: product.id, type, name, uses, serviceId, serviceName };
  return {
    ...issue(product, today),
    kind: 'issue',
    card: { id: newId(), shopId, customerId, issuedBy: staffId, ...terms, createdAt: at },
    details: { ...sold(product, today), ...paid(payment) },
  };
}
