import { currentPlan } from '@carwash/core/plan';
import { sql } from 'kysely';
import { now } from '../clock';
import type { Db } from '../database/db';

/** For work that no staff member's call vouches for: the shop is neither read-only nor abandoned. */
export async function isTrading(db: Db, shopId: string): Promise<boolean> {
  const shop = await db
    .selectFrom('shops')
    .select(['plan', 'trialEndsAt'])
    .where('id', '=', shopId)
    .where(sql<boolean>`exists (select from staff where shop_id = shops.id and active)`)
    .executeTakeFirst();
  return shop !== undefined && currentPlan(shop, now()) !== 'expired';
}
