import type { Transaction } from '@carwash/core/api/ledger';
import { isMainlandMobile } from '@carwash/core/phones';
import {
  TEXT_FEE_FEN,
  usageText,
  type TextedTransaction,
  type TextSender,
} from '@carwash/core/texts';
import { newId } from '../ids';

/** The `messages` row for a redeem or its reversal, before the balance is asked. Null with texts off. */
export function usageNotice(
  sender: TextSender & { enabled: boolean },
  phone: string | null,
  transaction: TextedTransaction & Pick<Transaction, 'id' | 'shopId' | 'customerId'>,
  createdAt: string,
) {
  if (!sender.enabled) return null;
  const reason = phone === null ? 'no_phone' : isMainlandMobile(phone) ? null : 'not_mobile';
  return {
    id: newId(),
    shopId: transaction.shopId,
    customerId: transaction.customerId,
    transactionId: transaction.id,
    template: transaction.reversesId ? 'reversal' : 'usage',
    recipient: phone,
    body: usageText(sender, transaction),
    reason,
    createdAt,
  };
}

export type UsageNotice = NonNullable<ReturnType<typeof usageNotice>>;

/**
 * CTEs that log each `notice` (of type `messages`) in `source` and set its fee aside if the balance
 * allows. They run inside the charge's own statement. `queued_texts` returns the new messages.
 */
export const queueTexts = (source: string) => `
  due_texts as (
    select (notice).*,
      count(*) filter (where (notice).reason is null)
        over (partition by (notice).shop_id order by (notice).id) as place
    from ${source} where (notice).id is not null
  ),
  text_payers as (
    select shop_id, balance_fen from sms_accounts
    where shop_id = any (array(select shop_id from due_texts where reason is null))
    order by shop_id for no key update
  ),
  queued_texts as (
    insert into messages (id, shop_id, channel, customer_id, transaction_id, template, recipient,
      body, status, reason, cost_fen, created_at)
    select id, shop_id, 'sms', customer_id, transaction_id, template, recipient, body,
      case when paid then 'queued' else 'skipped' end,
      case when not paid then coalesce(reason, 'low_balance') end,
      case when paid then ${TEXT_FEE_FEN} else 0 end, created_at
    from (
      select *, reason is null and place * ${TEXT_FEE_FEN} <= balance_fen as paid
      from due_texts left join text_payers using (shop_id)
    ) as decided
    returning *
  ),
  text_fees as (
    insert into sms_ledger (shop_id, kind, delta_fen, message_id, created_at)
    select shop_id, 'fee', -cost_fen, id, created_at from queued_texts where cost_fen > 0
  ),
  text_balances as (
    update sms_accounts as account
    set balance_fen = (select balance_fen from text_payers where shop_id = account.shop_id)
      - (select sum(cost_fen) from queued_texts where shop_id = account.shop_id)
    where shop_id = any (array(select shop_id from queued_texts where cost_fen > 0))
  )`;
