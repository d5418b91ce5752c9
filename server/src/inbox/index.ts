import { listInbox, markRead } from '@carwash/core/api/inbox';
import { Refusal } from '@carwash/core/refusals';
import { now } from '../clock';
import type { Member } from '../http/caller';
import { page } from '../http/paging';
import type { Subject } from '../subject';

export const inbox: Subject = {
  routes(api, { db }) {
    const noticesOf = ({ user, shop }: Member) =>
      db.selectFrom('inbox').where('userId', '=', user.id).where('shopId', '=', shop.id);

    api.on(listInbox, async ({ caller, query }) => {
      const { unread } = await noticesOf(caller)
        .select(({ fn }) => fn.countAll<number>().as('unread'))
        .where('readAt', 'is', null)
        .executeTakeFirstOrThrow();
      return { ...(await page(noticesOf(caller).selectAll(), query)), unread };
    });

    api.on(markRead, async ({ caller, body: { ids } }) => {
      const own = noticesOf(caller).select('id');
      const chosen = ids ? own.where('id', 'in', ids) : own;
      if (ids && (await chosen.execute()).length < new Set(ids).size) {
        throw new Refusal('not_found');
      }
      await db
        .updateTable('inbox')
        .set({ readAt: now() })
        .where('id', 'in', chosen)
        .where('readAt', 'is', null)
        .execute();
    });
  },
};
