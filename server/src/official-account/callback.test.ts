import { afterAll, describe, expect, it, vi } from 'vitest';
import { newLinkingShop } from '../../test/notices';
import { startTestServer } from '../../test/server';
import { startStandInWeChat } from '../demo/wechat';
import { decrypt, encrypt, sign, wrap, writeXml } from './envelope';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => (vi.useRealTimers(), server.close().finally(wechat.close)));

async function shopWithCode() {
  const shop = await newLinkingShop(wechat, server.url);
  const { customerId } = (await shop.member()).vehicle;
  const newCode = async () => (await shop.call('POST', `/customers/${customerId}/link-code`)).url;
  const linkedTo = async () => {
    const customer = server.db.selectFrom('customers').where('id', '=', customerId);
    return (await customer.select('oaOpenId').executeTakeFirstOrThrow()).oaOpenId;
  };
  return { ...shop, customerId, code: await newCode(), newCode, linkedTo };
}

it("reproduces WeChat's published vectors", () => {
  expect(sign('AAAAA', '1714037059', '486452656')).toBe('899cf89e464efb63f54ddac96b0a0a235f53aa78');
  const keys = {
    appId: 'wxb11529c136998cb6',
    aesKey: 'abcdefghijklmnopqrstuvwxyz0123456789ABCDEFG',
    callbackToken: 'pamtest',
  };
  const encrypted =
    'jn1L23DB+6ELqJ+6bruv21Y6MD7KeIfP82D6gU39rmkgczbWwt5+3bnyg5K55bgVtVzd832WzZGMhkP72vVOfg==';
  expect(encrypt(keys, '我是中文abcd123', Buffer.from('aaaabbbbccccdddd'))).toBe(encrypted);
  expect(sign('pamtest', '1409304348', 'xxxxxx', encrypted)).toBe(
    '82c962d39941aa48552f90ef55aa323dc620cc10',
  );
  expect(decrypt(keys, encrypted)).toBe('我是中文abcd123');
  expect(decrypt({ ...keys, appId: 'wxother' }, encrypted)).toBeNull();
});

describe('the callback', () => {
  it('echoes a check only when it is signed', async () => {
    const { account } = await shopWithCode();
    const check = (token: string) =>
      fetch(
        `${account.callbackUrl}?timestamp=1&nonce=2&echostr=007&signature=${sign(token, '1', '2')}`,
      );
    expect(await (await check(account.callbackToken)).text()).toBe('007');
    expect((await check('another')).status).toBe(403);
  });

  it('believes no event that is plain, wrongly signed, for another account or malformed', async () => {
    const { account, code, linkedTo } = await shopWithCode();
    const event = { FromUserName: 'a', Event: 'SCAN', EventKey: account.scenes.get(code)! };
    async function post(body: string, encrypted = '', token = account.callbackToken) {
      const signatures = `signature=${sign(token, '1', '2')}&msg_signature=${sign(token, '1', '2', encrypted)}`;
      const sent = { method: 'POST', body, headers: { 'content-type': 'text/xml' } };
      return (await fetch(`${account.callbackUrl}?timestamp=1&nonce=2&${signatures}`, sent)).status;
    }
    const postSealed = (keys: object, token?: string) => {
      const { Encrypt } = wrap({ ...account, ...keys }, event, 1);
      return post(writeXml({ Encrypt }), Encrypt, token);
    };
    expect([
      await post(writeXml(event)),
      await post('<xml><Encrypt'),
      await post(writeXml({ Encrypt: 'AAAA' }), 'AAAA'),
      await postSealed({}, 'another'),
      await postSealed({ appId: 'wxother' }),
      await postSealed({ aesKey: 'A'.repeat(43) }),
    ]).toEqual(Array(6).fill(403));
    expect(await linkedTo()).toBeNull();
    expect(await postSealed({})).toBe(200);
    expect(await linkedTo()).toBe('a');
  });

  it('welcomes a follower once, with the text as it was typed', async () => {
    const { account, call } = await shopWithCode();
    expect(await account.follow('early')).toEqual({ status: 200, reply: null });
    const welcomeText = '欢迎 ]]> <b>&amp;</b>\n😀';
    await call('PATCH', '/official-account', { welcomeText });
    const event = { FromUserName: 'a', Event: 'subscribe', CreateTime: 1 };
    const answers = await Promise.all([1, 2, 3].map(() => account.push(event)));
    expect(answers.flatMap(({ reply }) => reply ?? [])).toEqual([welcomeText]);
  });

  it('clears the link on unfollow, and ignores a late repeat of it', async () => {
    const { account, code, newCode, linkedTo } = await shopWithCode();
    await account.scan('a', code);
    await account.unfollow('someone else');
    expect(await linkedTo()).toBe('a');
    const unfollow = { FromUserName: 'a', Event: 'unsubscribe', CreateTime: 1 };
    await account.push(unfollow);
    expect(await linkedTo()).toBeNull();
    await account.scan('a', await newCode());
    await account.push(unfollow);
    expect(await linkedTo()).toBe('a');
  });
});

describe('a link code', () => {
  it('links the first to scan it, and nobody after', async () => {
    const { account, code, linkedTo, call, customerId } = await shopWithCode();
    const answers = await Promise.all(['a', 'b'].map((openId) => account.scan(openId, code)));
    const linked = answers.map(({ reply }) => reply!.includes('绑定成功'));
    expect(linked.toSorted()).toEqual([false, true]);
    expect(await linkedTo()).toBe(linked[0] ? 'a' : 'b');

    await call('DELETE', `/customers/${customerId}/link`);
    expect((await call('GET', `/customers/${customerId}`)).oaLinked).toBe(false);
    expect((await call('GET', '/activity')).items[0].action).toBe('member_unlinked');
  });

  it('is kept when WeChat answers the request for another without one', async () => {
    const { account, code, linkedTo, send, customerId } = await shopWithCode();
    account.trouble = 0;
    const { body } = await send('POST', `/customers/${customerId}/link-code`);
    expect(body.code).toBe('oa_no_answer');
    await account.scan('a', code);
    expect(await linkedTo()).toBe('a');
  });

  it("is dead once replaced or ten minutes old, and through another shop's account", async () => {
    const [{ account, code, newCode, linkedTo }, rival] = [
      await shopWithCode(),
      await shopWithCode(),
    ];
    const newer = await newCode();
    await account.scan('a', code);
    await rival.account.push({ Event: 'SCAN', EventKey: account.scenes.get(newer)! });
    vi.setSystemTime(Date.now() + 600_001);
    expect((await account.scan('a', newer)).reply).toContain('已过期');
    expect(await linkedTo()).toBeNull();
  });
});
