import type { Staff } from '@carwash/core/api/accounts';
import {
  editCustomer,
  getCustomer,
  listCustomers,
  type CustomerDetail,
} from '@carwash/core/api/customers';
import { normalisePhone, phoneShownTo } from '@carwash/core/phones';
import { plateKey } from '@carwash/core/plates';
import { found, Refusal } from '@carwash/core/refusals';
import { DAY_MS } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { changes, recordActivity } from '../activity/record';
import { now, today } from '../clock';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { notifyOwner } from '../inbox/notify';
import { accessCards } from '../ledger/cards';
import { STANDS } from '../ledger/facts';
import { shopVehicles, toVehicle } from './vehicles';

const shopCustomers = (db: Db, shopId: string) =>
  db
    .selectFrom('customers as c')
    .selectAll()
    .select([
      sql<boolean>`oa_open_id is not null`.as('oaLinked'),
      sql<
        string[]
      >`array(select plate from vehicles where customer_id = c.id and not removed order by id)`.as(
        'plates',
      ),
      sql<number>`(select count(*) from cards where customer_id = c.id and status = 'active'
        and coalesce(expires_at >= ${today()}, true))`.as('cardCount'),
    ])
    .where('shopId', '=', shopId);

/** `strpos`, not `like`, so that `%` and `_` stay text. An empty needle matches nothing. */
const matches = (shopId: string, q: string) => sql<boolean>`(
  strpos(lower(replace(normalize(name, nfkc), ' ', '')), nullif(${q.normalize('NFKC').replaceAll(' ', '').toLowerCase()}, '')) > 0
  or strpos(phone, nullif(${normalisePhone(q)}, '')) > 0
  or id in (select customer_id from vehicles where shop_id = ${shopId} and not removed
    and strpos(plate_key, nullif(${plateKey(q)}, '')) > 0))`;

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
    vehicles: vehicles.map(toVehicle),
    cards: await accessCards(db, cards),
  };
}

/** No group can be made yet, so every group id is unknown. */
function requireGroups(ids: readonly string[]): void {
  if (ids.length > 0) throw new Refusal('not_found');
}

export function customerRoutes(api: Api, db: Db): void {
  api.on(listCustomers, async ({ caller: { shop }, query }) => {
    requireGroups(query.groupId ? [query.groupId] : []);
    let rows = shopCustomers(db, shop.id);
    if (query.q) rows = rows.where(matches(shop.id, query.q));
    if (query.notSeenDays) {
      const since = new Date(now().getTime() - query.notSeenDays * DAY_MS);
      rows = rows.where(sql<boolean>`coalesce(last_visit_at, created_at) < ${since}`);
    }
    return page(rows, query);
  });

  api.on(getCustomer, ({ caller, params }) => customerDetail(db, caller.staff, params.id));

  api.on(editCustomer, ({ caller: { staff }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const locked = shopCustomers(trx, staff.shopId).where('id', '=', params.id).forNoKeyUpdate();
      const was = found(await locked.executeTakeFirst());
      requireGroups(body.groupIds ?? []);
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
