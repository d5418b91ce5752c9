import { HOUR_MS, MINUTE_MS } from '@carwash/core/shop-time';
import type { Db } from '../database/db';
import { clientOf, countAttempt, type Limit } from './attempts';

export const SIGN_UPS: Limit = { most: 60, windowMs: HOUR_MS };
export const WRONG_SECRETS: Limit = { most: 10, windowMs: 15 * MINUTE_MS };
export const RESET_MAILS_TO_ONE_EMAIL: Limit = { most: 5, windowMs: HOUR_MS };
export const RESET_MAILS: Limit = { most: 30, windowMs: HOUR_MS };

const PHOTOS: Limit = { most: 300, windowMs: MINUTE_MS };

/** Decoding a picture is costly, whether it shows a plate or a banner. */
export const countPhoto = (db: Db, shopId: string): Promise<void> =>
  countAttempt(db, `photos ${shopId}`, PHOTOS);

/** Never by email alone, or a stranger's wrong passwords would lock its owner out. */
export const signInBucket = (email: string, request: { ip: string }): string =>
  `sign-in ${email} ${clientOf(request)}`;
