import { randomUUID } from 'node:crypto';
import { searchTerm, searchText } from '@carwash/core/search';
import { DAY_MS } from '@carwash/core/shop-time';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { newCounter } from '../../test/counter';
import { addCrowd } from '../../test/crowd';
import { startTestServer, type TestServer } from '../../test/server';
import { newShop, type TestShop } from '../../test/shop';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

async function list(shop: TestShop, query: Record<string, string>) {
  const found = [];
  let cursor;
  do {
    const search = new URLSearchParams({ ...query, ...(cursor && { cursor }) });
    const page = await shop.call('GET', `/customers?${search}`);
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}
const names = async (shop: TestShop, query: Record<string, string>) =>
  (await list(shop, query)).map(({ name }) => name);

describe('search', () => {
  const members = [
    { name: 'Ｆｌｅｅｔ 车队·甲', plate: '粤B12345', phone: '13800138000' },
    { name: "50% o'ff_\\", plate: 'ABC-9876', phone: '+852 5123 0012' },
    { name: '𠮷', plate: 'MA-77-66', phone: '0755-2666 0086' },
  ];
  const [fleet, odd, rare] = members.map(({ name }) => name);
  let shop: TestShop;
  beforeAll(async () => {
    shop = await newShop(server.url);
    for (const member of members) await shop.call('POST', '/vehicles', member);
    await (await newShop(server.url)).call('POST', '/vehicles', members[0]);
  });

  it.each([
    ...[
      '粤b·123',
      '粵B 12.345',
      'Ｂ１２',
      'fleet车队',
      '队甲',
      '8000',
      '138 0013',
      '+86 138',
      '＋８６ １３８-００１３',
      '(+86) 13800138000',
      '0086 138 0013',
      '8613800138000',
    ].map((q) => [q, [fleet]]),
    ...[
      'abc98',
      'c-9876',
      '%',
      '_',
      "'",
      '\\',
      "o'ff_\\",
      '0012',
      '+852 5123',
      '00852 5123 0012',
    ].map((q) => [q, [odd]]),
    ...['𠮷', 'ma7766', '0086', '+86 755 2666'].map((q) => [q, [rare]]),
    ...['甲138', '8000粤', ':*', '&|!', '12346'].map((q) => [q, []]),
  ])('for %s', async (q, expected) => {
    expect(await names(shop, { q: q as string })).toEqual(expected);
  });

  it('finds whom the phone would, among the newest customers and the oldest', async () => {
    const large = await newShop(server.url);
    for (const member of members) await large.call('POST', '/vehicles', member);
    await addCrowd(server.db, large.id, 1, 3500);
    const everyone = await list(large, { limit: '500' });
    const texts = everyone.map(({ name, phone, plates }) => searchText(name, phone, plates));
    const field = fc.constantFrom(
      ...everyone.slice(-40).flatMap(({ name, phone, plates }) => [name, phone, ...plates]),
    );
    const typed = fc
      .tuple(field, fc.nat(5), fc.integer({ min: 2, max: 11 }))
      .map(([text, from, length]) => [...text].slice(from, from + length).join(''))
      .filter((q) => texts.filter((text) => text.includes(searchTerm(q))).length < 600);
    await fc.assert(
      fc.asyncProperty(typed, async (q) => {
        const expected = everyone.filter((_, at) => texts[at]!.includes(searchTerm(q)));
        expect(await list(large, { q })).toEqual(expected);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  it('follows a new name and phone, and a car that is changed, moved and removed', async () => {
    const own = await newShop(server.url);
    const car = await own.call('POST', '/vehicles', { plate: 'AA1111', name: 'Old' });
    const buyer = await own.call('POST', '/vehicles', { plate: 'BB2222', name: 'Buyer' });
    await own.call('PATCH', `/customers/${car.customerId}`, {
      name: 'Seller',
      phone: '13900139000',
    });
    await own.call('PATCH', `/vehicles/${car.id}`, { plate: 'CC3333' });
    const search = (...typed: string[]) => Promise.all(typed.map((q) => names(own, { q })));
    expect(await search('old', 'aa1', 'sell', '9000', 'cc3')).toEqual([
      [],
      [],
      ['Seller'],
      ['Seller'],
      ['Seller'],
    ]);
    await own.call('PATCH', `/vehicles/${car.id}`, { customerId: buyer.customerId });
    expect(await search('cc3', 'bb2')).toEqual([['Buyer'], ['Buyer']]);
    await own.call('DELETE', `/vehicles/${car.id}`);
    expect(await search('cc3', 'bb2')).toEqual([[], ['Buyer']]);
  });
});

it('counts an absence from the last visit, or from creation, to the moment', async () => {
  const shop = await newCounter(server.url);
  const start = Date.now();
  vi.useFakeTimers({ toFake: ['Date'], now: start });
  const [never, came] = [await shop.member(), await shop.member()];
  vi.setSystemTime(start + DAY_MS);
  await shop.call('POST', came.redeem, came.wash);
  async function absentAt(time: number) {
    vi.setSystemTime(time);
    return (await list(shop, { notSeenDays: '30' })).map(({ id }) => id);
  }
  expect(await absentAt(start + 20 * DAY_MS)).toEqual([]);
  expect(await absentAt(start + 30 * DAY_MS)).toEqual([]);
  expect(await absentAt(start + 30 * DAY_MS + 1)).toEqual([never.vehicle.customerId]);
  expect(await absentAt(start + 31 * DAY_MS + 1)).toHaveLength(2);
});

describe('groups', () => {
  it('filter the list, and leave their customers when deleted', async () => {
    const shop = await newShop(server.url);
    const taxis = await shop.call('POST', '/groups', { name: ' Taxis ' });
    const fleets = await shop.call('POST', '/groups', { name: 'Fleet' });
    const { customerId } = await shop.call('POST', '/vehicles', { plate: 'AA1', name: 'In' });
    await shop.call('POST', '/vehicles', { plate: 'AA2', name: 'Out' });
    const member = `/customers/${customerId}`;
    const edited = await shop.call('PATCH', member, { groupIds: [taxis.id, fleets.id, taxis.id] });
    expect(edited.groupIds).toEqual([taxis.id, fleets.id]);
    expect(await names(shop, { groupId: taxis.id })).toEqual(['In']);
    expect(await names(shop, { groupId: taxis.id, q: 'aa' })).toEqual(['In']);
    expect(await names(shop, { groupId: taxis.id, q: 'out' })).toEqual([]);

    const taken = await shop.send('PATCH', `/groups/${fleets.id}`, { name: 'Taxis' });
    expect(taken.body.code).toBe('name_taken');
    await shop.call('PATCH', `/groups/${fleets.id}`, { name: 'Fleets' });
    await shop.call('DELETE', `/groups/${taxis.id}`);
    expect((await shop.call('GET', '/groups')).items).toEqual([{ ...fleets, name: 'Fleets' }]);
    expect((await shop.call('GET', member)).groupIds).toEqual([fleets.id]);
    for (const id of [taxis.id, randomUUID()]) {
      expect((await shop.send('PATCH', member, { groupIds: [id] })).status).toBe(404);
    }
    expect((await shop.call('PATCH', member, { groupIds: [] })).groupIds).toEqual([]);
  });

  it('never stay on a customer who joins while they are deleted', async () => {
    const shop = await newShop(server.url);
    const { customerId } = await shop.call('POST', '/vehicles', { plate: 'AA1' });
    for (let round = 0; round < 20; round++) {
      const { id } = await shop.call('POST', '/groups', { name: 'Taxis' });
      const [joined] = await Promise.all([
        shop.send('PATCH', `/customers/${customerId}`, { groupIds: [id] }),
        shop.call('DELETE', `/groups/${id}`),
      ]);
      expect([200, 404]).toContain(joined.status);
      expect((await shop.call('GET', `/customers/${customerId}`)).groupIds).toEqual([]);
    }
  });
});
