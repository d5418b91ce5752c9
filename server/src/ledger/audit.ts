import { sql } from 'kysely';
import type { Db } from '../database/db';

interface Difference {
  id: string;
  figure: string;
  held: number;
  summed: number;
}

export async function auditCards(db: Db): Promise<string[]> {
  const { rows } = await sql<Difference>`
    select cards.id, figure, held, summed
    from cards
    left join (
      select card_id, sum(paid_delta_fen) as paid, sum(balance_delta_fen) as balance,
        sum(bonus_delta_fen) as bonus, sum(uses_delta) as uses
      from transactions group by card_id
    ) as sums on card_id = cards.id
    cross join lateral (values
      ('paidFen', paid_fen, coalesce(paid, 0)),
      ('balanceFen', balance_fen, coalesce(balance, 0)),
      ('bonusBalanceFen', bonus_balance_fen, coalesce(bonus, 0)),
      ('usesLeft', coalesce(uses_left, 0), coalesce(sums.uses, 0))
    ) as figures (figure, held, summed)
    where held <> summed
    order by cards.id`.execute(db);
  return rows.map(
    ({ id, figure, held, summed }) =>
      `card ${id}: ${figure} is ${held}, but its transactions sum to ${summed}`,
  );
}

export async function auditDayTotals(db: Db): Promise<string[]> {
  const { rows } = await sql<{ shopId: string; day: string }>`
    select distinct shop_id, day from (
      select shop_id, day, credited_staff_id, kind, payment_method, reversal, entries, amount_fen
      from day_totals
      union all
      select shop_id, day, credited_staff_id, kind, coalesce(payment_method, ''),
        reverses_id is not null, -1, -amount_fen
      from transactions
    ) as both_sides
    group by shop_id, day, credited_staff_id, kind, payment_method, reversal
    having sum(entries) <> 0 or sum(amount_fen) <> 0
    order by shop_id, day`.execute(db);
  return rows.map(
    ({ shopId, day }) => `shop ${shopId}: the totals of ${day} differ from its transactions`,
  );
}
