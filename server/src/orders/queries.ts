import type { Product } from '@carwash/core/api/catalogue';
import type { Order } from '@carwash/core/api/orders';
import { Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import type { OrderRow } from './tables';

export const shopOrders = (db: Db, shopId: string) =>
  db.selectFrom('orders').selectAll().where('shopId', '=', shopId);

type Member = NonNullable<Order['member']> & { vehicleId: string };

/** Each with the product as it is sold now, and whoever holds the plate now. For staff only. */
export const ordersInFull = (db: Db, shopId: string) =>
  shopOrders(db, shopId).select([
    sql<Product | null>`(
      select json_build_object('id', id, 'shopId', shop_id, 'type', type, 'name', name,
        'priceFen', price_fen, 'bonusFen', bonus_fen, 'uses', uses, 'serviceId', service_id,
        'validDays', valid_days, 'selfBuy', self_buy, 'active', active)
      from products where id = orders.product_id and active and not archived)`.as('product'),
    sql<Member | null>`(
      select json_build_object('id', c.id, 'name', c.name, 'phone', c.phone, 'region', v.region,
        'vehicleId', v.id,
        'recognised', (c.phone = orders.phone or c.oa_open_id = orders.oa_open_id) is true)
      from vehicles v join customers c on c.id = v.customer_id
      where v.shop_id = orders.shop_id and v.plate_key = orders.plate_key and not v.removed)`.as(
      'member',
    ),
  ]);

export function requirePending({ status }: Pick<OrderRow, 'status'>): void {
  if (status !== 'pending') throw new Refusal(`order_${status}`);
}

export async function countPending(db: Db, shopId: string): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('shopId', '=', shopId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return count;
}
