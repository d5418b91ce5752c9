import { randomBytes } from 'node:crypto';
import {
  makeMemberLinkCode,
  makeOwnerLinkCode,
  unlinkMember,
  unlinkOwner,
  type LinkCode,
} from '@carwash/core/api/official-account';
import { LINK_CODE_MINUTES } from '@carwash/core/official-account';
import { found } from '@carwash/core/refusals';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { recordActivity } from '../activity/record';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { hashToken } from '../tokens';
import { requireAccount } from './account';
import { callWeChat } from './client';
import { LINK_SCENE_PREFIX } from './followers';
import { WeChatError } from './wechat-error';

/** A new code replaces the one before it. */
async function makeLinkCode(
  context: Context,
  shopId: string,
  customerId: string | null,
): Promise<LinkCode> {
  const account = await requireAccount(context, shopId);
  const scene = LINK_SCENE_PREFIX + randomBytes(16).toString('hex');
  const expiresAt = new Date(now().getTime() + LINK_CODE_MINUTES * MINUTE_MS).toISOString();
  const { url } = await callWeChat<{ url?: string }>(context, account, 'qrcode/create', {
    action_name: 'QR_STR_SCENE',
    action_info: { scene: { scene_str: scene } },
    expire_seconds: LINK_CODE_MINUTES * 60,
  });
  if (!url) throw new WeChatError('oa_no_answer');
  const code = { codeHash: hashToken(scene), expiresAt };
  await context.db
    .insertInto('oaLinkCodes')
    .values({ shopId, customerId, ...code })
    .onConflict((conflict) => conflict.columns(['shopId', 'customerId']).doUpdateSet(code))
    .execute();
  return { url, expiresAt };
}

async function findMember(db: Db, shopId: string, id: string) {
  const { name, plate, oaOpenId } = found(
    await db
      .selectFrom('customers')
      .select(['name', 'oaOpenId'])
      .select(({ selectFrom }) =>
        selectFrom('vehicles')
          .select('plate')
          .where('customerId', '=', id)
          .orderBy('removed')
          .limit(1)
          .as('plate'),
      )
      .where('id', '=', id)
      .where('shopId', '=', shopId)
      .executeTakeFirst(),
  );
  return { subject: name ?? plate ?? '', linked: oaOpenId !== null };
}

export function linkRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.on(makeMemberLinkCode, async ({ caller: { shop, staff }, params: { id } }) => {
    const { subject, linked } = await findMember(db, shop.id, id);
    const code = await makeLinkCode(context, shop.id, id);
    // Whoever scans it ends the present link, as unlinking would.
    if (linked) await recordActivity(db, staff, { action: 'member_relinking', subject });
    return code;
  });

  api.on(makeOwnerLinkCode, ({ caller }) => makeLinkCode(context, caller.shop.id, null));

  api.on(unlinkMember, ({ caller: { shop, staff }, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const { subject, linked } = await findMember(trx, shop.id, id);
      if (!linked) return;
      await trx.updateTable('customers').set({ oaOpenId: null }).where('id', '=', id).execute();
      // Notices are how a member sees a wrong charge, so the owner can see who stopped them.
      await recordActivity(trx, staff, { action: 'member_unlinked', subject });
    }),
  );

  api.on(unlinkOwner, async ({ caller }) => {
    await db
      .updateTable('officialAccounts')
      .set({ ownerOpenId: null })
      .where('shopId', '=', caller.shop.id)
      .execute();
  });
}
