import type { Db } from '../database/db';

export const isKnownKey = async (db: Db, staffId: string, key: string): Promise<boolean> =>
  undefined !==
  (await db
    .selectFrom('transactions')
    .select('id')
    .where('staffId', '=', staffId)
    .where('requestKey', '=', key)
    .executeTakeFirst());
