import { MINUTE_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Db } from '../database/db';
import { hashTypedCode, newTypedCode } from '../tokens';

export const RESET_MINUTES = 15;

/** Earlier codes stay good, or a stranger asking again would cancel the owner's. */
export async function issueResetCode(db: Db, userId: string): Promise<string> {
  const code = newTypedCode(5);
  const expiresAt = new Date(now().getTime() + RESET_MINUTES * MINUTE_MS);
  await db
    .insertInto('resetCodes')
    .values({ codeHash: hashTypedCode(code), userId, expiresAt })
    .execute();
  return code;
}

export const isLiveResetCode = async (db: Db, userId: string, code: string): Promise<boolean> =>
  undefined !==
  (await db
    .selectFrom('resetCodes')
    .select('userId')
    .where('codeHash', '=', hashTypedCode(code))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirst());
