import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { expect, inspect, openAs, test } from './support';
import { busyShop, longNames } from './support/busy-shop';
import { fill } from './support/controls';
import { line } from './support/counter';
import { newAccount, newShop } from './support/shop';

// The app's package is CommonJS.
const [accounts, analytics, catalogue, common, members, printing, staff, texts] = [
  'accounts',
  'analytics',
  'catalogue',
  'common',
  'members',
  'printing',
  'staff',
  'texts',
].map((subject) => createRequire(import.meta.url)(`../phone/locales/${subject}.ts`));

for (const [language, locale] of [
  ['en', 'en-GB'],
  ['zh', 'zh-CN'],
] as const) {
  test.describe(`every screen fits a small phone and passes axe (${language})`, () => {
    test.use({ locale });
    test.slow();

    function touring(page: Page) {
      async function look(name: string) {
        await expect(page.getByRole('main').first()).toBeAttached();
        await expect(page.getByLabel(common[language].loading)).toHaveCount(0);
        await inspect(page, `${language}-${name}`);
      }
      async function press(role: 'button' | 'radio', name: string | RegExp, lookAt?: string) {
        await page.getByRole(role, { name }).first().click();
        if (lookAt) await look(lookAt);
      }
      async function visit(route: string, name = route.slice(1).split('?')[0]!) {
        await page.goto(route);
        await page.getByRole('heading').first().waitFor();
        await look(name);
      }
      return { look, press, visit };
    }

    test('a new owner', async ({ page, server }) => {
      const { press, visit } = touring(page);
      const words = accounts[language];
      await visit('/sign-in');
      await press('button', words.forgot, 'reset');
      await page.reload();
      await press('radio', words.newAccount);
      await press('button', words.signUp, 'sign-up');

      const owner = await newAccount(server.url, 'Owner');
      await openAs(page, owner.token);
      await visit('/welcome');
      await press('radio', words.welcome.asStaff, 'join');
      await owner.call('POST', '/shops', { name: 'Sample Car Wash', city: 'Shenzhen' });
      await visit('/', 'new-home');
      for (const route of ['analytics', 'products', 'staff', 'inbox', 'printers', 'statement']) {
        await visit(`/${route}`, `new-${route}`);
      }
      await visit('/account');
      await press('button', words.changePassword, 'password');
    });

    test('the counter on a busy day', async ({ page, shop }) => {
      const { press, visit } = touring(page);
      const { washer, customerId, vehicleId, cardId, transactionId, names } = await busyShop(
        shop,
        language,
      );
      const car = `customerId=${customerId}&vehicleId=${vehicleId}`;
      await openAs(page, washer.token);
      await visit('/', 'washer-home');
      await visit('/shop', 'washer-shop');
      await visit(`/wash?${car}`);
      await visit(`/done?id=${transactionId}`);
      await visit('/statement', 'washer-statement');

      await openAs(page, shop.token);
      await visit(`/issue?${car}`);
      await press('radio', names.product, 'issue-chosen');
      await visit(`/top-up?${car}&cardId=${cardId}`);
      await visit(`/refund?cardId=${cardId}`);
      await visit('/day-summary');
      await visit(`/statement?customerId=${customerId}`);
      await press('button', names.service, 'entry');
      await expect(page.getByRole('button', { name: printing[language].reprint })).toBeInViewport();
      await press('button', new RegExp(`^${members[language].statement.reverse}$`), 'reverse');
    });

    test('members and their texts on a busy day', async ({ page, shop }) => {
      const { look, press, visit } = touring(page);
      const { names, customerId } = await busyShop(shop, language);
      const words = members[language];
      const group = await shop.call('POST', '/groups', { name: names.pass.slice(0, 20) });
      await shop.call('PATCH', `/customers/${customerId}`, { groupIds: [group.id] });
      await shop.call('POST', '/vehicles', { plate: '粤Z1234港', customerId });
      await shop.call('POST', '/vehicles', { plate: 'ABC-9876', name: 'Taxi driver' });
      await openAs(page, shop.token, '/customers');
      await expect(page.getByRole('button', { name: names.member })).toContainText(
        words.cardCount_other.replace('{{count}}', '2'),
      );
      await look('customers');
      await press('button', names.member, 'member');
      await expect(line(page, words.balance)).toContainText('¥376,000.00');
      await press('button', common[language].edit, 'member-edit');
      await press('button', group.name, 'member-groups');
      await page.reload();
      await press('button', new RegExp(`^${words.move}$`), 'move');
      for (const route of ['/groups', '/scan', '/messaging']) await visit(route);
      await press('button', texts[language].statement.title, 'messaging-statement');
      await page.goto('/nowhere');
      await look('not-found');
      await visit('/vehicles/new?plate=AA1111', 'new-vehicle');
      await fill(page, { [words.phone]: '13800138000' });
      await press('button', common[language].save);
      await expect(page.getByRole('radio', { name: names.member })).toBeChecked();
      await look('same-phone');
    });

    test("the owner's screens on a busy day", async ({ page, server }) => {
      const { press, visit } = touring(page);
      const shop = await newShop(server.url, longNames[language].shop);
      const { names } = await busyShop(shop, language);
      await openAs(page, shop.token);
      await visit('/', 'home');
      for (const route of ['/shop', '/activity', '/inbox', '/daily-report', '/services']) {
        await visit(route);
      }
      await press('button', names.service, 'service-form');
      await visit('/products');
      await press('button', catalogue[language].products.add);
      await press('radio', common[language].cardTypes.count);
      await press('button', common[language].save, 'product-form');
      await visit('/staff');
      await press('button', names.staff, 'staff-form');
      await page.reload();
      await press('button', 'new.weekend', 'invite');
      await page.reload();
      await press('button', staff[language].invite, 'invite-form');
      await visit('/printers');
      await press('button', printing[language].add, 'printer-form');
    });

    test('analytics on a busy day', async ({ page, shop }) => {
      const { press, visit } = touring(page);
      const { names } = await busyShop(shop, language);
      const { subjects, range } = analytics[language];
      await openAs(page, shop.token);
      await visit('/analytics');
      for (const subject of ['customers', 'cards', 'staff'] as const) {
        await press('radio', subjects[subject], `analytics-${subject}`);
      }
      await press('radio', subjects.income);
      await press('radio', new RegExp(`^${range.custom}$`), 'analytics-custom');
      await visit('/expenses');
      await press('button', names.service, 'expense-form');
    });
  });
}
