import { addExpense, editExpense, listExpenses, removeExpense } from '@carwash/core/api/expenses';
import { found } from '@carwash/core/refusals';
import { recordActivity, recordEdit } from '../activity/record';
import type { Db } from '../database/db';
import { page } from '../http/paging';
import { newId } from '../ids';
import type { Subject } from '../subject';

const shopExpenses = (db: Db, shopId: string) =>
  db.selectFrom('expenses').selectAll().where('shopId', '=', shopId);

const lockExpense = async (trx: Db, shopId: string, id: string) =>
  found(await shopExpenses(trx, shopId).where('id', '=', id).forUpdate().executeTakeFirst());

export const expenses: Subject = {
  routes(api, { db }) {
    api.on(listExpenses, ({ caller, query }) => {
      let listed = shopExpenses(db, caller.shop.id);
      if (query.from) listed = listed.where('date', '>=', query.from);
      if (query.to) listed = listed.where('date', '<=', query.to);
      return page(listed, query);
    });

    api.on(addExpense, async ({ caller, body }) => {
      const expense = { ...body, id: newId(), shopId: caller.shop.id };
      await db.insertInto('expenses').values(expense).execute();
      return expense;
    });

    api.on(editExpense, ({ caller: { staff }, params, body }) =>
      db.transaction().execute(async (trx) => {
        const expense = await lockExpense(trx, staff.shopId, params.id);
        const entry = { action: 'expense_edited', subject: expense.category };
        if (!(await recordEdit(trx, staff, entry, expense, body))) return expense;
        await trx.updateTable('expenses').set(body).where('id', '=', expense.id).execute();
        return { ...expense, ...body };
      }),
    );

    api.on(removeExpense, ({ caller: { staff }, params }) =>
      db.transaction().execute(async (trx) => {
        const { id, category, amountFen, date } = await lockExpense(trx, staff.shopId, params.id);
        await recordActivity(trx, staff, {
          action: 'expense_removed',
          subject: category,
          before: { amountFen, date },
        });
        await trx.deleteFrom('expenses').where('id', '=', id).execute();
      }),
    );
  },
};
