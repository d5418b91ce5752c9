import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import {
  EVERY_PERMISSION,
  matrix,
  MEMBER_PHONE,
  stockInFull,
  type Ids,
  type Request,
  type Rule,
} from '../../test/access-matrix';
import { startTestServer } from '../../test/server';
import { newAccount, newShop, sender } from '../../test/shop';
import { openSession } from '../accounts/sessions';

const server = await startTestServer();
afterAll(() => server.close());
const { db, url } = server;

const [shop, rival, shopless] = await Promise.all([
  newShop(url),
  newShop(url),
  newAccount(url, 'Newcomer'),
]);
const [colleague, rivalColleague, disabled, none, ...holders] = await Promise.all([
  shop.hire([]),
  rival.hire([]),
  shop.hire(EVERY_PERMISSION),
  shop.hire([]),
  ...EVERY_PERMISSION.map((permission) => shop.hire([permission])),
]);
await shop.call('PATCH', `/staff/${disabled.staffId}`, { active: false });
const people = {
  owner: shop,
  disabled,
  shopless,
  none,
  ...Object.fromEntries(EVERY_PERMISSION.map((permission, at) => [permission, holders[at]])),
};
const callers = ['nobody', ...Object.keys(people)];
let ours = await stockInFull(db, shop, colleague.staffId);
const theirs = await stockInFull(db, rival, rivalColleague.staffId);

/** On a new sign-in each time, since one of the calls ends it. */
async function signedIn(account?: { email: string }) {
  if (!account) return sender(url);
  const user = db.selectFrom('users').select('id').where('email', '=', account.email);
  return sender(url, (await openSession(db, (await user.executeTakeFirstOrThrow()).id)).token);
}

async function call(account, { method, path }, { id, query, body }: Request) {
  const address = `${path.replace(':id', id ?? 'none')}?${new URLSearchParams(query)}`;
  return (await signedIn(account))(method, address, body);
}

const { rows: tables } = await sql<{ name: string }>`
  select tablename as name from pg_tables
  where schemaname = current_schema() and tablename not in ('sessions', 'attempts')`.execute(db);
const digests = tables.map(
  ({ name }) =>
    sql`select ${sql.lit(name)} as name, md5(string_agg(t::text, '' order by t::text)) from ${sql.table(name)} t`,
);
const everything = async () =>
  (await sql`${sql.join(digests, sql` union all `)} order by name`.execute(db)).rows;

/** Undoes what an allowed write may have used up. */
async function restock() {
  await db
    .updateTable('staff')
    .set({ active: true, leftAt: null })
    .where('id', '<>', disabled.staffId)
    .where('active', '=', false)
    .execute();
  ours = await stockInFull(db, shop, colleague.staffId);
}

async function afterTheTrial<T>(work: () => Promise<T>): Promise<T> {
  const end = (inMs: number) =>
    db
      .updateTable('shops')
      .set({ trialEndsAt: new Date(Date.now() + inMs) })
      .where('id', '=', shop.id)
      .execute();
  await end(-1);
  return work().finally(() => end(3_600_000));
}

function refusalFor({ who }: Rule, caller: string) {
  if (who === 'anyone') return undefined;
  if (caller === 'nobody') return { status: 401, body: { code: 'signed_out' } };
  if (who === 'account' || caller === 'owner' || who.includes(caller)) return undefined;
  return { status: 403, body: { code: 'no_permission', message: 'No permission' } };
}

describe.each(server.routes.map((route) => [`${route.method} ${route.path}`, route] as const))(
  '%s',
  (name, route) => {
    test('is in the matrix', () => expect(Object.keys(matrix)).toContain(name));

    for (const rule of [matrix[name] ?? []].flat()) {
      const request = (ids = ours.ids) => rule.request?.(ids, ours.plate) ?? {};
      const writes = route.method !== 'GET';
      const expectServed = ({ status, body }, caller: string) => {
        const answers = name === 'POST /shops/leave' && caller === 'owner' ? 409 : rule.answers;
        expect(answers ? [answers] : [200, 204], `${caller}: ${JSON.stringify(body)}`).toContain(
          status,
        );
      };

      test('serves whom the matrix names, and refuses the rest without a change', async () => {
        const before = await everything();
        for (const caller of callers) {
          const refusal = refusalFor(rule, caller);
          if (refusal)
            expect(await call(people[caller], route, request()), caller).toMatchObject(refusal);
        }
        expect(await everything()).toEqual(before);

        for (const caller of callers.filter((one) => !refusalFor(rule, one))) {
          const answer = await call(people[caller], route, request());
          if (writes && answer.status < 300) await restock();
          expectServed(answer, caller);
          if (caller === 'owner' || caller === 'customers') continue;
          expect(JSON.stringify(answer.body), caller).not.toContain(MEMBER_PHONE);
        }
      });

      const frozen = writes && Array.isArray(rule.who) && !rule.afterTrial;
      test(`${frozen ? 'is refused' : 'still works'} after the trial`, async () => {
        const [before, answer, after] = await afterTheTrial(async () => [
          await everything(),
          await call(shop, route, request()),
          await everything(),
        ]);
        if (frozen) {
          expect(answer).toMatchObject({ status: 402, body: { code: 'read_only' } });
          expect(after).toEqual(before);
        } else {
          if (writes) await restock();
          expectServed(answer, 'owner');
        }
      });

      test("shows another shop's owner nothing, and treats each of our ids as unknown", async () => {
        const before = await everything();
        const sent = JSON.stringify(request());
        const named = (Object.keys(ours.ids) as (keyof Ids)[]).filter((id) =>
          sent.includes(ours.ids[id]),
        );
        for (const id of named) {
          const foreign = await call(rival, route, request({ ...theirs.ids, [id]: ours.ids[id] }));
          const unknown = await call(rival, route, request({ ...theirs.ids, [id]: randomUUID() }));
          expect(foreign.status, id).toBe(404);
          expect(foreign, id).toEqual(unknown);
        }
        if (!writes) {
          const shown = JSON.stringify((await call(rival, route, request(theirs.ids))).body);
          for (const id of [shop.id, ...Object.values(ours.ids)]) expect(shown).not.toContain(id);
        }
        expect(await everything()).toEqual(before);
      });
    }
  },
);
