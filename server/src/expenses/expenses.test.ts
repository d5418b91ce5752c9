import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';

const server = await startTestServer();
afterAll(() => server.close());

test('expenses are listed by date range, and their changes are logged', async () => {
  const shop = await newShop(server.url);
  const add = (date: string) =>
    shop.call('POST', '/expenses', { category: 'Rent', amountFen: 500, date, note: 'Bay' });
  const march = async () =>
    (await shop.call('GET', '/expenses?from=2026-03-01&to=2026-03-31')).items;
  const [, first, last] = [
    await add('2026-02-28'),
    await add('2026-03-01'),
    await add('2026-03-31'),
    await add('2026-04-01'),
  ];
  expect(await march()).toEqual([last, first]);

  await shop.call('PATCH', `/expenses/${first.id}`, { amountFen: 700 });
  await shop.call('DELETE', `/expenses/${last.id}`);
  expect(await march()).toEqual([{ ...first, amountFen: 700 }]);
  expect((await shop.call('GET', '/activity')).items).toMatchObject([
    { action: 'expense_removed', before: { amountFen: 500 } },
    { action: 'expense_edited', before: { amountFen: 500 }, after: { amountFen: 700 } },
  ]);
});
