import type { InboxKind } from '@carwash/core/api/inbox';
import { now } from '../clock';
import type { Db } from '../database/db';
import { newId } from '../ids';

/** Call it in the transaction that makes the change. */
export async function notifyOwner(db: Db, shopId: string, kind: InboxKind, data: object) {
  const { userId } = await db
    .selectFrom('staff')
    .select('userId')
    .where('shopId', '=', shopId)
    .where('role', '=', 'owner')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('inbox')
    .values({ id: newId(), shopId, userId, kind, data: JSON.stringify(data), createdAt: now() })
    .execute();
}
