import type { Staff } from '@carwash/core/api/accounts';
import { getCard, getTransaction, listTransactions } from '@carwash/core/api/ledger';
import { may } from '@carwash/core/permissions';
import { found, Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { today } from '../clock';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { toTransaction } from './answers';
import { accessCards } from './cards';

export const shopTransactions = (db: Db, shopId: string) =>
  db
    .selectFrom('transactions as t')
    .selectAll()
    .select(
      sql<string | null>`(select id from transactions where reverses_id = t.id)`.as('reversedById'),
    )
    .where('shopId', '=', shopId);

const seesHistory = (staff: Staff) => may(staff, 'lookUp') || may(staff, 'analytics');

export function statementRoutes(api: Api, db: Db): void {
  const shopCard = async (shopId: string, id: string) =>
    found(
      await db
        .selectFrom('cards')
        .selectAll()
        .where('shopId', '=', shopId)
        .where('id', '=', id)
        .executeTakeFirst(),
    );

  api.on(getCard, async ({ caller, params }) => {
    const [card] = await accessCards(db, [await shopCard(caller.shop.id, params.id)]);
    return found(card);
  });

  api.on(listTransactions, async ({ caller: { staff }, query }) => {
    const { cardId, customerId, date } = query;
    let rows = shopTransactions(db, staff.shopId);
    if (cardId || customerId) {
      if (!seesHistory(staff)) throw new Refusal('no_permission');
    } else if (!may(staff, 'analytics')) {
      if (date && date !== today()) throw new Refusal('no_permission');
      rows = rows.where('staffId', '=', staff.id).where('day', '=', today());
    }
    if (cardId) {
      const card = await shopCard(staff.shopId, cardId);
      rows = rows.where('customerId', '=', card.customerId).where('cardId', '=', cardId);
    }
    if (customerId) {
      const customer = db.selectFrom('customers').select('id').where('shopId', '=', staff.shopId);
      found(await customer.where('id', '=', customerId).executeTakeFirst());
      rows = rows.where('customerId', '=', customerId);
    }
    if (date) rows = rows.where('day', '=', date);
    const { items, nextCursor } = await page(rows, query);
    return { items: items.map(toTransaction), nextCursor };
  });

  api.on(getTransaction, async ({ caller: { staff }, params }) => {
    const row = found(
      await shopTransactions(db, staff.shopId).where('id', '=', params.id).executeTakeFirst(),
    );
    const isOwnOfToday = row.staffId === staff.id && row.day === today();
    if (!isOwnOfToday && !seesHistory(staff)) throw new Refusal('no_permission');
    const text = await db
      .selectFrom('messages')
      .select(['status', 'reason'])
      .where('transactionId', '=', row.id)
      .where('channel', '=', 'sms')
      .orderBy('seq', 'desc')
      .executeTakeFirst();
    return { ...toTransaction(row), text: text ?? null };
  });
}
