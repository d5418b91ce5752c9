import type { DayRange } from '@carwash/core/api/analytics';
import type { transactionKinds } from '@carwash/core/charging';
import { sql } from 'kysely';
import type { Db } from '../database/db';

type Kind = (typeof transactionKinds)[number];

/** Transactions of these kinds, less their reversals. */
const countOf = (...kinds: Kind[]) =>
  sql`(case when kind not in (${sql.join(kinds.map((kind) => sql.lit(kind)))}) then 0
    when reversal then -entries else entries end)`;

/** What a total adds to income. A redeem spends money that was counted when it was paid in. */
export const income = sql`(case kind when 'redeem' then 0 when 'refund' then -amount_fen else amount_fen end)`;
export const washes = countOf('redeem', 'cash_wash');
export const redemptions = countOf('redeem');
export const issues = countOf('issue');

export const total = (of: unknown) => sql<number>`coalesce(sum(${of}), 0)`;

/** A reversal falls on its own day, so a closed day never changes. */
export const totalsIn = (db: Db, shopId: string, { from, to }: DayRange) =>
  db
    .selectFrom('dayTotals')
    .where('shopId', '=', shopId)
    .where('day', '>=', from)
    .where('day', '<=', to);
