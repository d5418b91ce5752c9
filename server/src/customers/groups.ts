import { addGroup, editGroup, listGroups, removeGroup } from '@carwash/core/api/groups';
import { found, Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';

export const shopGroups = (db: Db, shopId: string) =>
  db.selectFrom('groups').selectAll().where('shopId', '=', shopId);

/** A 404 unless all are the shop's. In a transaction, none can be deleted until it ends. */
export async function requireGroups(db: Db, shopId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const known = await shopGroups(db, shopId).where('id', 'in', ids).forKeyShare().execute();
  if (known.length < new Set(ids).size) throw new Refusal('not_found');
}

function refuseTakenName(error: unknown): never {
  throw violates(error, 'groups_name') ? new Refusal('name_taken') : error;
}

export function groupRoutes(api: Api, db: Db): void {
  api.on(listGroups, ({ caller, query }) => page(shopGroups(db, caller.shop.id), query));

  api.on(addGroup, async ({ caller, body }) => {
    const group = { ...body, id: newId(), shopId: caller.shop.id };
    await db.insertInto('groups').values(group).execute().catch(refuseTakenName);
    return group;
  });

  api.on(editGroup, async ({ caller, params, body }) =>
    found(
      await db
        .updateTable('groups')
        .set({ name: body.name ?? sql`name` })
        .where('shopId', '=', caller.shop.id)
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirst()
        .catch(refuseTakenName),
    ),
  );

  api.on(removeGroup, ({ caller, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const removal = trx.deleteFrom('groups').where('shopId', '=', caller.shop.id);
      found(await removal.where('id', '=', id).returning('id').executeTakeFirst());
      // Locked in the order that charges lock them, so that the two cannot deadlock.
      await sql`
        update customers set group_ids = array_remove(group_ids, ${id}) where id = any (array(
          select id from customers where group_ids @> ${[id]} order by id for no key update
        ))`.execute(trx);
    }),
  );
}
