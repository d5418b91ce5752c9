import { now } from '../clock';
import type { Db } from '../database/db';
import { hashToken } from '../tokens';
import type { Elements } from './envelope';

export const LINK_SCENE_PREFIX = 'link-';

const replies = {
  member: '绑定成功，用卡通知和到期提醒将发送到这里。',
  owner: '绑定成功，每日经营报告将发送到这里。',
  spent: '此二维码已使用或已过期，请让店员重新出示。',
};

/** Spends a link code on whoever scanned it. The shop's other QR codes get no reply. */
export async function onScan(
  trx: Db,
  shopId: string,
  event: Elements,
): Promise<string | undefined> {
  const scene = event.EventKey?.replace(/^qrscene_/, '');
  const openId = event.FromUserName;
  if (!openId || !scene?.startsWith(LINK_SCENE_PREFIX)) return;
  const code = await trx
    .deleteFrom('oaLinkCodes')
    .where('codeHash', '=', hashToken(scene))
    .where('shopId', '=', shopId)
    .where('expiresAt', '>', now().toISOString())
    .returning('customerId')
    .executeTakeFirst();
  if (!code) return replies.spent;
  if (code.customerId === null) {
    await trx
      .updateTable('officialAccounts')
      .set({ ownerOpenId: openId })
      .where('shopId', '=', shopId)
      .execute();
    return replies.owner;
  }
  await trx
    .updateTable('customers')
    .set({ oaOpenId: openId })
    .where('id', '=', code.customerId)
    .execute();
  return replies.member;
}

export async function onFollow(trx: Db, shopId: string, event: Elements): Promise<string> {
  const linkOutcome = await onScan(trx, shopId, event);
  const account = await trx
    .selectFrom('officialAccounts')
    .select('welcomeText')
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  return [account?.welcomeText, linkOutcome].filter(Boolean).join('\n\n');
}

/** Clears the links of one follower, or of all. */
export async function forgetFollowers(trx: Db, shopId: string, openId?: string): Promise<void> {
  const [is, whom] = openId === undefined ? (['is not', null] as const) : (['=', openId] as const);
  await trx
    .updateTable('officialAccounts')
    .set({ ownerOpenId: null })
    .where('shopId', '=', shopId)
    .where('ownerOpenId', is, whom)
    .execute();
  // Before the customers, so that one made by an order being confirmed now is cleared too.
  await trx
    .updateTable('orders')
    .set({ oaOpenId: null })
    .where('shopId', '=', shopId)
    .where('oaOpenId', is, whom)
    .execute();
  // In the order that charges lock customers, so the two cannot deadlock.
  const linked = trx
    .selectFrom('customers')
    .select('id')
    .where('shopId', '=', shopId)
    .where('oaOpenId', is, whom)
    .orderBy('id')
    .forNoKeyUpdate();
  await trx.updateTable('customers').set({ oaOpenId: null }).where('id', 'in', linked).execute();
}

export const onUnfollow = (trx: Db, shopId: string, event: Elements): Promise<void> =>
  forgetFollowers(trx, shopId, event.FromUserName ?? '');
