import { Refusal } from '@carwash/core/refusals';
import type { Db } from '../database/db';

export const findUser = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Makes changes to one account's password or membership take turns. */
export const lockUser = (trx: Db, id: string) =>
  trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** An account is active in one shop at a time. The answer holds until the transaction ends. */
export async function requireNoShop(trx: Db, userId: string): Promise<void> {
  await lockUser(trx, userId);
  const membership = await trx
    .selectFrom('staff')
    .select('id')
    .where('userId', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (membership) throw new Refusal('already_in_shop');
}
