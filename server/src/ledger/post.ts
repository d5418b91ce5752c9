import { batched, batchStatement } from '../database/batched';
import type { Db } from '../database/db';
import { isDatabaseUnavailable } from '../database/errors';
import { toColumns } from '../database/json-rows';
import { queueNotices, type AccountNotice } from '../official-account/queue';
import { queueTexts, type UsageNotice } from '../sms/queue';
import type { CardRow, TransactionRow } from './tables';

/** All that one operation writes. */
export interface Posting {
  customerId: string;
  /** The customer's version that the facts were read at. */
  version: number;
  lastVisitAt: string | null;
  card: CardRow | null;
  entry: TransactionRow;
  notice: UsageNotice | null;
  accountNotice: AccountNotice | null;
}

const write = batchStatement<{ id: string }>(
  'money-post',
  `with posting as materialized (
     select p.* from json_to_recordset($1) as p (customer_id uuid, version integer,
       last_visit_at timestamptz, card cards, entry transactions, notice messages,
       account_notice messages)
     cross join lateral (
       select from customers where id = p.customer_id and version = p.version for no key update
     ) as unchanged
     limit $2
   ),
   visited as (
     update customers set version = version + 1,
       last_visit_at = (select last_visit_at from posting where customer_id = customers.id)
     where id = any (array(select customer_id from posting))
   ),
   charged as (
     insert into cards select (card).* from posting where (card).id is not null
     on conflict (id) do update set paid_fen = excluded.paid_fen, balance_fen = excluded.balance_fen,
       bonus_balance_fen = excluded.bonus_balance_fen, uses_left = excluded.uses_left,
       expires_at = excluded.expires_at, status = excluded.status
   ),
   account_notices as (${queueNotices('posting')}),
   ${queueTexts('posting')}
   insert into transactions overriding user value select (entry).* from posting returning id`,
);

/**
 * The one statement that moves money. Each posting is written whole if its customer has not changed
 * since its facts were read, or else not at all. Answers which were written.
 */
export async function post(db: Db, postings: readonly Posting[]): Promise<boolean[]> {
  const firstPerCustomer = new Map(postings.toReversed().map((p) => [p.customerId, p]));
  // Every process locks customers in one order, so batches cannot deadlock.
  const rows = [...firstPerCustomer.values()]
    .sort((a, b) => (a.customerId < b.customerId ? -1 : 1))
    .map(({ customerId, version, lastVisitAt, card, entry, notice, accountNotice }) => ({
      customer_id: customerId,
      version,
      last_visit_at: lastVisitAt,
      card: card && toColumns(card),
      entry: toColumns(entry),
      notice: notice && toColumns(notice),
      account_notice: accountNotice && toColumns(accountNotice),
    }));
  const written = new Set((await write(db, rows)).map(({ id }) => id));
  return postings.map(({ entry }) => written.has(entry.id));
}

export const createPoster = (db: Db) =>
  batched(db, async (postings: readonly Posting[]) => {
    try {
      return await post(db, postings);
    } catch (error) {
      if (postings.length === 1 || isDatabaseUnavailable(error)) throw error;
      // One posting's fault must not fail its neighbours.
      const alone = (posting: Posting) =>
        post(db, [posting]).then(
          ([done]) => done === true,
          (fault: Error) => fault,
        );
      return Promise.all(postings.map(alone));
    }
  });
