import type { PaymentMethod, Takings } from '@carwash/core/api/ledger';
import type { Day } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import { income, total, totalsIn, washes } from './figures';

const by = (method: PaymentMethod) =>
  sql`(case when payment_method = ${method} then ${income} else 0 end)`;

/** A day's figures. A reversal counts against the original's staff. */
export const takingsByStaff = (db: Db, shopId: string, day: Day) =>
  totalsIn(db, shopId, { from: day, to: day })
    .select([
      'creditedStaffId as staffId',
      sql<string>`(select name from staff where id = credited_staff_id)`.as('name'),
      total(sql`greatest(${by('cash')}, 0)`).as('cashInFen'),
      total(sql`greatest(-${by('cash')}, 0)`).as('cashOutFen'),
      total(by('cash')).as('cashFen'),
      total(sql`greatest(${by('qr')}, 0)`).as('qrInFen'),
      total(sql`greatest(-${by('qr')}, 0)`).as('qrOutFen'),
      total(by('qr')).as('qrFen'),
      total(income).as('incomeFen'),
      total(washes).as('washes'),
    ])
    .groupBy('creditedStaffId')
    .orderBy('incomeFen', 'desc')
    .execute();

export function sumTakings(rows: Takings[]): Takings {
  const sum = (figure: keyof Takings) => rows.reduce((soFar, row) => soFar + row[figure], 0);
  return {
    cashInFen: sum('cashInFen'),
    cashOutFen: sum('cashOutFen'),
    cashFen: sum('cashFen'),
    qrInFen: sum('qrInFen'),
    qrOutFen: sum('qrOutFen'),
    qrFen: sum('qrFen'),
    incomeFen: sum('incomeFen'),
    washes: sum('washes'),
  };
}

/** Expired cards count, since they can still be refunded. */
export const owedToMembers = (db: Db, shopId: string) =>
  db
    .selectFrom('cards')
    .select([
      total(sql`balance_fen`).as('owedPrincipalFen'),
      total(sql`bonus_balance_fen`).as('owedBonusFen'),
      total(sql`uses_left`).as('owedUses'),
      total(sql`paid_fen * uses_left / uses`).as('owedUsesFen'),
    ])
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow();
