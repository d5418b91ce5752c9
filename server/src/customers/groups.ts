import { setImmediate } from 'node:timers/promises';
import { addGroup, editGroup, listGroups, removeGroup } from '@carwash/core/api/groups';
import { found, Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';

const LEAVING_AT_ONCE = 50;

export const shopGroups = (db: Db, shopId: string) =>
  db.selectFrom('groups').selectAll().where('shopId', '=', shopId);

/** A 404 unless all are the shop's. In a transaction, none can be deleted until it ends. */
export async function requireGroups(db: Db, shopId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const known = await shopGroups(db, shopId).where('id', 'in', ids).forKeyShare().execute();
  if (known.length < new Set(ids).size) throw new Refusal('not_found');
}

/** A few customers at a time, so that charges get their turn while a large group is emptied. */
async function emptyGroup(db: Db, groupId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from customers where group_ids @> ${[groupId]} order by id`.execute(db);
  for (let from = 0; from < rows.length; from += LEAVING_AT_ONCE) {
    const ids = rows.slice(from, from + LEAVING_AT_ONCE).map(({ id }) => id);
    // Locked in the order that charges lock them, so that the two cannot deadlock.
    await sql`
      update customers set group_ids = array_remove(group_ids, ${groupId}) where id = any (array(
        select id from customers where id = any (${ids}) order by id for no key update
      ))`.execute(db);
    await setImmediate();
  }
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

  api.on(removeGroup, async ({ caller, params: { id } }) => {
    await requireGroups(db, caller.shop.id, [id]);
    await emptyGroup(db, id);
    await db.transaction().execute(async (trx) => {
      await trx.deleteFrom('groups').where('id', '=', id).execute();
      // Whoever joined meanwhile.
      await emptyGroup(trx, id);
    });
  });
}
