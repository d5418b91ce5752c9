import { createShop, getMe, type Shop } from '@carwash/core/api/accounts';
import { permissions } from '@carwash/core/permissions';
import { currentPlan, TRIAL_DAYS } from '@carwash/core/plan';
import { DAY_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { newId } from '../ids';
import { requireNoShop } from './users';

export async function readShop(db: Db, id: string): Promise<Shop> {
  const { createdAt: _createdAt, ...shop } = await db
    .selectFrom('shops')
    .innerJoin('smsAccounts', 'smsAccounts.shopId', 'shops.id')
    .selectAll('shops')
    .select(['smsAccounts.balanceFen as smsBalanceFen', 'smsAccounts.enabled as smsEnabled'])
    .where('shops.id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...shop, plan: currentPlan(shop, now()), oaConnected: shop.oaAppId !== null };
}

export function shopRoutes(api: Api, { db }: Context): void {
  api.on(getMe, async ({ caller: { user, staff } }) => {
    if (!staff) return { user, staff, shop: null };
    if (staff.active) return { user, staff, shop: await readShop(db, staff.shopId) };
    const { leftAt } = await db
      .selectFrom('staff')
      .select('leftAt')
      .where('id', '=', staff.id)
      .executeTakeFirstOrThrow();
    // Someone disabled is told so, and nothing more about the shop.
    return { user, staff: leftAt ? null : staff, shop: null };
  });

  api.on(createShop, ({ caller: { user }, body }) =>
    db.transaction().execute(async (trx) => {
      await requireNoShop(trx, user.id);
      const shopId = newId();
      const createdAt = now();
      const trialEndsAt = new Date(createdAt.getTime() + TRIAL_DAYS * DAY_MS);
      await trx
        .insertInto('shops')
        .values({ id: shopId, ...body, plan: 'trial', trialEndsAt, createdAt })
        .execute();
      await trx.insertInto('smsAccounts').values({ shopId }).execute();
      await trx
        .insertInto('staff')
        .values({
          id: newId(),
          shopId,
          userId: user.id,
          name: user.name,
          role: 'owner',
          permissions: [...permissions],
          active: true,
          joinedAt: createdAt,
        })
        .execute();
      return readShop(trx, shopId);
    }),
  );
}
