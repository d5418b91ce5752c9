import { createHmac } from 'node:crypto';
import { createInvite, listInvites, withdrawInvite, type Invite } from '@carwash/core/api/staff';
import { found } from '@carwash/core/refusals';
import { DAY_MS } from '@carwash/core/shop-time';
import { lockUser } from '../accounts/users';
import { recordActivity } from '../activity/record';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';

const MOST_WRONG_CODES = 5;

/** Derived, not stored: the owner can see it again, and a copy of the tables does not show it. */
export function inviteCode(secretKey: string, inviteId: string): string {
  const digest = createHmac('sha256', secretKey).update(`invite ${inviteId}`).digest();
  return String(digest.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}

export const usableInvites = (db: Db) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('status', '=', 'open')
    .where('wrongCodes', '<', MOST_WRONG_CODES)
    .where('expiresAt', '>', now().toISOString());

export const withdrawingInvites = (db: Db, shopId: string) =>
  db
    .updateTable('invites')
    .set({ status: 'withdrawn' })
    .where('shopId', '=', shopId)
    .where('status', '=', 'open');

export function inviteRoutes(api: Api, { db, secretKey }: Context): void {
  const shown = ({ id, email, permissions, expiresAt }: Omit<Invite, 'code'>): Invite => ({
    id,
    email,
    permissions,
    expiresAt,
    code: inviteCode(secretKey, id),
  });

  api.on(createInvite, ({ caller: { staff }, body: { email, permissions } }) =>
    db.transaction().execute(async (trx) => {
      // Two invites made at once must not both stay open.
      await lockUser(trx, staff.userId);
      await withdrawingInvites(trx, staff.shopId).where('email', '=', email).execute();
      const createdAt = now();
      const invite = await trx
        .insertInto('invites')
        .values({
          id: newId(),
          shopId: staff.shopId,
          email,
          permissions,
          status: 'open',
          expiresAt: new Date(createdAt.getTime() + DAY_MS),
          createdAt,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordActivity(trx, staff, {
        action: 'invite_made',
        subject: email,
        after: { permissions },
      });
      return shown(invite);
    }),
  );

  api.on(listInvites, async ({ caller: { shop }, query }) => {
    const invites = await page(usableInvites(db).where('shopId', '=', shop.id), query);
    return { ...invites, items: invites.items.map(shown) };
  });

  api.on(withdrawInvite, ({ caller: { staff }, params }) =>
    db.transaction().execute(async (trx) => {
      const { email, permissions } = found(
        await withdrawingInvites(trx, staff.shopId)
          .where('id', '=', params.id)
          .returning(['email', 'permissions'])
          .executeTakeFirst(),
      );
      await recordActivity(trx, staff, {
        action: 'invite_withdrawn',
        subject: email,
        before: { permissions },
      });
    }),
  );
}
