import { expect, expectAccessible, openAs, screenshot, test } from './support';
import { line, stockCounter } from './support/counter';

const DAY_MS = 86_400_000;
const aDayLater = `--import=data:text/javascript,Date.now=(now=>()=>now()+${DAY_MS})(Date.now)`;

test.afterEach(({ server }) => server.restart());

test("the next day's report is raised, waits in the inbox and opens its day", async ({
  page,
  shop,
  server,
}) => {
  const counter = await stockCounter(shop);
  await counter.redeem(await counter.sellStored(50_000));
  await shop.call('PATCH', '/daily-report', { time: '00:00' });
  await server.restart({ NODE_OPTIONS: aDayLater });
  const kinds = async () => (await shop.call('GET', '/inbox')).items.map(({ kind }) => kind);
  await expect.poll(kinds).toEqual(['daily_report']);

  await page.clock.install({ time: Date.now() + DAY_MS });
  await openAs(page, shop.token);
  const report = /Report for \d+ \w+ \d{4}: revenue ¥500\.00, washes 1, new members 1/;
  await expect(page.getByText(report)).toBeVisible();
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(page.getByRole('button', { name: report })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'inbox-report');
  await page.getByRole('button', { name: report }).click();
  await expect(line(page, 'Net cash for the drawer')).toContainText('¥500.00');
});
