import type { StandInWeChat } from '../src/demo/wechat';
import { newOpenId } from '../src/demo/wechat/account';
import { buyerAt } from './buyer';
import { cash, newCounter } from './counter';
import type { TestShop } from './shop';
import { bindAccount } from './wechat';

let plates = 50_000;

/** A shop with an official account, and a ¥500 card that customers can order. */
export async function newStorefront(wechat: StandInWeChat, url: string, existing?: TestShop) {
  const shop = await newCounter(url, existing);
  const account = await bindAccount(wechat, shop);
  const onSale = await shop.product({ name: 'Online card', priceFen: 50_000, selfBuy: true });
  const orders = async (query = '') => (await shop.call('GET', `/orders${query}`)).items;

  async function buyer() {
    const visitor = buyerAt(url, shop.id, account);
    account.followers.add(visitor.openId);
    await visitor.open();
    return visitor;
  }

  async function ordered(fields: Record<string, string> = {}) {
    const visitor = await buyer();
    await visitor.order({ productId: onSale.id, plate: `粤C${plates++}`, ...fields });
    const [order] = await orders();
    const route = `/orders/${order.id}`;
    const confirm = (body = {}, key?: string) =>
      shop.send('POST', `${route}/confirm`, { payment: cash, ...body }, key);
    return { visitor, order, route, confirm };
  }

  /** A new group of new members, each linked to the openid given, or not linked for a null. */
  async function group(...openIds: (string | null)[]) {
    const { id } = await shop.call('POST', '/groups', { name: `Group ${plates++}` });
    for (const openId of openIds) {
      const { customerId } = await shop.call('POST', '/vehicles', { plate: `粤C${plates++}` });
      await shop.call('PATCH', `/customers/${customerId}`, { groupIds: [id] });
      if (openId) await account.link(customerId, openId);
    }
    return id as string;
  }

  const pair = () => group(newOpenId(), newOpenId());
  return { ...shop, account, onSale, orders, buyer, ordered, group, pair };
}
