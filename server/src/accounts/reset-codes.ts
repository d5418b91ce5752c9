import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Db } from '../database/db';
import { hashToken } from '../http/caller';

export const RESET_MINUTES = 15;

/** No 0, O, 1 or I, which are misread. Twenty of these make 100 bits. */
const LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const group = () => Array.from({ length: 5 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

const hashOf = (code: string) =>
  hashToken(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, ''),
  );

/** Earlier codes stay good, or a stranger asking again would cancel the owner's. */
export async function issueResetCode(db: Db, userId: string): Promise<string> {
  const code = Array.from({ length: 4 }, group).join('-');
  const expiresAt = new Date(now().getTime() + RESET_MINUTES * MINUTE_MS);
  await db
    .insertInto('resetCodes')
    .values({ codeHash: hashOf(code), userId, expiresAt })
    .execute();
  return code;
}

export const isLiveResetCode = async (db: Db, userId: string, code: string): Promise<boolean> =>
  undefined !==
  (await db
    .selectFrom('resetCodes')
    .select('userId')
    .where('codeHash', '=', hashOf(code))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirst());
