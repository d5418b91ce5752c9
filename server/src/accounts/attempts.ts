import { Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { now } from '../clock';
import type { Db } from '../database/db';

export interface Limit {
  most: number;
  windowMs: number;
}

/**
 * Counts one try, and refuses it past the limit. The count comes before the work, so a burst
 * cannot outrun it. Call it outside a transaction, since a rollback would erase the count.
 */
export async function countAttempt(db: Db, bucket: string, limit: Limit): Promise<void> {
  const at = now();
  const fresh = new Date(at.getTime() + limit.windowMs);
  const over = sql`attempts.resets_at <= ${at}`;
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ bucket, count: 1, resetsAt: fresh })
    .onConflict((conflict) =>
      conflict.column('bucket').doUpdateSet({
        count: sql`case when ${over} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${over} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= limit.most) return;
  const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - at.getTime()) / 1000);
  throw new Refusal('too_many', { retryAfterSeconds });
}

/** Runs a try at a secret. Only tries that throw count against the limit. */
export async function limitFailures<T>(
  db: Db,
  bucket: string,
  limit: Limit,
  attempt: () => Promise<T>,
): Promise<T> {
  await countAttempt(db, bucket, limit);
  const result = await attempt();
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('bucket', '=', bucket)
    .execute();
  return result;
}

/** One IPv6 subscriber holds a whole /64, so that is what counts as an address. */
export function clientOf({ ip }: { ip: string }): string {
  const address = ip.slice(0, 64).toLowerCase();
  if (address.includes('.')) return address.replace(/^::ffff:|:\d+$/g, '');
  const [head = [], tail = []] = address.split('::').map((half) => (half ? half.split(':') : []));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
