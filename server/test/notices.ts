import type { Message } from '@carwash/core/api/messages';
import { expect } from 'vitest';
import type { StandInWeChat } from '../src/demo/wechat';
import { newCounter } from './counter';
import { eventually } from './texts';
import { bindAccount } from './wechat';

/** A shop with a bound account, and short ways to link a member and read the account's log. */
export async function newLinkingShop(wechat: StandInWeChat, url: string) {
  const shop = await newCounter(url);
  const account = await bindAccount(wechat, shop);

  async function linkedMember(productId?: string, phone?: string) {
    const member = await shop.member(productId, phone);
    const openId = await account.link(member.vehicle.customerId);
    const charge = async (wash = {}) =>
      (await shop.call('POST', member.redeem, { ...member.wash, ...wash, allowRepeat: true }))
        .transaction;
    return { ...member, openId, charge };
  }

  const log = async () => (await shop.call('GET', '/messages?channel=oa&limit=500')).items;

  /** Waits until the account's log, oldest first, reads as `outcomes`: `sent`, or why not. */
  const settlesAt = (outcomes: string[]) =>
    eventually(async () => {
      const read = (await log()).map((row: Message) => row.reason ?? row.status);
      expect(read.reverse()).toEqual(outcomes);
    });

  return { ...shop, account, linkedMember, log, settlesAt };
}
