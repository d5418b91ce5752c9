import { confirmOrder } from '@carwash/core/api/orders';
import { found, Refusal } from '@carwash/core/refusals';
import type { Context } from '../context';
import { createVehicle } from '../customers/vehicles';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { newId } from '../ids';
import { isKnownKey } from '../ledger/request-keys';
import { issuing } from '../ledger/sales';
import { createSettler } from '../ledger/settle';
import type { TransactionRow } from '../ledger/tables';
import { ordersInFull, requirePending, shopOrders } from './queries';
import type { OrderRow } from './tables';

/** Holds the order against any other confirming or cancelling, until the transaction ends. */
async function claim(trx: Db, { shopId, id }: OrderRow) {
  const locked = shopOrders(trx, shopId).where('id', '=', id).forNoKeyUpdate();
  const order = await locked.executeTakeFirstOrThrow();
  requirePending(order);
  return order;
}

/** Anyone can type any plate, so only a customer that the order itself makes is linked to it. */
const addLinkedCustomer = (trx: Db, order: OrderRow, id: string, createdAt: string) =>
  trx
    .insertInto('customers')
    .values({ id, shopId: order.shopId, phone: order.phone, oaOpenId: order.oaOpenId, createdAt })
    .execute();

async function addOrderedVehicle(trx: Db, { shopId, plate }: OrderRow, customerId: string) {
  const vehicle = await createVehicle(trx, shopId, { plate, customerId }).catch((error: Error) => {
    const taken = error instanceof Refusal && error.code === 'plate_taken';
    throw taken ? new Refusal('customer_changed') : error;
  });
  return vehicle.id;
}

const close = (trx: Db, { id }: OrderRow, entry: TransactionRow, vehicleId: string) =>
  trx
    .updateTable('orders')
    .set({
      status: 'confirmed',
      transactionId: entry.id,
      vehicleId,
      closedByName: entry.staffName,
      closedAt: entry.createdAt,
    })
    .where('id', '=', id)
    .execute();

export function confirmRoute(api: Api, context: Context): void {
  const { db } = context;
  const settle = createSettler(context);

  api.on(confirmOrder, async ({ caller, key, params, body }) => {
    const { staff } = caller;
    const read = () =>
      ordersInFull(db, staff.shopId).where('id', '=', params.id).executeTakeFirst();
    const order = await read();
    if (!order) {
      throw new Refusal((await isKnownKey(db, staff.id, key)) ? 'key_reused' : 'not_found');
    }
    const holderId = order.member?.id ?? null;
    const { expectedCustomerId = holderId } = body;
    const customerId = holderId ?? newId();

    const settlement = await settle(caller, key, {
      request: ['order', params, body],
      names: { customerId, productId: order.productId },
      newCustomer: holderId
        ? undefined
        : { id: customerId, phone: order.phone, plate: order.plate },
      expectedAmountFen: body.expectedAmountFen ?? order.priceFen,
      allowRepeat: body.allowRepeat,
      async decide({ product }, today, at) {
        // Read after the facts, so that a car moved from here on fails the posting.
        const { status, member } = found(await read());
        requirePending({ status });
        if (!product) throw new Refusal('product_gone');
        if ((member?.id ?? null) !== holderId || expectedCustomerId !== holderId) {
          throw new Refusal('customer_changed');
        }
        return {
          ...issuing(product, { customerId, staffId: staff.id, payment: body.payment }, today, at),
          async beforehand(trx) {
            const claimed = await claim(trx, order);
            if (!member) await addLinkedCustomer(trx, claimed, customerId, at);
          },
          async alongside(trx, entry) {
            const vehicleId =
              member?.vehicleId ?? (await addOrderedVehicle(trx, order, customerId));
            await close(trx, order, entry, vehicleId);
          },
        };
      },
    });
    return { ...settlement, vehicleId: found((await read())?.vehicleId) };
  });
}
