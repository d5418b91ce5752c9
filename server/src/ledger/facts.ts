import type { Product, Service } from '@carwash/core/api/catalogue';
import { batched, batchStatement } from '../database/batched';
import type { Db } from '../database/db';
import { fromColumns, toColumns } from '../database/json-rows';
import type { CardRow, TransactionRow } from './tables';

/** What an operation names. Anything of another shop is not found. */
export interface Named {
  cardId?: string | null;
  customerId?: string;
  vehicleId?: string;
  serviceId?: string;
  productId?: string;
}

export interface Question extends Named {
  shopId: string;
  staffId: string;
  requestKey: string;
  /** How far back to look for the same charge. Null when a repeat is allowed. */
  repeatsSince: string | null;
}

/** Everything that a money rule needs, from one snapshot. */
export interface Facts {
  /** The transaction that this request key already made. */
  earlier: TransactionRow | null;
  customer: {
    id: string;
    phone: string | null;
    /** To the shop's official account. */
    linked: boolean;
    lastVisitAt: string | null;
    version: number;
  } | null;
  card: CardRow | null;
  vehicle: { id: string; customerId: string; plate: string } | null;
  service: Service | null;
  product: (Product & { serviceName: string | null }) | null;
  repeated: { createdAt: string; staffName: string } | null;
  texts: { enabled: boolean; signature: string | null } | null;
}

/** A transaction `t` that is no reversal and has had none. */
export const STANDS = `t.reverses_id is null
  and (select id from transactions where reverses_id = t.id) is null`;

// Each `limit 1` keeps its lookup an index probe, whatever size the planner guesses for the batch.
const read = batchStatement<Record<keyof Facts, object | null>>(
  'money-facts',
  `select card.row as card,
     (select to_json(t) from transactions t
      where staff_id = q.staff_id and request_key = q.request_key) as earlier,
     (select json_build_object('id', id, 'phone', phone, 'last_visit_at', last_visit_at, 'version', version,
        'linked', oa_open_id is not null)
      from customers where id = payer.id and shop_id is not distinct from q.shop_id) as customer,
     vehicle.row as vehicle,
     (select to_json(s) from services s
      where id = q.service_id and shop_id is not distinct from q.shop_id) as service,
     case when q.product_id is not null then (
       select to_jsonb(p) || jsonb_build_object('service_name', (select name from services where id = p.service_id))
       from products p where id = q.product_id and shop_id = q.shop_id and active and not archived
     ) end as product,
     case when q.repeats_since is null then null when q.product_id is null then (
       select json_build_object('created_at', created_at, 'staff_name', staff_name) from transactions t
       where vehicle_id = q.vehicle_id and created_at > q.repeats_since and service_id = q.service_id
         and ${STANDS} order by created_at desc limit 1
     ) else (
       select json_build_object('created_at', created_at, 'staff_name', staff_name) from transactions t
       where customer_id = payer.id and created_at > q.repeats_since and product_id = q.product_id
         and ${STANDS} and (select status from cards where id = t.card_id) <> 'refunded'
       order by created_at desc limit 1
     ) end as repeated,
     (select json_build_object('enabled', enabled, 'signature', signature)
      from sms_accounts where shop_id = q.shop_id) as texts
   from rows from (json_to_recordset($1) as (shop_id uuid, staff_id uuid, request_key uuid,
       repeats_since timestamptz, card_id uuid, customer_id uuid, vehicle_id uuid, service_id uuid,
       product_id uuid)) with ordinality as q
   left join lateral (
     select shop_id, customer_id, to_json(c) as row from cards c where id = q.card_id limit 1
   ) card on card.shop_id = q.shop_id
   left join lateral (
     select shop_id, customer_id, json_build_object('id', id, 'customer_id', customer_id, 'plate', plate) as row
     from vehicles where id = q.vehicle_id and not removed limit 1
   ) vehicle on vehicle.shop_id = q.shop_id
   cross join lateral (select coalesce(card.customer_id, q.customer_id, vehicle.customer_id) as id) payer
   order by q.ordinality limit $2`,
);

export const createFactsReader = (db: Db) =>
  batched(db, async (questions: readonly Question[]): Promise<Facts[]> => {
    const rows = await read(db, questions.map(toColumns));
    return rows.map((row) => ({
      earlier: fromColumns(row.earlier),
      customer: fromColumns(row.customer),
      card: fromColumns(row.card),
      vehicle: fromColumns(row.vehicle),
      service: fromColumns(row.service),
      product: fromColumns(row.product),
      repeated: fromColumns(row.repeated),
      texts: fromColumns(row.texts),
    }));
  });
