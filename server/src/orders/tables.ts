import type { OrderStatus } from '@carwash/core/api/orders';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from '../database/db';

export interface OrderTables {
  orders: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    productId: string;
    productName: string;
    priceFen: number;
    /** Cleared when they unfollow, or the shop changes its account. */
    oaOpenId: string | null;
    plate: string;
    plateKey: string;
    phone: string;
    status: Generated<OrderStatus>;
    transactionId: string | null;
    vehicleId: string | null;
    closedByName: string | null;
    closedAt: Instant | null;
    createdAt: Instant;
  };
}

export type OrderRow = Selectable<OrderTables['orders']>;
