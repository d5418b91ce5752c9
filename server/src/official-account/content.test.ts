import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

const shop = await newShop(server.url);
const account = await bindAccount(wechat, shop);
const publish = async (menu: object[]) =>
  (await shop.send('PUT', '/official-account/menu', { menu })).body;
const buy = { kind: 'buy', name: '购买会员卡' };
const link = (name: string, url = 'https://example.com') => ({ kind: 'link', name, url });
const group = (buttons: object[]) => ({ kind: 'group', name: '更多', buttons });

describe('the menu', () => {
  it('is published to WeChat, kept when WeChat refuses, and can be emptied', async () => {
    const { menu } = await publish([buy, group([link('店'.repeat(20), ' example.com/a ')])]);
    expect(account.menu).toEqual([
      { type: 'view', name: buy.name, url: `${server.url}/api/public/shops/${shop.id}/buy` },
      {
        name: '更多',
        sub_button: [{ type: 'view', name: '店'.repeat(20), url: 'https://example.com/a' }],
      },
    ]);
    account.trouble = 48001;
    expect((await publish([buy])).code).toBe('oa_not_permitted');
    account.trouble = null;
    expect((await shop.call('GET', '/official-account')).menu).toEqual(menu);
    expect((await publish([])).menu).toEqual([]);
    expect(account.menu).toBeNull();
  });

  it.each([
    [[buy, buy, buy, buy], 'menu', 'too_many_items'],
    [[link('六个汉字太长')], 'menu.0.name', 'too_many_bytes'],
    [[group([link('店'.repeat(21))])], 'menu.0.buttons.0.name', 'too_many_bytes'],
    [[group(Array(6).fill(buy))], 'menu.0.buttons', 'too_many_items'],
    [[group([])], 'menu.0.buttons', 'too_few_items'],
    [[link('a', `example.com/${'a'.repeat(1010)}`)], 'menu.0.url', 'too_many_bytes'],
    [[link('a', 'javascript:alert(1)')], 'menu.0.url', 'bad_url'],
  ])('is refused before WeChat is asked, case %#', async (menu, field, code) => {
    account.calls.length = 0;
    expect((await publish(menu)).fields).toMatchObject({ [field]: { code } });
    expect(account.calls).toEqual([]);
  });
});

it('counts the welcome text in bytes', async () => {
  const save = (welcomeText: string) => shop.send('PATCH', '/official-account', { welcomeText });
  expect((await save('欢'.repeat(600))).status).toBe(200);
  expect((await save('😀'.repeat(451))).body.fields.welcomeText.code).toBe('too_many_bytes');
});
