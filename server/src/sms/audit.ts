import { sql } from 'kysely';
import type { Db } from '../database/db';

interface Sums {
  shopId: string;
  held: number;
  summed: number;
  stated: number;
  credited: number;
  costs: number;
}

/** A balance must equal its ledger, and the ledger must equal the codes entered less the texts paid for. */
export async function auditSmsBalances(db: Db): Promise<string[]> {
  const { rows } = await sql<Sums>`
    select shop_id, balance_fen as held, coalesce(summed, 0) as summed, coalesce(stated, 0) as stated,
      coalesce(credited, 0) as credited, coalesce(costs, 0) as costs
    from sms_accounts
    left join (select shop_id, sum(delta_fen) as summed from sms_ledger group by 1) as ledger using (shop_id)
    left join (select shop_id, sum(top_up_fen - spent_fen) as stated from sms_days group by 1) as days using (shop_id)
    left join (select used_by as shop_id, sum(amount_fen) as credited from sms_codes group by 1) as codes using (shop_id)
    left join (select shop_id, sum(cost_fen) as costs from messages group by 1) as texts using (shop_id)
    order by shop_id`.execute(db);
  return rows.flatMap(({ shopId, held, summed, stated, credited, costs }) => {
    const shop = `shop ${shopId}`;
    if (held !== summed)
      return `${shop}: smsBalanceFen is ${held}, but its ledger sums to ${summed}`;
    if (stated !== summed)
      return `${shop}: the SMS statement ends on ${stated}, but its ledger sums to ${summed}`;
    if (summed === credited - costs) return [];
    return `${shop}: the SMS ledger sums to ${summed}, but codes gave ${credited} and texts cost ${costs}`;
  });
}
