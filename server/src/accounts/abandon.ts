import { abandonShop } from '@carwash/core/api/accounts';
import { Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { oneEditAtATime } from '../catalogue/services';
import { now } from '../clock';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { dropBanner } from '../official-account/banner';
import { unbind } from '../official-account/binding';
import { withdrawingInvites } from '../staff/invites';

async function requireNoHistory(trx: Db, shopId: string) {
  const history = trx.selectFrom('transactions').select('id').where('shopId', '=', shopId).limit(1);
  if (await history.executeTakeFirst()) throw new Refusal('shop_has_history');
}

/** A sale in flight either commits before this returns, or tries again and finds nothing on sale. */
async function stopSelling(trx: Db, shopId: string) {
  await trx
    .updateTable('orders')
    .set({ status: 'cancelled', closedAt: now() })
    .where('shopId', '=', shopId)
    .where('status', '=', 'pending')
    .execute();
  await sql`update customers set version = version + 1 where id = any (array(
    select id from customers where shop_id = ${shopId} order by id for no key update))`.execute(
    trx,
  );
  await oneEditAtATime(trx, shopId);
  for (const table of ['services', 'products'] as const) {
    await trx.updateTable(table).set({ active: false }).where('shopId', '=', shopId).execute();
  }
}

export function abandonRoute(api: Api, db: Db): void {
  api.on(abandonShop, ({ caller: { shop } }) =>
    db.transaction().execute(async (trx) => {
      // Asked twice: first so that a shop in business is never locked, then for a sale in flight.
      await requireNoHistory(trx, shop.id);
      // Nobody will be left who could take these down.
      await unbind(trx, shop.id);
      await dropBanner(trx, shop.id);
      await stopSelling(trx, shop.id);
      await requireNoHistory(trx, shop.id);
      await withdrawingInvites(trx, shop.id).execute();
      await trx
        .updateTable('staff')
        .set({ active: false, leftAt: now() })
        .where('shopId', '=', shop.id)
        .execute();
    }),
  );
}
