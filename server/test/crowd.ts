import { sql } from 'kysely';
import type { Db } from '../src/database/db';

/**
 * Writes customers `from` to `to` straight into the tables, each with a name, phone and car.
 * Customer n was created n steps after `since`, and every third came back a year later.
 */
export async function addCrowd(
  db: Db,
  shopId: string,
  from: number,
  to: number,
  { since = new Date('2020-01-01Z'), stepSeconds = 60 } = {},
): Promise<void> {
  await sql`
    with made as (
      insert into customers (id, shop_id, name, phone, plate_keys, created_at, last_visit_at)
      select gen_random_uuid(), ${shopId},
        substr('王李张刘陈杨黄赵吴周', 1 + n % 10, 1) || chr(20000 + n % 997) || chr(21000 + n % 499),
        (13000000000 + n::bigint * 48271 * 1103 % 6000000000)::text,
        '粤B' || upper(to_hex(65536 + n * 7919 % 983039)),
        created_at, case when n % 3 = 0 then least(created_at + interval '1 year', ${new Date()}) end
      from generate_series(${from}::integer, ${to}) as n,
        lateral (select ${since}::timestamptz + n * make_interval(secs => ${stepSeconds}) as created_at) as made
      returning id, plate_keys
    )
    insert into vehicles (id, shop_id, customer_id, plate, plate_key, region)
    select gen_random_uuid(), ${shopId}, id, plate_keys, plate_keys, 'mainland' from made`.execute(
    db,
  );
}
