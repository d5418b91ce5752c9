import { changePassword, confirmReset, requestReset } from '@carwash/core/api/accounts';
import { invalidField, Refusal } from '@carwash/core/refusals';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { clientOf, countAttempt, limitFailures } from './attempts';
import { RESET_MAILS, RESET_MAILS_TO_ONE_EMAIL, signInBucket, WRONG_SECRETS } from './limits';
import { hashPassword, passwordMatches } from './password-hash';
import { isLiveResetCode, issueResetCode } from './reset-codes';
import { mailResetCode } from './reset-mail';
import { openSession } from './sessions';
import { findUser, lockUser } from './users';

/** Also ends every other way into the account: its sign-ins and its reset codes. */
async function setPassword(trx: Db, userId: string, passwordHash: string, keptSession = '') {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keptSession)
    .execute();
}

const wrongPassword = () => invalidField('currentPassword', 'invalid');

export function passwordRoutes(api: Api, context: Context): void {
  const { db, log, settings } = context;

  api.on(changePassword, ({ caller: { user, tokenHash }, body }) =>
    limitFailures(db, `password ${user.id}`, WRONG_SECRETS, async () => {
      const was = (await findUser(db, user.email))?.passwordHash;
      if (!(await passwordMatches(body.currentPassword, was))) throw wrongPassword();
      const passwordHash = await hashPassword(body.newPassword);
      await db.transaction().execute(async (trx) => {
        if ((await lockUser(trx, user.id)).passwordHash !== was) throw wrongPassword();
        await setPassword(trx, user.id, passwordHash, tokenHash);
      });
    }),
  );

  api.on(requestReset, async ({ body: { email }, request }) => {
    if (!settings.SMTP_URL) throw new Refusal('no_email_service');
    const client = clientOf(request);
    await countAttempt(db, `reset-mail ${email} ${client}`, RESET_MAILS_TO_ONE_EMAIL);
    await countAttempt(db, `reset-mail ${client}`, RESET_MAILS);
    const user = await findUser(db, email);
    if (!user) return;
    // Not awaited: the mail server's delay or refusal would tell which emails have accounts.
    mailResetCode(context, settings.SMTP_URL, email, await issueResetCode(db, user.id)).catch(
      (err: unknown) => log.error({ err }, 'a reset code could not be emailed'),
    );
  });

  api.on(confirmReset, ({ body: { email, code, password }, request }) =>
    limitFailures(db, `reset ${clientOf(request)} ${email}`, WRONG_SECRETS, async () => {
      const user = await findUser(db, email);
      if (!user || !(await isLiveResetCode(db, user.id, code))) throw new Refusal('bad_code');
      const passwordHash = await hashPassword(password);
      return db.transaction().execute(async (trx) => {
        await lockUser(trx, user.id);
        if (!(await isLiveResetCode(trx, user.id, code))) throw new Refusal('bad_code');
        await setPassword(trx, user.id, passwordHash);
        const buckets = [signInBucket(email, request), `password ${user.id}`];
        await trx.deleteFrom('attempts').where('bucket', 'in', buckets).execute();
        return openSession(trx, user.id);
      });
    }),
  );
}
