import type { OfficialAccount, Templates } from '@carwash/core/api/official-account';
import { Refusal } from '@carwash/core/refusals';
import type { Context } from '../context';
import type { Db } from '../database/db';
import { unseal, type Secrets } from './secrets';

export interface BoundAccount extends Secrets {
  shopId: string;
  appId: string;
  templates: Templates;
}

export async function boundAccount(
  { db, secretKey }: Pick<Context, 'db' | 'secretKey'>,
  shopId: string,
): Promise<BoundAccount | null> {
  const row = await db
    .selectFrom('officialAccounts')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['oaAppId', 'sealedSecrets', 'templates'])
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  if (!row?.oaAppId) return null;
  const secrets = unseal(secretKey, shopId, row.sealedSecrets);
  return { shopId, appId: row.oaAppId, templates: row.templates, ...secrets };
}

export async function requireAccount(context: Context, shopId: string): Promise<BoundAccount> {
  const account = await boundAccount(context, shopId);
  if (!account) throw new Refusal('oa_not_bound');
  return account;
}

/** One of the shop's addresses that need no token, under the server's own. */
export const publicPath = (shopId: string, page: 'wechat' | 'banner' | 'buy'): string =>
  `/api/public/shops/${shopId}/${page}`;

export async function bannerPathOf(db: Db, shopId: string): Promise<string | null> {
  const banner = await db
    .selectFrom('oaBanners')
    .select('id')
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  return banner ? `${publicPath(shopId, 'banner')}?v=${banner.id}` : null;
}

export async function describeAccount(context: Context, shopId: string): Promise<OfficialAccount> {
  const row = await context.db
    .selectFrom('shops')
    .leftJoin('officialAccounts', 'shopId', 'shops.id')
    .select(['oaAppId', 'reminderLeadDays', 'templates', 'menu', 'welcomeText'])
    .select(['verifyName', 'verifyText', 'ownerOpenId'])
    .select(({ selectFrom, fn }) =>
      selectFrom('customers')
        .select(fn.countAll<number>().as('count'))
        .where('customers.shopId', '=', shopId)
        .where('oaOpenId', 'is not', null)
        .as('linkedMembers'),
    )
    .where('shops.id', '=', shopId)
    .executeTakeFirstOrThrow();
  const { verifyName: name, verifyText: text } = row;
  return {
    connected: row.oaAppId !== null,
    appId: row.oaAppId,
    callbackUrl: context.publicUrl() + publicPath(shopId, 'wechat'),
    templates: row.templates ?? {},
    menu: row.menu ?? [],
    welcomeText: row.welcomeText ?? '',
    bannerPath: await bannerPathOf(context.db, shopId),
    verifyFile: name && text ? { name, text } : null,
    reminderLeadDays: row.reminderLeadDays,
    ownerLinked: row.ownerOpenId !== null,
    linkedMembers: row.linkedMembers ?? 0,
  };
}
