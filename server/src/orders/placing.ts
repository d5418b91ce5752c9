import { MOST_OPEN_ORDERS, type OrderTerms } from '@carwash/core/api/buy-page';
import { plateKey } from '@carwash/core/plates';
import { sql } from 'kysely';
import { isTrading } from '../accounts/trading';
import { now } from '../clock';
import type { Db } from '../database/db';
import { takeTurn } from '../database/locks';
import { newId } from '../ids';
import { shopOrders } from './queries';

const ORDERS_SHOWN = 10;

/** A WeChat user, as one account of one shop knows them. */
export interface Buyer {
  shopId: string;
  appId: string;
  openId: string;
}

export const selfBuyProducts = (db: Db, shopId: string) =>
  db
    .selectFrom('products')
    .select(['id', 'name', 'priceFen', 'bonusFen', 'uses', 'validDays'])
    .select(
      sql<string | null>`(select name from services where id = products.service_id)`.as(
        'serviceName',
      ),
    )
    .where('shopId', '=', shopId)
    .where(sql<boolean>`self_buy and active and not archived`);

const ordersOf = (db: Db, { shopId, openId }: Buyer) =>
  shopOrders(db, shopId).where('oaOpenId', '=', openId);

export const latestOrdersOf = (db: Db, buyer: Buyer) =>
  ordersOf(db, buyer)
    .orderBy(sql`status = 'pending'`, 'desc')
    .orderBy('seq', 'desc')
    .limit(ORDERS_SHOWN)
    .execute();

type Placing = { orderId: string } | { refused: 'closed' | 'offSale' | 'tooManyOpen' };

/** It reads no customer and no vehicle, so its outcome cannot tell whether a plate is known. */
export const place = (db: Db, buyer: Buyer, { productId, plate, phone }: OrderTerms) =>
  db.transaction().execute(async (trx): Promise<Placing> => {
    const { shopId, appId, openId } = buyer;
    await takeTurn(trx, `orders ${shopId} ${openId}`);
    const stillBound = await trx
      .selectFrom('shops')
      .select('id')
      .where('id', '=', shopId)
      .where('oaAppId', '=', appId)
      .forShare()
      .executeTakeFirst();
    if (!stillBound || !(await isTrading(trx, shopId))) return { refused: 'closed' };

    const key = plateKey(plate);
    const open = await ordersOf(trx, buyer).where('status', '=', 'pending').execute();
    const same = open.find(
      (order) => order.productId === productId && order.plateKey === key && order.phone === phone,
    );
    if (same) return { orderId: same.id };
    if (open.length >= MOST_OPEN_ORDERS) return { refused: 'tooManyOpen' };
    const product = await selfBuyProducts(trx, shopId)
      .where('id', '=', productId)
      .executeTakeFirst();
    if (!product) return { refused: 'offSale' };

    const id = newId();
    const terms = { productId, productName: product.name, priceFen: product.priceFen };
    const contact = { oaOpenId: openId, plate, plateKey: key, phone };
    await trx
      .insertInto('orders')
      .values({ id, shopId, ...terms, ...contact, createdAt: now() })
      .execute();
    return { orderId: id };
  });

export async function withdraw(db: Db, { shopId, openId }: Buyer, orderId: string): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'cancelled', closedAt: now() })
    .where('id', '=', orderId)
    .where('shopId', '=', shopId)
    .where('oaOpenId', '=', openId)
    .where('status', '=', 'pending')
    .execute();
}
