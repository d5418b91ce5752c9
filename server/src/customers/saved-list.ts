import { checkSavedList, getSavedPart } from '@carwash/core/api/customers';
import {
  MOST_IN_PART,
  SAVED_CUSTOMERS,
  SAVED_PARTS,
  toSaved,
  writePart,
} from '@carwash/core/saved-list';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { shopGroups } from './groups';
import { SEEN_AT } from './list';

const MOST_GROUPS = 500;

const PART = sql`hashint8(seq) & ${sql.lit(SAVED_PARTS - 1)}`;

/**
 * Every write to a customer's cards or vehicles also rewrites the customer's row, and so its
 * `xmin`. So does a restore. Forty bits keep a part's sum exact in a JavaScript number.
 */
const STAMP = sql`hashint8extended(seq, xmin::text::bigint) & 1099511627775`;

export function savedListRoutes(api: Api, db: Db): void {
  api.on(checkSavedList, async ({ caller: { shop } }) => {
    const { rows } = await sql<{ part: number; sum: number; seen: number; seq: number }>`
      with recent as materialized (
        select ${PART} as part, ${STAMP} as stamp, seen_at, seq from (
          select seq, xmin, ${SEEN_AT} as seen_at from customers where shop_id = ${shop.id}
          order by seen_on desc, seen_at desc, seq desc limit ${SAVED_CUSTOMERS}
        ) as chosen
      )
      select part, sum, (extract(epoch from seen_at) * 1000000)::bigint as seen, seq
      from (select part, sum(stamp) from recent group by part) as sums,
        (select seen_at, seq from recent order by seen_at, seq limit 1) as edge`.execute(db);
    const sums = Array<number>(SAVED_PARTS).fill(0);
    for (const { part, sum } of rows) sums[part] = sum;
    const groups = await shopGroups(db, shop.id)
      .orderBy('seq', 'desc')
      .limit(MOST_GROUPS)
      .execute();
    return { sums, edge: rows[0] ?? { seen: 0, seq: 0 }, groups };
  });

  api.on(getSavedPart, async ({ caller: { shop }, query }) => {
    const held = (query.held.match(/\w+/g) ?? []).map((stamp) => parseInt(stamp, 36));
    const edge = sql`(timestamptz 'epoch' + ${query.seen}::bigint * interval '1 microsecond')`;
    const { rows } = await sql<Parameters<typeof toSaved>[0] & { isNew: boolean }>`
      select stamp, id, name, phone, group_ids, created_at, last_visit_at, is_new,
        (select coalesce(json_agg(json_build_object('id', id, 'plate', plate, 'region', region,
            'insuranceDue', insurance_due, 'inspectionDue', inspection_due) order by id), '[]')
          from vehicles where is_new and customer_id = c.id and not removed) as vehicles,
        (select coalesce(json_agg(json_build_object('type', type, 'name', name, 'uses', uses,
            'serviceName', service_name, 'balanceFen', balance_fen, 'usesLeft', uses_left,
            'bonusBalanceFen', bonus_balance_fen, 'expiresAt', expires_at) order by id desc), '[]')
          from cards where is_new and customer_id = c.id and status in ('active', 'expired')) as cards
      from (
        select *, ${STAMP} as stamp, ${STAMP} <> all (${held}::bigint[]) as is_new from customers
        where shop_id = ${shop.id} and seen_on >= (${edge} at time zone 'UTC')::date
          and ${PART} = ${query.part} and (${SEEN_AT}, seq) >= (${edge}, ${query.seq})
        order by seen_on desc limit ${MOST_IN_PART}
      ) as c`.execute(db);
    const current = new Set(rows.map(({ stamp }) => stamp));
    const customers = rows.filter(({ isNew }) => isNew).map(toSaved);
    return {
      gone: held.filter((stamp) => !current.has(stamp)),
      added: writePart({ customers, leftOut: [] }),
    };
  });
}
