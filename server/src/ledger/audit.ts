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
