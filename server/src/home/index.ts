import { getHome } from '@carwash/core/api/home';
import { may } from '@carwash/core/permissions';
import { TRIAL_LOW_DAYS, trialDaysLeft } from '@carwash/core/plan';
import { addDays, shopDay } from '@carwash/core/shop-time';
import { LOW_SMS_BALANCE_FEN } from '@carwash/core/texts';
import { sql } from 'kysely';
import { now } from '../clock';
import { newMembersOn } from '../customers/new-members';
import type { Db } from '../database/db';
import { sumTakings, takingsByStaff } from '../ledger/takings';
import { countPending } from '../orders/queries';
import type { Subject } from '../subject';

const shopState = (db: Db, shopId: string) =>
  db
    .selectFrom('smsAccounts')
    .select([
      sql<boolean>`enabled and balance_fen < ${LOW_SMS_BALANCE_FEN}`.as('smsLow'),
      sql<boolean>`not exists (select from services where shop_id = ${shopId} and not archived)`.as(
        'service',
      ),
      sql<boolean>`not exists (select from products where shop_id = ${shopId} and not archived)`.as(
        'product',
      ),
      sql<boolean>`not exists (select from cards where shop_id = ${shopId})`.as('card'),
    ])
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();

export const home: Subject = {
  routes(api, { db }) {
    api.on(getHome, async ({ caller: { staff, shop } }) => {
      const at = now();
      const day = shopDay(at);
      const [todays, yesterdays, state, newMembers, pendingOrders] = await Promise.all([
        takingsByStaff(db, shop.id, day),
        takingsByStaff(db, shop.id, addDays(day, -1)),
        shopState(db, shop.id),
        newMembersOn(db, shop.id, day),
        may(staff, 'issue') ? countPending(db, shop.id) : 0,
      ]);
      const revenue = (rows: typeof todays) =>
        sumTakings(rows.filter((row) => may(staff, 'analytics') || row.staffId === staff.id))
          .incomeFen;
      const daysLeft = trialDaysLeft(shop, at);
      const isOwner = may(staff, 'owner');
      const due = {
        trial_low: shop.plan === 'trial' && daysLeft !== null && daysLeft < TRIAL_LOW_DAYS,
        sms_low: isOwner && state.smsLow,
        read_only: shop.plan === 'expired',
      };
      return {
        washes: sumTakings(todays).washes,
        revenueFen: revenue(todays),
        yesterdayRevenueFen: revenue(yesterdays),
        newMembers,
        pendingOrders,
        trialDaysLeft: daysLeft,
        banners: (['trial_low', 'sms_low', 'read_only'] as const).filter((banner) => due[banner]),
        firstSteps: (['service', 'product', 'card'] as const).filter(
          (step) => isOwner && state[step],
        ),
      };
    });
  },
};
