import * as routes from '@carwash/core/api/broadcasts';
import { found, invalidField, Refusal } from '@carwash/core/refusals';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { recordActivity } from '../activity/record';
import { now, today } from '../clock';
import type { Context } from '../context';
import { requireGroups, shopGroups } from '../customers/groups';
import type { Db } from '../database/db';
import { takeTurn } from '../database/locks';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';
import { requireAccount } from '../official-account/account';
import { describeAudience } from './audience';
import type { BroadcastRow } from './tables';

/** A time typed as this minute has already begun. */
const GRACE_MS = 2 * MINUTE_MS;
const SAME_WITHIN_MS = 10 * MINUTE_MS;

const shopBroadcasts = (db: Db, shopId: string) =>
  db.selectFrom('broadcasts').selectAll().where('shopId', '=', shopId);

type Terms = Pick<BroadcastRow, 'groupIds' | 'content'> & { sendAt: Date };

/** A phone that lost the answer asks again, and must not get a second broadcast. */
const alreadyScheduled = (trx: Db, shopId: string, terms: Terms, earlierByMs: number) =>
  shopBroadcasts(trx, shopId)
    .where('status', 'in', ['scheduled', 'sending', 'sent'])
    .where('content', '=', terms.content)
    .where(sql<boolean>`group_ids = ${terms.groupIds}`)
    .where('sendAt', '>=', new Date(terms.sendAt.getTime() - earlierByMs).toISOString())
    .where('sendAt', '<=', terms.sendAt.toISOString())
    .executeTakeFirst();

/** Between tries, one that WeChat has certainly not taken can still be stopped. */
async function withdrawParts(trx: Db, broadcastId: string): Promise<void> {
  await trx
    .deleteFrom('broadcastParts')
    .where('broadcastId', '=', broadcastId)
    .where(sql<boolean>`unanswered = 0 and remote_id is null`)
    .execute();
  const mayHaveGone = await trx
    .selectFrom('broadcastParts')
    .select('clientMsgId')
    .where('broadcastId', '=', broadcastId)
    .executeTakeFirst();
  if (mayHaveGone) throw new Refusal('already_sent');
}

const logged = (action: string, { groupNames, content }: BroadcastRow) => ({
  action,
  subject: groupNames.join(', '),
  after: { content },
});

export function broadcastRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.on(routes.listBroadcasts, ({ caller, query }) =>
    page(shopBroadcasts(db, caller.shop.id), query),
  );

  api.on(routes.getAudience, async ({ caller: { shop }, query: { groupIds, date = today() } }) => {
    await requireGroups(db, shop.id, groupIds);
    return describeAudience(db, shop.id, groupIds, date);
  });

  api.on(routes.addBroadcast, async ({ caller: { staff }, body }) => {
    const { shopId } = staff;
    const chosenTime = body.sendAt ? new Date(body.sendAt) : null;
    if (chosenTime && chosenTime.getTime() < now().getTime() - GRACE_MS) {
      throw invalidField('sendAt', 'in_the_past');
    }
    const groupIds = [...new Set(body.groupIds)].sort();
    await requireGroups(db, shopId, groupIds);
    await requireAccount(context, shopId);
    const groups = await shopGroups(db, shopId)
      .where('id', 'in', groupIds)
      .orderBy('seq')
      .execute();

    return db.transaction().execute(async (trx) => {
      await takeTurn(trx, `scheduling ${shopId}`);
      const createdAt = now();
      const terms = { groupIds, content: body.content, sendAt: chosenTime ?? createdAt };
      const earlier = await alreadyScheduled(trx, shopId, terms, chosenTime ? 0 : SAME_WITHIN_MS);
      if (earlier) return earlier;
      const groupNames = groups.map(({ name }) => name);
      const broadcast = await trx
        .insertInto('broadcasts')
        .values({ id: newId(), shopId, ...terms, groupNames, staffName: staff.name, createdAt })
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordActivity(trx, staff, logged('broadcast_scheduled', broadcast));
      return broadcast;
    });
  });

  api.on(routes.cancelBroadcast, ({ caller: { staff }, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const locked = shopBroadcasts(trx, staff.shopId).where('id', '=', id).forNoKeyUpdate();
      const broadcast = found(await locked.executeTakeFirst());
      if (broadcast.status === 'cancelled') return broadcast;
      if (broadcast.status === 'sending') await withdrawParts(trx, id);
      else if (broadcast.status !== 'scheduled') throw new Refusal('already_sent');
      const cancelled = { status: 'cancelled' } as const;
      await trx.updateTable('broadcasts').set(cancelled).where('id', '=', id).execute();
      await recordActivity(trx, staff, logged('broadcast_cancelled', broadcast));
      return { ...broadcast, ...cancelled };
    }),
  );
}
