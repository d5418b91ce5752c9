import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { newCounter } from '../../test/counter';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

const PATH = '/official-account';

describe('binding', () => {
  it('keeps the secrets encrypted and never returns them', async () => {
    const shop = await newShop(server.url);
    const account = await bindAccount(wechat, shop);
    const shown = await shop.call('GET', PATH);
    expect(shown).toMatchObject({
      connected: true,
      appId: account.appId,
      templates: account.templates,
      callbackUrl: `${server.url}/api/public/shops/${shop.id}/wechat`,
    });
    expect((await shop.call('GET', '/me')).shop.oaConnected).toBe(true);
    const stored = await sql`select t::text from official_accounts t`.execute(server.db);
    const seen = JSON.stringify([shown, stored.rows, await shop.call('GET', '/activity')]);
    for (const secret of [account.secret, account.callbackToken, account.aesKey]) {
      expect(seen).not.toContain(secret);
    }
  });

  it.each([
    [{ secret: 'wrong' }, null, { code: 'oa_bad_credentials' }],
    [{ appId: 'wxunknown' }, null, { code: 'oa_bad_credentials' }],
    [{}, 40164, { code: 'oa_address_not_listed', serverAddress: '203.0.113.7' }],
    [{}, 89503, { code: 'oa_address_awaits_approval' }],
    [{}, -1, { code: 'oa_unreachable' }],
    [{}, 61004, { code: 'oa_refused', errcode: 61004 }],
    [{ aesKey: 'short' }, null, { fields: { aesKey: { code: 'too_short', limit: 43 } } }],
    [{ callbackToken: '' }, null, { fields: { callbackToken: { code: 'required' } } }],
  ])('explains %o with errcode %s, and binds nothing', async (change, errcode, refusal) => {
    const shop = await newShop(server.url);
    const account = wechat.newAccount();
    account.trouble = errcode;
    expect((await shop.send('PUT', PATH, { ...account.binding, ...change })).body).toMatchObject(
      refusal,
    );
    expect((await shop.call('GET', PATH)).connected).toBe(false);
  });

  it('reads values as they are pasted, and keeps the secrets that are left out', async () => {
    const shop = await newShop(server.url);
    const account = await bindAccount(wechat, shop);
    const edit = (fields: object) =>
      shop.send('PUT', PATH, {
        appId: ` ${account.appId}\n`,
        secret: '',
        templates: { reminder: { id: 'ａｂｃ', fields } },
        verifyFile: { name: 'MP_verify_Ab12.txt', text: 'Cd34\r\n' },
      });
    expect((await edit({ plate: '{{car_number1.DATA}}' })).body.templates).toEqual({
      reminder: { id: 'abc', fields: { plate: 'car_number1' } },
    });
    expect((await edit({ plate: 'thing1', item: 'thing1' })).body.fields).toMatchObject({
      'templates.reminder.fields.item': { code: 'used_twice' },
    });
    expect((await shop.send('POST', `${PATH}/owner-link-code`)).status).toBe(200);
    expect(await (await fetch(`${server.url}/MP_verify_Ab12.txt`)).text()).toBe('Cd34');
    expect((await fetch(`${server.url}/MP_verify_other.txt`)).status).toBe(404);
  });

  it('keeps links for the same account, and none for another or after unbinding', async () => {
    const shop = await newCounter(server.url);
    const { customerId } = (await shop.member()).vehicle;
    const first = await bindAccount(wechat, shop);
    await first.link(customerId);
    await first.scan('owner', (await shop.call('POST', `${PATH}/owner-link-code`)).url);
    const links = { linkedMembers: 1, ownerLinked: true };
    expect(await shop.call('PUT', PATH, first.binding)).toMatchObject(links);

    const second = await bindAccount(wechat, shop);
    expect(await shop.call('GET', PATH)).toMatchObject({ linkedMembers: 0, ownerLinked: false });
    expect((await first.follow('stranger')).status).toBe(403);

    await second.link(customerId);
    await shop.call('DELETE', PATH);
    expect(await shop.call('GET', PATH)).toMatchObject({ connected: false, linkedMembers: 0 });
  });
});

describe('the access token', () => {
  it('is fetched once, and refreshed once when it has gone stale', async () => {
    const shop = await newShop(server.url);
    const account = await bindAccount(wechat, shop);
    const code = () => shop.send('POST', `${PATH}/owner-link-code`);
    const tokensAsked = () => account.calls.splice(0).filter((path) => /token/.test(path)).length;
    tokensAsked();
    await Promise.all([code(), code(), code()]);
    expect(tokensAsked()).toBe(1);

    account.expireToken();
    const answers = await Promise.all([code(), code(), code()]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(tokensAsked()).toBe(1);

    account.trouble = 42001;
    expect((await code()).body).toMatchObject({ code: 'oa_refused', errcode: 42001 });
    expect(account.calls).toEqual(['/cgi-bin/qrcode/create', '/cgi-bin/stable_token']);
  });
});
