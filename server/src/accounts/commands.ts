import { email } from '@carwash/core/api/fields';
import type { Plan } from '@carwash/core/plan';
import type { Command } from 'commander';
import type { Db } from '../database/db';
import type { WithContext } from '../subject';
import { issueResetCode, RESET_MINUTES } from './reset-codes';
import { findUser } from './users';

async function userWith(db: Db, typed: string) {
  const address = email.safeParse(typed).data;
  const user = address && (await findUser(db, address));
  if (!user) throw new Error(`no account has the email ${JSON.stringify(typed)}`);
  return user;
}

async function setPlan(db: Db, ownerEmail: string, plan: Plan): Promise<void> {
  const owner = await userWith(db, ownerEmail);
  const owned = db
    .selectFrom('staff')
    .select('shopId')
    .where('userId', '=', owner.id)
    .where('role', '=', 'owner')
    .where('active', '=', true);
  const shop = await db
    .updateTable('shops')
    .set({ plan })
    .where('id', 'in', owned)
    .returning('name')
    .executeTakeFirst();
  if (!shop) throw new Error(`${owner.email} owns no shop`);
  console.log(`The plan of ${shop.name} is now ${plan}.`);
}

export function accountCommands(program: Command, withContext: WithContext): void {
  program
    .command('reset-password')
    .description(`print a one-time reset code, good for ${RESET_MINUTES} minutes`)
    .requiredOption('--email <email>', "the account's email")
    .action((options: { email: string }) =>
      withContext(async ({ db }) => {
        console.log(await issueResetCode(db, (await userWith(db, options.email)).id));
      }),
    );

  const plan = program.command('plan').description("set a shop's plan");
  const changes = [
    ['activate', 'active', 'let the shop write, with no end date'],
    ['expire', 'expired', 'make the shop read-only'],
  ] as const;
  for (const [name, result, description] of changes) {
    plan
      .command(name)
      .description(description)
      .requiredOption('--owner <email>', "the owner's email")
      .action(({ owner }: { owner: string }) =>
        withContext(({ db }) => setPlan(db, owner, result)),
      );
  }
}
