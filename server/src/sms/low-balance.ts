import { LOW_SMS_BALANCE_FEN } from '@carwash/core/texts';
import { sql } from 'kysely';
import type { Db } from '../database/db';
import { notifyOwner } from '../inbox/notify';

/**
 * Tells each owner once per fall below the mark. Fees that are only set aside may yet come back,
 * so they do not count as spent. A balance that reaches the mark again clears `low_noticed`.
 */
export const noticeLowBalances = (db: Db): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const { rows } = await sql<{ shopId: string; balanceFen: number }>`
      update sms_accounts set low_noticed = true
      where shop_id in (
        select shop_id from sms_accounts as account
        where not low_noticed and balance_fen < ${LOW_SMS_BALANCE_FEN}
          and balance_fen + (
            select coalesce(sum(cost_fen), 0) from messages
            where channel = 'sms' and shop_id = account.shop_id and status = 'queued'
          ) < ${LOW_SMS_BALANCE_FEN}
        limit 100 for no key update skip locked
      )
      returning shop_id, balance_fen`.execute(trx);
    for (const { shopId, balanceFen } of rows) {
      await notifyOwner(trx, shopId, 'sms_low', { balanceFen });
    }
  });
