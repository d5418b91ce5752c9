import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newCounter } from '../../test/counter';
import { createEmbeddedDatabase } from '../../test/database';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { batched } from './batched';

// Embedded, because only there does the test share the server's one session.
let database;
let server;
beforeAll(async () => {
  database = await createEmbeddedDatabase();
  server = await startServer(readSettings(database.env));
});
afterAll(() => server.close().finally(database.drop));

it('takes requests that start together through every step together', async () => {
  const { db } = server.context;
  const batches = [];
  const step = (name) =>
    batched(db, async (inputs) => {
      batches.push(`${name} ${inputs.join('')}`);
      await sql`select`.execute(db);
      if (batches.length === 1) late = request(3);
      return inputs.map((input) => (input === 2 && name === 'write' ? new Error('no') : input));
    });
  const [read, write] = [step('read'), step('write')];
  const request = (input) => read(input).then(write);
  let late;

  const early = await Promise.allSettled([request(1), request(2)]);
  expect(early.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await late).toBe(3);
  expect(batches).toEqual(['read 12', 'write 12', 'read 3', 'write 3']);
});

it("keeps a charge's cached plans as the tables grow", async () => {
  const { db } = server.context;
  const shop = await newCounter(server.url);
  const { redeem, wash } = await shop.member((await shop.product({ priceFen: 1_000_000 })).id);
  const charge = async (times) => {
    for (let done = 0; done < times; done++) {
      await shop.call('POST', redeem, { ...wash, allowRepeat: true });
    }
  };
  await charge(10);
  await sql`
    insert into transactions overriding user value
    select (jsonb_populate_record(t, jsonb_build_object('id', gen_random_uuid(),
      'request_key', gen_random_uuid(), 'vehicle_id', gen_random_uuid()))).*
    from transactions t, generate_series(1, 1000)`.execute(db);
  await sql`analyze`.execute(db);
  await charge(30);

  const { rows } = await sql`
    select name, custom_plans from pg_prepared_statements
    where name in ('sessions', 'money-facts', 'money-post')`.execute(db);
  expect(rows).toHaveLength(3);
  // PostgreSQL always plans a statement's first five calls.
  for (const { customPlans } of rows) expect(customPlans).toBeLessThan(10);
});
