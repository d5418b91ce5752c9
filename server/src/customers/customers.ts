import type { Staff } from '@carwash/core/api/accounts';
import {
  editCustomer,
  getCustomer,
  listCustomers,
  type CustomerDetail,
} from '@carwash/core/api/customers';
import { may } from '@carwash/core/permissions';
import { phoneShownTo } from '@carwash/core/phones';
import { found } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { changes, recordActivity } from '../activity/record';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { notifyOwner } from '../inbox/notify';
import { accessCards } from '../ledger/cards';
import { STANDS } from '../ledger/facts';
import { requireGroups } from './groups';
import { customerRows, findCustomers } from './list';
import { shopVehicles, toVehicle } from './vehicles';

const shopCustomers = (db: Db, shopId: string) => customerRows(db).where('shopId', '=', shopId);

const ofLastWash = (column: string) => sql<string | null>`(
  select ${sql.ref(column)} from transactions t where vehicle_id = vehicles.id and ${sql.raw(STANDS)}
  order by created_at desc limit 1)`;

async function customerDetail(db: Db, staff: Staff, id: string): Promise<CustomerDetail> {
  const customer = found(
    await shopCustomers(db, staff.shopId).where('id', '=', id).executeTakeFirst(),
  );
  const vehicles = await shopVehicles(db, staff.shopId)
    .select([ofLastWash('serviceId').as('lastServiceId'), ofLastWash('cardId').as('lastCardId')])
    .where('customerId', '=', id)
    .orderBy('id')
    .execute();
  const cards = await db
    .selectFrom('cards')
    .selectAll()
    .where('customerId', '=', id)
    .orderBy('id', 'desc')
    .execute();
  return {
    ...customer,
    phone: phoneShownTo(staff, customer.phone),
    oaOpenId: may(staff, 'customers') ? customer.oaOpenId : null,
    vehicles: vehicles.map(toVehicle),
    cards: await accessCards(db, cards),
  };
}

export function customerRoutes(api: Api, db: Db): void {
  api.on(listCustomers, ({ caller, query }) => findCustomers(db, caller.shop.id, query));

  api.on(getCustomer, ({ caller, params }) => customerDetail(db, caller.staff, params.id));

  api.on(editCustomer, ({ caller: { staff }, params, body }) =>
    db.transaction().execute(async (trx) => {
      await requireGroups(trx, staff.shopId, body.groupIds ?? []);
      const locked = shopCustomers(trx, staff.shopId).where('id', '=', params.id).forNoKeyUpdate();
      const was = found(await locked.executeTakeFirst());
      if (changes(was, body))
        await trx.updateTable('customers').set(body).where('id', '=', was.id).execute();
      const customer = await customerDetail(trx, staff, was.id);

      const changed = changes(was, { phone: body.phone });
      if (!changed) return customer;
      const subject = customer.name ?? customer.plates[0] ?? '';
      await recordActivity(trx, staff, { action: 'phone_changed', subject, ...changed });
      // A cardholder's phone is where the texts about their money go.
      if (staff.role !== 'owner' && customer.cards.some((card) => card.status !== 'refunded')) {
        await notifyOwner(trx, staff.shopId, 'phone_changed', {
          staffName: staff.name,
          subject,
          customerId: was.id,
        });
      }
      return customer;
    }),
  );
}
