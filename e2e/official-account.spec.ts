import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addDays, shopDay } from '../core/src/shop-time';
import { startStandInWeChat, type StandInWeChat } from '../server/src/demo/wechat';
import type { StandInAccount } from '../server/src/demo/wechat/account';
import { runCommand } from '../server/test/process';
import { bindAccount } from '../server/test/wechat';
import { expect, inChinese, inspect, openAs, test as base } from './support';
import type { TestShop } from './support/shop';

const test = base.extend<object, { wechat: StandInWeChat }>({
  wechat: [
    async ({ server }, provide) => {
      const wechat = await startStandInWeChat();
      await server.restart(wechat.env);
      await provide(wechat);
      await wechat.close();
    },
    { scope: 'worker' },
  ],
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function save(page: Page, label = 'Save') {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function scanShownCode(page: Page, account: StandInAccount, name: string) {
  await expect(page.getByRole('img', { name: /QR code|二维码/ })).toBeVisible();
  await inspect(page, name);
  await account.scan('follower', [...account.scenes.keys()].at(-1)!);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function newMember({ call }: TestShop, inspectionDue?: string) {
  const service = await call('POST', '/services', { name: '标准洗', priceFen: 3000 });
  const terms = { type: 'stored', name: '储值卡', priceFen: 30_000 };
  const product = await call('POST', '/card-products', terms);
  const { id, customerId } = await call('POST', '/vehicles', { plate: '粤B12345', inspectionDue });
  const sale = { customerId, productId: product.id, payment: { method: 'cash' } };
  const { card } = await call('POST', '/cards', sale);
  const wash = { vehicleId: id, serviceId: service.id, allowRepeat: true };
  return { customerId, redeem: () => call('POST', `/cards/${card.id}/redeem`, wash) };
}

test('acceptance 11: an inspection 30 days out gives one notice, logged as sent', async ({
  page,
  server,
  wechat,
  shop,
}) => {
  const account = await bindAccount(wechat, shop);
  const due = addDays(shopDay(new Date()), 30);
  await account.link((await newMember(shop, due)).customerId);

  const daily = () => runCommand({ ...server.env, ...wechat.env }, 'daily');
  expect((await daily()).code).toBe(0);
  expect(account.notices).toMatchObject([
    { values: { car_number1: '粤B12345', thing2: '车辆年检', time3: due } },
  ]);
  expect((await daily()).stdout).toBe('Reminders: 0 sent, 0 failed.\n');
  expect(account.notices).toHaveLength(1);

  await openAs(page, shop.token, '/messaging');
  await expect(page.getByRole('article')).toHaveText([/粤B12345 · Due reminder.*WeChat.*Sent/]);
});

test('the owner binds an account, past two refusals, and sets a template', async ({
  page,
  wechat,
  shop,
}) => {
  const account = wechat.newAccount();
  await openAs(page, shop.token, '/shop');
  await button(page, /Official Account/).click();
  await expect(page.getByText('No official account yet')).toBeVisible();
  await inspect(page, 'unbound');
  await button(page, 'Bind an account').click();
  await fill(page, 'AppID', account.appId);
  await fill(page, 'AppSecret', 'wrong');
  await fill(page, 'Token', account.callbackToken);
  await fill(page, 'EncodingAESKey', account.aesKey);
  await button(page, 'Check and save').click();
  await expect(page.getByText('WeChat does not accept this AppID and secret')).toBeVisible();

  await fill(page, 'AppSecret', account.secret);
  account.trouble = 40164;
  await button(page, 'Check and save').click();
  await expect(page.getByText('Add 203.0.113.7 to the IP allow-list')).toBeVisible();
  await inspect(page, 'credentials');
  account.trouble = null;
  await save(page, 'Check and save');
  await expect(page.getByText(`/api/public/shops/${shop.id}/wechat`)).toBeVisible();
  await expect(page.getByText('WeChat cannot call this address')).toBeVisible();

  await button(page, /^Due reminder/).click();
  await fill(page, 'Template ID', 'template-1');
  await fill(page, 'Plate', '{{car_number1.DATA}}');
  await fill(page, 'Due date', '日期');
  await button(page, 'Save').click();
  await expect(page.getByText('Only letters and digits')).toBeVisible();
  await inspect(page, 'template');
  await fill(page, 'Due date', 'time3');
  await save(page);
  await button(page, /Domain file/).click();
  await fill(page, 'File name', 'MP_verify_Ab12.txt');
  await fill(page, 'File contents', 'Ab12');
  await inspect(page, 'domain-file');
  await save(page);
  await inspect(page, 'connection');
  expect((await shop.call('GET', '/official-account')).templates).toEqual({
    reminder: { id: 'template-1', fields: { plate: 'car_number1', dueDate: 'time3' } },
  });
  expect(await (await page.request.get('/MP_verify_Ab12.txt')).text()).toBe('Ab12');

  await button(page, 'Unbind the account').click();
  await inspect(page, 'unbind');
  await save(page, 'Unbind');
  await expect(page.getByText('No official account yet').last()).toBeVisible();
});

test('a manager sets the pages and the lead days, and sees no credentials', async ({
  page,
  wechat,
  shop,
}) => {
  const account = await bindAccount(wechat, shop);
  await openAs(page, (await shop.hire(['settings'])).token, '/official-account');
  await button(page, /Welcome text/).click();
  await fill(page, 'Text', '欢迎光临');
  await inspect(page, 'welcome');
  await save(page);
  expect((await account.follow('follower')).reply).toBe('欢迎光临');
  await expect(button(page, /Connection/)).toBeHidden();

  await button(page, /Due reminders/).click();
  await fill(page, 'Days ahead', '45');
  await inspect(page, 'lead-days');
  await save(page);
  await expect(page.getByText('45 and 7 days before')).toBeVisible();

  await button(page, /Banner/).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a picture').click();
  const picture = sharp({ create: { width: 1600, height: 800, channels: 3, background: 'teal' } });
  const buffer = await picture.png().toBuffer();
  await (await choosing).setFiles({ name: 'banner.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Banner' })).toHaveJSProperty('naturalWidth', 1080);
  await inspect(page, 'banner');
  await button(page, 'Close').click();

  await button(page, /^Menu/).click();
  await button(page, 'Add “Buy card”').click();
  await button(page, 'Add a button').click();
  await page.getByRole('radio', { name: 'Sub-menu' }).click();
  await fill(page, 'Name', '六个汉字太长');
  await button(page, 'Done').click();
  await expect(page.getByText('at most 16 bytes')).toBeVisible();
  await inspect(page, 'menu-button');
  await fill(page, 'Name', '更多');
  await save(page, 'Done');
  await expect(button(page, /^Publish/)).toBeDisabled();
  await button(page, 'Add to 更多').click();
  await fill(page, 'Name', '门店位置');
  await fill(page, 'Web address', 'example.com/map');
  await save(page, 'Done');
  await inspect(page, 'menu');
  await button(page, /^Publish/).click();
  await expect(page.getByText('The menu is published')).toBeVisible();
  expect(account.menu).toMatchObject([
    { name: 'Buy card', url: expect.stringMatching(/\/buy$/) },
    { name: '更多', sub_button: [{ name: '门店位置', url: 'https://example.com/map' }] },
  ]);
});

test('a member links by QR code, and the log shows what became of their notices', async ({
  page,
  wechat,
  shop,
}) => {
  const account = await bindAccount(wechat, shop);
  const { customerId, redeem } = await newMember(shop);
  await openAs(page, shop.token, `/customers/${customerId}`);
  await button(page, /WeChat notices/).click();
  await scanShownCode(page, account, 'member-code');
  await expect(button(page, /WeChat notices/)).toContainText('Linked');
  await inspect(page, 'member-linked');

  await redeem();
  await expect.poll(() => account.notices).toHaveLength(1);
  account.trouble = 47003;
  await redeem();
  await page.goto('/messaging');
  await expect(page.getByRole('article', { name: /Usage notice/ })).toHaveText([
    /Failed.*do not match/,
    /Sent.*剩余270.00元/,
  ]);
  await page.getByRole('article').nth(2).scrollIntoViewIfNeeded();
  await inspect(page, 'log');

  await page.goto('/official-account');
  await expect(page.getByRole('group', { name: 'Linked members' })).toContainText('1');
  await inspect(page, 'overview');
  await page.goto(`/customers/${customerId}`);
  await button(page, /WeChat notices/).click();
  await inspect(page, 'unlink');
  await save(page, 'Remove link');
  await expect(button(page, /WeChat notices/)).toContainText('Show a QR code');
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  async function inspectSheets(page: Page, rows: Record<string, RegExp>) {
    for (const [name, row] of Object.entries(rows)) {
      await button(page, row).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await inspect(page, `${name}-zh`);
      await save(page, '关闭');
    }
  }

  test('the owner links their own WeChat', async ({ page, wechat, shop }) => {
    const account = await bindAccount(wechat, shop);
    await shop.call('PUT', '/official-account', { appId: account.appId, templates: {} });
    await openAs(page, shop.token, '/official-account');
    await expect(page.getByText('设置模板后才会发送')).toBeVisible();
    await inspect(page, 'overview-zh');
    await inspectSheets(page, { welcome: /^欢迎语/, banner: /^横幅/, 'lead-days': /^到期提醒/ });
    await button(page, /我的微信/).click();
    await scanShownCode(page, account, 'owner-code-zh');
    await expect(button(page, /我的微信/)).toContainText('已绑定');
    await button(page, /接入设置/).click();
    await expect(page.getByText('消息模板')).toBeVisible();
    await inspect(page, 'connection-zh');
    await inspectSheets(page, {
      credentials: /^开发者信息/,
      'domain-file': /^域名/,
      template: /^消费通知/,
      unbind: /^解绑/,
    });
  });

  test('the ready button for buying a card is published', async ({ page, wechat, shop }) => {
    const account = await bindAccount(wechat, shop);
    await openAs(page, shop.token, '/official-account/menu');
    await button(page, '添加“自助购卡”').click();
    await inspect(page, 'menu-zh');
    await button(page, /^自助购卡/).click();
    await inspect(page, 'menu-button-zh');
    await save(page, '完成');
    await button(page, '发布').click();
    await expect.poll(() => account.menu).toMatchObject([{ type: 'view', name: '自助购卡' }]);
  });
});
