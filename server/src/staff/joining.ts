import type { Staff, User } from '@carwash/core/api/accounts';
import { joinShop, leaveShop } from '@carwash/core/api/staff';
import { Refusal } from '@carwash/core/refusals';
import { limitFailures } from '../accounts/attempts';
import { WRONG_SECRETS } from '../accounts/limits';
import { readShop } from '../accounts/shops';
import { requireNoShop } from '../accounts/users';
import { recordActivity } from '../activity/record';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { newId } from '../ids';
import { inviteCode, usableInvites } from './invites';
import { staffColumns } from './members';

/** Null for a wrong code: throwing would roll back the count of wrong codes. */
async function join(trx: Db, secretKey: string, user: User, code: string): Promise<Staff | null> {
  await requireNoShop(trx, user.id);
  const invites = await usableInvites(trx).where('email', '=', user.email).forUpdate().execute();
  const invite = invites.find(({ id }) => inviteCode(secretKey, id) === code);
  if (!invite) {
    await trx
      .updateTable('invites')
      .set((row) => ({ wrongCodes: row('wrongCodes', '+', 1) }))
      .where('email', '=', user.email)
      .where('status', '=', 'open')
      .execute();
    return null;
  }
  const { shopId, permissions } = invite;
  if ((await readShop(trx, shopId)).plan === 'expired') throw new Refusal('read_only');
  await trx.updateTable('invites').set({ status: 'used' }).where('id', '=', invite.id).execute();
  // Someone who comes back gets their old record, so that their history stays in one piece.
  const terms = { name: user.name, permissions, active: true, joinedAt: now(), leftAt: null };
  const staff = await trx
    .insertInto('staff')
    .values({ id: newId(), shopId, userId: user.id, role: 'staff', ...terms })
    .onConflict((conflict) => conflict.columns(['userId', 'shopId']).doUpdateSet(terms))
    .returning(staffColumns)
    .executeTakeFirstOrThrow();
  await recordActivity(trx, staff, {
    action: 'staff_joined',
    subject: staff.name,
    after: { permissions },
  });
  return staff;
}

export function joiningRoutes(api: Api, { db, secretKey }: Context): void {
  api.on(joinShop, ({ caller: { user }, body }) =>
    limitFailures(db, `join ${user.id}`, WRONG_SECRETS, async () => {
      const staff = await db.transaction().execute((trx) => join(trx, secretKey, user, body.code));
      if (!staff) throw new Refusal('bad_code');
      return staff;
    }),
  );

  api.on(leaveShop, async ({ caller: { staff } }) => {
    if (staff.role === 'owner') throw new Refusal('owner_fixed');
    await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('staff')
        .set({ active: false, leftAt: now() })
        .where('id', '=', staff.id)
        .execute();
      await recordActivity(trx, staff, { action: 'staff_left', subject: staff.name });
    });
  });
}
