import {
  fromSaved,
  readPart,
  SAVED_CUSTOMERS,
  stampsOf,
  updatePart,
} from '@carwash/core/saved-list';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { cash, newCounter } from '../../test/counter';
import { addCrowd } from '../../test/crowd';
import { startTestServer, type TestServer } from '../../test/server';
import type { TestShop } from '../../test/shop';
import { today } from '../clock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function phoneOf(shop: TestShop) {
  const parts: string[] = [];
  const saved = () => parts.flatMap((text) => readPart(text).customers);
  return {
    saved,
    members: () => saved().map((customer) => fromSaved(customer, today())),
    /** Gives the number of customers downloaded. */
    async refresh() {
      const { sums, edge } = await shop.call('GET', '/saved-list');
      let downloaded = 0;
      for (const [part, sum] of sums.entries()) {
        const before = readPart(parts[part]);
        if (stampsOf(before).reduce((a, b) => a + b, 0) === sum) continue;
        const held = stampsOf(before)
          .map((stamp) => stamp.toString(36))
          .join('.');
        const changes = await shop.call(
          'GET',
          `/saved-list/changes?${new URLSearchParams({ ...edge, part, held })}`,
        );
        downloaded += readPart(changes.added).customers.length;
        parts[part] = updatePart(before, changes);
        expect(stampsOf(readPart(parts[part])).reduce((a, b) => a + b, 0)).toBe(sum);
      }
      return downloaded;
    },
  };
}

it('follows every kind of change, sending only the customers that it touched', async () => {
  const shop = await newCounter(server.url);
  await (await newCounter(server.url)).member();
  const phone = phoneOf(shop);
  expect(await phone.refresh()).toBe(0);
  const [one, two] = [
    await shop.member(shop.products.bonus.id),
    await shop.member(shop.products.count.id),
  ];
  const { id: vehicleId, customerId } = one.vehicle;
  const group = await shop.call('POST', '/groups', { name: 'Taxis' });
  expect(await phone.refresh()).toBe(2);

  const changes: [touched: number, method: string, path: string, body?: object][] = [
    [0, 'GET', `/customers/${customerId}`],
    [1, 'POST', one.redeem, one.wash],
    [1, 'POST', '/cash-washes', { ...two.wash, payment: cash }],
    [1, 'POST', '/cards', { ...one.sale, productId: shop.products.count.id }],
    [1, 'PATCH', `/customers/${customerId}`, { name: '车队 "甲"', phone: '13800138000' }],
    [1, 'PATCH', `/customers/${customerId}`, { groupIds: [group.id] }],
    [1, 'DELETE', `/groups/${group.id}`],
    [1, 'PATCH', `/vehicles/${vehicleId}`, { inspectionDue: '2031-05-06', region: 'HK' }],
    [1, 'POST', '/vehicles', { plate: 'ABC-1234', customerId }],
    [2, 'PATCH', `/vehicles/${vehicleId}`, { customerId: two.vehicle.customerId }],
    [1, 'DELETE', `/vehicles/${vehicleId}`],
    [1, 'POST', `/cards/${two.card.id}/refund`, { reason: 'Moving away' }],
  ];
  for (const [touched, method, path, body] of changes) {
    await shop.call(method, path, body);
    expect(await phone.refresh(), `${method} ${path}`).toBe(touched);
    expect(phone.members()).toHaveLength(2);
    for (const member of phone.members()) {
      const live = await shop.call('GET', `/customers/${member.id}`);
      expect({
        ...live,
        lastVisitAt: live.lastVisitAt?.replace(/:[\d.]+Z/, ':00.000Z') ?? null,
        cards: live.cards.filter(({ status }: { status: string }) => status !== 'refunded'),
      }).toMatchObject(member);
    }
  }
});

it('holds exactly the most recently seen, and takes in one who comes back', async () => {
  const shop = await newCounter(server.url);
  await addCrowd(server.db, shop.id, 1, SAVED_CUSTOMERS + 2);
  const oldest = await server.db
    .selectFrom('customers')
    .select('id')
    .where('shopId', '=', shop.id)
    .orderBy('seq')
    .limit(4)
    .execute();
  const phone = phoneOf(shop);
  function heldOfOldest() {
    const ids = new Set(phone.members().map(({ id }) => id));
    expect(ids.size).toBe(SAVED_CUSTOMERS);
    return oldest.map(({ id }) => ids.has(id));
  }
  await phone.refresh();
  expect(heldOfOldest()).toEqual([false, false, true, true]);

  const [vehicle] = (await shop.call('GET', `/customers/${oldest[0]!.id}`)).vehicles;
  await shop.call('POST', '/cash-washes', {
    vehicleId: vehicle.id,
    serviceId: shop.service.id,
    payment: cash,
  });
  expect(await phone.refresh()).toBe(1);
  expect(heldOfOldest()).toEqual([true, false, true, false]);
});
