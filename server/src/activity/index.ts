import { listActivity } from '@carwash/core/api/activity';
import { found } from '@carwash/core/refusals';
import { page } from '../http/paging';
import type { Subject } from '../subject';

export const activity: Subject = {
  routes(api, { db }) {
    api.on(listActivity, async ({ caller: { shop }, query }) => {
      const entries = db.selectFrom('activity').selectAll().where('shopId', '=', shop.id);
      if (!query.staffId) return page(entries, query);
      const person = await db
        .selectFrom('staff')
        .select('id')
        .where('shopId', '=', shop.id)
        .where('id', '=', query.staffId)
        .executeTakeFirst();
      return page(entries.where('staffId', '=', found(person).id), query);
    });
  },
};
