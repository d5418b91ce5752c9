import type { Staff } from '@carwash/core/api/accounts';
import { cancelOrder, getOrder, listOrders, type Order } from '@carwash/core/api/orders';
import { phoneShownTo } from '@carwash/core/phones';
import { found } from '@carwash/core/refusals';
import { recordActivity } from '../activity/record';
import { now } from '../clock';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { ordersInFull, requirePending, shopOrders } from './queries';

const shownTo = (staff: Staff, { phone, member, ...order }: Order): Order => ({
  ...order,
  phone: phoneShownTo(staff, phone) ?? '',
  member: member && { ...member, phone: phoneShownTo(staff, member.phone) },
});

export function staffRoutes(api: Api, db: Db): void {
  const read = async (staff: Staff, id: string) =>
    shownTo(
      staff,
      found(await ordersInFull(db, staff.shopId).where('id', '=', id).executeTakeFirst()),
    );

  api.on(listOrders, async ({ caller: { staff }, query }) => {
    const all = ordersInFull(db, staff.shopId);
    const chosen = query.status ? all.where('status', '=', query.status) : all;
    const { items, nextCursor } = await page(chosen, query);
    return { items: items.map((order) => shownTo(staff, order)), nextCursor };
  });

  api.on(getOrder, ({ caller, params }) => read(caller.staff, params.id));

  api.on(cancelOrder, async ({ caller: { staff }, params: { id } }) => {
    await db.transaction().execute(async (trx) => {
      const locked = shopOrders(trx, staff.shopId).where('id', '=', id).forNoKeyUpdate();
      const order = found(await locked.executeTakeFirst());
      if (order.status === 'cancelled') return;
      requirePending(order);
      await trx
        .updateTable('orders')
        .set({ status: 'cancelled', closedByName: staff.name, closedAt: now() })
        .where('id', '=', id)
        .execute();
      await recordActivity(trx, staff, {
        action: 'order_cancelled',
        subject: order.plate,
        before: { name: order.productName, priceFen: order.priceFen },
      });
    });
    return read(staff, id);
  });
}
