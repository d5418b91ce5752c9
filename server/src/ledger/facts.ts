import type { Product } from '@carwash/core/api/catalogue';
import { batched, batchStatement } from '../database/batched';
import type { Db } from '../database/db';
import { fromColumns } from '../database/json-rows';
import type { CardRow, TransactionRow } from './tables';

/** What an operation names. Anything of another shop is not found. */
export interface Named {
  cardId?: string | null;
  customerId?: string;
  vehicleId?: string;
  serviceId?: string;
  productId?: string;
}

interface Question extends Named {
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
    /** Their first, which names them on an entry that is not a wash. */
    plate: string | null;
    /** To the shop's official account. */
    linked: boolean;
    lastVisitAt: string | null;
    version: number;
  } | null;
  card: CardRow | null;
  vehicle: { id: string; customerId: string; plate: string } | null;
  service: { id: string; name: string; priceFen: number; onSale: boolean } | null;
  product: (Product & { serviceName: string | null }) | null;
  repeated: { createdAt: string; staffName: string } | null;
  texts: { enabled: boolean; signature: string | null } | null;
}

/** A transaction `t` that is no reversal and has had none. */
export const STANDS = `t.reverses_id is null
  and (select id from transactions where reverses_id = t.id) is null`;

// Each `limit 1` keeps its lookup an index probe, whatever size the planner guesses for the batch.
const read = batchStatement<Facts>(
  'money-facts',
  `select card.row as card,
     (select to_json(t) from transactions t
      where staff_id = "staffId" and request_key = "requestKey") as earlier,
     (select json_build_object('id', id, 'phone', phone, 'lastVisitAt', last_visit_at, 'version', version,
        'linked', oa_open_id is not null, 'plate', case when "vehicleId" is null then (
          select plate from vehicles where customer_id = payer.id and not removed order by id limit 1
        ) end)
      from customers where id = payer.id and shop_id is not distinct from "shopId") as customer,
     vehicle.row as vehicle,
     (select json_build_object('id', id, 'name', name, 'priceFen', price_fen, 'onSale', active and not archived)
      from services where id = "serviceId" and shop_id is not distinct from "shopId") as service,
     case when "productId" is not null then (
       select to_jsonb(p) || jsonb_build_object('service_name', (select name from services where id = p.service_id))
       from products p where id = "productId" and shop_id = "shopId" and active and not archived
     ) end as product,
     case when "repeatsSince" is null then null when "productId" is null then (
       select json_build_object('created_at', created_at, 'staff_name', staff_name) from transactions t
       where vehicle_id = "vehicleId" and created_at > "repeatsSince" and service_id = "serviceId"
         and ${STANDS} order by created_at desc limit 1
     ) else (
       select json_build_object('created_at', created_at, 'staff_name', staff_name) from transactions t
       where customer_id = payer.id and created_at > "repeatsSince" and product_id = "productId"
         and ${STANDS} and (select status from cards where id = t.card_id) <> 'refunded'
       order by created_at desc limit 1
     ) end as repeated,
     (select json_build_object('enabled', enabled, 'signature', signature)
      from sms_accounts where shop_id = "shopId") as texts
   from rows from (json_to_recordset($1) as ("shopId" uuid, "staffId" uuid, "requestKey" uuid,
       "repeatsSince" timestamptz, "cardId" uuid, "customerId" uuid, "vehicleId" uuid,
       "serviceId" uuid, "productId" uuid)) with ordinality as question
   left join lateral (
     select shop_id, customer_id, to_json(c) as row from cards c where id = "cardId" limit 1
   ) card on card.shop_id = "shopId"
   left join lateral (
     select shop_id, customer_id, json_build_object('id', id, 'customerId', customer_id, 'plate', plate) as row
     from vehicles where id = "vehicleId" and not removed limit 1
   ) vehicle on vehicle.shop_id = "shopId"
   cross join lateral (select coalesce(card.customer_id, "customerId", vehicle.customer_id) as id) payer
   order by ordinality limit $2`,
);

export const createFactsReader = (db: Db) =>
  batched(db, async (questions: readonly Question[]) =>
    (await read(db, questions)).map((facts): Facts => ({
      ...facts,
      earlier: fromColumns(facts.earlier),
      card: fromColumns(facts.card),
      product: fromColumns(facts.product),
      repeated: fromColumns(facts.repeated),
    })),
  );
