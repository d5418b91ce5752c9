import { editStaff, listStaff } from '@carwash/core/api/staff';
import { found, Refusal } from '@carwash/core/refusals';
import { requireNoShop } from '../accounts/users';
import { changes, recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';

export const staffColumns = [
  'staff.id',
  'staff.shopId',
  'staff.userId',
  'staff.name',
  'staff.role',
  'staff.permissions',
  'staff.active',
] as const;

/** Not those who left: only a new invite, which they accept, brings them back. */
const membersOf = (db: Db, shopId: string) =>
  db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select([...staffColumns, 'staff.seq', 'users.email'])
    .where('staff.shopId', '=', shopId)
    .where('staff.leftAt', 'is', null);

export function memberRoutes(api: Api, { db }: Context): void {
  api.on(listStaff, ({ caller, query }) => page(membersOf(db, caller.shop.id), query, 'staff.seq'));

  api.on(editStaff, async ({ caller: { staff: owner, shop }, params, body }) => {
    const onlyDisables = body.active === false && !body.permissions;
    if (shop.plan === 'expired' && !onlyDisables) throw new Refusal('read_only');
    return db.transaction().execute(async (trx) => {
      const member = membersOf(trx, shop.id).where('staff.id', '=', params.id);
      // The account is locked before its staff record, in the same order as when joining.
      found(await member.forNoKeyUpdate('users').executeTakeFirst());
      const was = found(await member.forNoKeyUpdate('staff').executeTakeFirst());
      const { permissions = was.permissions, active = was.active } = body;
      const regranted = changes(was, { permissions });
      const switched = changes(was, { active });
      if (was.role === 'owner' && (regranted || switched)) throw new Refusal('owner_fixed');
      if (switched && active) await requireNoShop(trx, was.userId);
      await trx
        .updateTable('staff')
        .set({ permissions, active })
        .where('id', '=', was.id)
        .execute();

      const subject = was.name;
      if (regranted) {
        await recordActivity(trx, owner, { action: 'permissions_changed', subject, ...regranted });
      }
      if (switched) {
        const action = active ? 'staff_enabled' : 'staff_disabled';
        await recordActivity(trx, owner, { action, subject, ...switched });
      }
      return { ...was, permissions, active };
    });
  });
}
