import type { StandInWeChat } from '../src/demo/wechat';
import { newOpenId } from '../src/demo/wechat/account';
import type { TestShop } from './shop';

/** Binds the shop to a new account of the stand-in. Its server must have `wechat.env`. */
export async function bindAccount(wechat: StandInWeChat, shop: Pick<TestShop, 'call'>) {
  const account = wechat.newAccount();
  account.callbackUrl = (await shop.call('PUT', '/official-account', account.binding)).callbackUrl;

  /** The member scans a link code. Gives their openid. */
  async function link(customerId: string, openId = newOpenId()) {
    const { url } = await shop.call('POST', `/customers/${customerId}/link-code`);
    await account.scan(openId, url);
    return openId;
  }

  return Object.assign(account, { link });
}
