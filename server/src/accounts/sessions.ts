import { randomBytes } from 'node:crypto';
import { signIn, signOut, signUp } from '@carwash/core/api/accounts';
import { Refusal } from '@carwash/core/refusals';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { newId } from '../ids';
import { hashToken } from '../tokens';
import { clientOf, countAttempt, limitFailures } from './attempts';
import { SIGN_UPS, signInBucket, WRONG_SECRETS } from './limits';
import { hashPassword, passwordMatches } from './password-hash';
import { findUser, lockUser } from './users';

export async function openSession(db: Db, userId: string): Promise<{ token: string }> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now() })
    .execute();
  return { token };
}

export function sessionRoutes(api: Api, { db }: Context): void {
  api.on(signUp, async ({ body: { email, name, password }, request }) => {
    await countAttempt(db, `sign-up ${clientOf(request)}`, SIGN_UPS);
    const passwordHash = await hashPassword(password);
    return db.transaction().execute(async (trx) => {
      const user = await trx
        .insertInto('users')
        .values({ id: newId(), email, name, passwordHash, createdAt: now() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!user) throw new Refusal('email_taken');
      return openSession(trx, user.id);
    });
  });

  api.on(signIn, ({ body: { email, password }, request }) =>
    limitFailures(db, signInBucket(email, request), WRONG_SECRETS, async () => {
      const user = await findUser(db, email);
      const matches = await passwordMatches(password, user?.passwordHash);
      if (!user || !matches) throw new Refusal('wrong_credentials');
      return db.transaction().execute(async (trx) => {
        // A reset that ended every sign-in while the password was being checked ends this one too.
        const { passwordHash } = await lockUser(trx, user.id);
        if (passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
        return openSession(trx, user.id);
      });
    }),
  );

  api.on(signOut, async ({ caller, body }) => {
    await db
      .deleteFrom('sessions')
      .where('userId', '=', caller.user.id)
      .$if(!body.everywhere, (query) => query.where('tokenHash', '=', caller.tokenHash))
      .execute();
  });
}
