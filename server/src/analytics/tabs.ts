import type { DayRange } from '@carwash/core/api/analytics';
import { shopInstant } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { today } from '../clock';
import { newMembersByDay } from '../customers/new-members';
import type { Db } from '../database/db';
import { income, issues, redemptions, total, totalsIn } from '../ledger/figures';
import { everyDay, sumOf } from './days';

const count = sql<number>`count(*)`.as('count');

export async function customersTab(db: Db, shopId: string, range: DayRange) {
  const [joined, earlier] = await Promise.all([
    newMembersByDay(db, shopId, range),
    db
      .selectFrom('customers')
      .select(count)
      .where('shopId', '=', shopId)
      .where('createdAt', '<', shopInstant(range.from).toISOString())
      .executeTakeFirstOrThrow(),
  ]);
  let totalMembers = earlier.count;
  const days = everyDay(range, ['newMembers'], joined).map((day) => ({
    ...day,
    totalMembers: (totalMembers += day.newMembers),
  }));
  return { newMembers: sumOf(days, 'newMembers'), totalMembers, days };
}

export async function cardsTab(db: Db, shopId: string, range: DayRange) {
  const [rows, active] = await Promise.all([
    totalsIn(db, shopId, range)
      .select(['day as date', total(issues).as('issued'), total(redemptions).as('used')])
      .groupBy('day')
      .execute(),
    db
      .selectFrom('cards')
      .select(count)
      .where('shopId', '=', shopId)
      .where('status', '=', 'active')
      .where((card) => card.or([card('expiresAt', 'is', null), card('expiresAt', '>=', today())]))
      .executeTakeFirstOrThrow(),
  ]);
  return {
    issued: sumOf(rows, 'issued'),
    used: sumOf(rows, 'used'),
    active: active.count,
    days: everyDay(range, ['issued', 'used'], rows),
  };
}

export async function incomeTab(db: Db, shopId: string, range: DayRange) {
  const [earned, spent] = await Promise.all([
    totalsIn(db, shopId, range)
      .select(['day as date', 'kind', total(income).as('incomeFen')])
      .groupBy(['day', 'kind'])
      .execute(),
    db
      .selectFrom('expenses')
      .select(['date', total(sql`amount_fen`).as('expenseFen')])
      .where('shopId', '=', shopId)
      .where('date', '>=', range.from)
      .where('date', '<=', range.to)
      .groupBy('date')
      .execute(),
  ]);
  const incomeFrom = (kind: (typeof earned)[number]['kind']) =>
    sumOf(
      earned.filter((row) => row.kind === kind),
      'incomeFen',
    );
  return {
    incomeFen: sumOf(earned, 'incomeFen'),
    expenseFen: sumOf(spent, 'expenseFen'),
    issueFen: incomeFrom('issue'),
    topupFen: incomeFrom('topup'),
    cashWashFen: incomeFrom('cash_wash'),
    refundFen: Math.abs(incomeFrom('refund')),
    days: everyDay(range, ['incomeFen', 'expenseFen'], [...earned, ...spent]),
  };
}

export async function staffTab(db: Db, shopId: string, range: DayRange) {
  const [members, rows] = await Promise.all([
    db
      .selectFrom('staff')
      .select(['id', 'name', 'active'])
      .where('shopId', '=', shopId)
      .orderBy('name')
      .execute(),
    totalsIn(db, shopId, range)
      .select([
        'creditedStaffId as staffId',
        total(redemptions).as('redemptions'),
        total(issues).as('issues'),
        total(income).as('revenueFen'),
      ])
      .groupBy('creditedStaffId')
      .execute(),
  ]);
  const figures = new Map(rows.map((row) => [row.staffId, row]));
  const staff = members
    .filter(({ id, active }) => active || figures.has(id))
    .map(({ id, name }) => ({
      staffId: id,
      name,
      redemptions: 0,
      issues: 0,
      revenueFen: 0,
      ...figures.get(id),
    }))
    .sort((a, b) => b.revenueFen - a.revenueFen);
  return { staff };
}
