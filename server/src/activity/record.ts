import type { Staff } from '@carwash/core/api/accounts';
import { now } from '../clock';
import type { Db } from '../database/db';
import { newId } from '../ids';

interface Entry {
  action: string;
  /** What it was done to, by its name at the time. */
  subject?: string;
  before?: object;
  after?: object;
}

/** Call it in the transaction that makes the change. */
export async function recordActivity(db: Db, actor: Staff, entry: Entry): Promise<void> {
  await db
    .insertInto('activity')
    .values({
      id: newId(),
      shopId: actor.shopId,
      staffId: actor.id,
      staffName: actor.name,
      action: entry.action,
      subject: entry.subject ?? '',
      before: entry.before ? JSON.stringify(entry.before) : null,
      after: entry.after ? JSON.stringify(entry.after) : null,
      createdAt: now(),
    })
    .execute();
}

/** The fields that differ, as they were and as they are. Null when none does. */
export function changes<T extends object>(was: T, is: Partial<T>) {
  const fields = (Object.keys(is) as (keyof T)[]).filter(
    (field) => is[field] !== undefined && JSON.stringify(is[field]) !== JSON.stringify(was[field]),
  );
  const pick = (row: Partial<T>) => Object.fromEntries(fields.map((field) => [field, row[field]]));
  return fields.length ? { before: pick(was), after: pick(is) } : null;
}

/** Logs the fields that an edit changes. False, and nothing logged, when it changes none. */
export async function recordEdit<T extends object>(
  db: Db,
  actor: Staff,
  entry: Pick<Entry, 'action' | 'subject'>,
  was: T,
  is: Partial<T>,
): Promise<boolean> {
  const changed = changes(was, is);
  if (changed) await recordActivity(db, actor, { ...entry, ...changed });
  return changed !== null;
}
