import {
  bindOfficialAccount,
  getOfficialAccount,
  unbindOfficialAccount,
} from '@carwash/core/api/official-account';
import { getVerifyFile } from '@carwash/core/api/wechat';
import { found, Refusal } from '@carwash/core/refusals';
import { addDays } from '@carwash/core/shop-time';
import { recordActivity } from '../activity/record';
import { today } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { boundAccount, describeAccount } from './account';
import { fetchToken } from './client';
import { forgetFollowers } from './followers';
import { seal, type Secrets } from './secrets';

function completeSecrets(
  typed: { [Name in keyof Secrets]?: string | null },
  kept: Secrets | null,
): Secrets {
  const secrets = {
    secret: typed.secret ?? kept?.secret ?? '',
    callbackToken: typed.callbackToken ?? kept?.callbackToken ?? '',
    aesKey: typed.aesKey ?? kept?.aesKey ?? '',
  };
  const missing = Object.entries(secrets).filter(([, value]) => !value);
  if (missing.length === 0) return secrets;
  const fields = Object.fromEntries(missing.map(([name]) => [name, { code: 'required' as const }]));
  throw new Refusal('invalid', { fields });
}

/** An openid means something to one account only, so a change of account clears every link. */
async function switchAccount(trx: Db, shopId: string, appId: string | null) {
  const { oaAppId: previous } = await trx
    .selectFrom('shops')
    .select('oaAppId')
    .where('id', '=', shopId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (previous === appId) return previous;
  await trx.updateTable('shops').set({ oaAppId: appId }).where('id', '=', shopId).execute();
  await trx.deleteFrom('oaLinkCodes').where('shopId', '=', shopId).execute();
  await forgetFollowers(trx, shopId);
  await trx
    .updateTable('officialAccounts')
    .set({ templates: '{}', menu: '[]', verifyName: null, verifyText: null })
    .where('shopId', '=', shopId)
    .execute();
  return previous;
}

/** Forgets the account's secrets and every link to it. Gives the AppID that was bound, if any. */
export async function unbind(trx: Db, shopId: string): Promise<string | null> {
  const previous = await switchAccount(trx, shopId, null);
  await trx.deleteFrom('officialAccounts').where('shopId', '=', shopId).execute();
  return previous;
}

export function bindingRoutes(api: Api, context: Context): void {
  const { db, secretKey } = context;

  api.on(getOfficialAccount, ({ caller }) => describeAccount(context, caller.shop.id));

  api.on(bindOfficialAccount, async ({ caller: { staff, shop }, body }) => {
    const { appId, templates, verifyFile } = body;
    const shopId = shop.id;
    const bound = await boundAccount(context, shopId);
    const secrets = completeSecrets(body, bound?.appId === appId ? bound : null);
    if (body.secret) await fetchToken(context, { shopId, appId, secret: body.secret });
    const given = {
      sealedSecrets: seal(secretKey, shopId, secrets),
      ...(templates && { templates: JSON.stringify(templates) }),
      ...(verifyFile !== undefined && {
        verifyName: verifyFile?.name ?? null,
        verifyText: verifyFile?.text ?? null,
      }),
    };
    await db.transaction().execute(async (trx) => {
      const previous = await switchAccount(trx, shopId, appId);
      await trx
        .insertInto('officialAccounts')
        .values({ shopId, templates: '{}', remindedThrough: addDays(today(), -1), ...given })
        .onConflict((conflict) => conflict.column('shopId').doUpdateSet(given))
        .execute();
      if (previous === appId) return;
      await recordActivity(trx, staff, { action: 'account_bound', subject: appId });
    });
    return describeAccount(context, shopId);
  });

  api.on(unbindOfficialAccount, ({ caller: { staff, shop } }) =>
    db.transaction().execute(async (trx) => {
      const subject = await unbind(trx, shop.id);
      if (subject) await recordActivity(trx, staff, { action: 'account_unbound', subject });
    }),
  );

  api.on(getVerifyFile, async ({ params, reply }) => {
    const file = await db
      .selectFrom('officialAccounts')
      .select('verifyText')
      .where('verifyName', '=', params.name)
      .limit(1)
      .executeTakeFirst();
    await reply.type('text/plain').send(found(file).verifyText);
  });
}
