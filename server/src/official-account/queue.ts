import type { NoticeWords } from '@carwash/core/notices';
import { CompiledQuery } from 'kysely';
import { now } from '../clock';
import type { Db } from '../database/db';
import { toColumns } from '../database/json-rows';
import { newId } from '../ids';

interface About {
  shopId: string;
  /** Null for the owner. */
  customerId: string | null;
  transactionId?: string;
}

/** A `messages` row. It names no openid: whoever is linked when it leaves receives it. */
export const accountNotice = (about: About, words: NoticeWords) => ({
  id: newId(),
  ...about,
  ...words,
  createdAt: now().toISOString(),
});

export type AccountNotice = ReturnType<typeof accountNotice>;

/** A statement that queues each `account_notice` (of type `messages`) in `source`, free of charge. */
export const queueNotices = (source: string) => `
  insert into messages (id, shop_id, channel, customer_id, transaction_id, template, body, facts,
    status, cost_fen, created_at)
  select id, shop_id, 'oa', customer_id, transaction_id, template, body, facts, 'queued', 0, created_at
  from (select (account_notice).* from ${source} where (account_notice).id is not null) as due`;

const queueOne = queueNotices(
  '(select json_populate_record(null::messages, $1) as account_notice) as given',
);

/** Gives the message's id. */
export async function queueNotice(db: Db, about: About, words: NoticeWords): Promise<string> {
  const notice = accountNotice(about, words);
  await db.executeQuery(CompiledQuery.raw(queueOne, [JSON.stringify(toColumns(notice))]));
  return notice.id;
}
