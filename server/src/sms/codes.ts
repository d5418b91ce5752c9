import { id } from '@carwash/core/api/fields';
import { LOW_SMS_BALANCE_FEN } from '@carwash/core/texts';
import { sql } from 'kysely';
import { now } from '../clock';
import type { Db } from '../database/db';
import { newId } from '../ids';
import { hashTypedCode, newTypedCode } from '../tokens';

/** The code itself is known only here and now: the database keeps its hash. */
export async function makeCode(db: Db, amountFen: number): Promise<{ id: string; code: string }> {
  const made = { id: newId(), code: newTypedCode(4) };
  await db
    .insertInto('smsCodes')
    .values({ id: made.id, codeHash: hashTypedCode(made.code), amountFen, createdAt: now() })
    .execute();
  return made;
}

export const unusedCodes = (db: Db) =>
  db
    .selectFrom('smsCodes')
    .select(['id', 'amountFen', 'createdAt'])
    .where('usedAt', 'is', null)
    .where('voidedAt', 'is', null)
    .orderBy('createdAt')
    .execute();

const changeUnused = (db: Db) =>
  db.updateTable('smsCodes').where('usedAt', 'is', null).where('voidedAt', 'is', null);

/** False when no unused code matches. */
export async function voidCode(db: Db, idOrCode: string): Promise<boolean> {
  const codeId = id.safeParse(idOrCode.trim()).data;
  const { numUpdatedRows } = await changeUnused(db)
    .set({ voidedAt: now() })
    .where((eb) => (codeId ? eb('id', '=', codeId) : eb('codeHash', '=', hashTypedCode(idOrCode))))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Spends the code on this shop's balance. False when it is wrong, used or void. */
export const creditCode = (db: Db, shopId: string, typed: string): Promise<boolean> =>
  db.transaction().execute(async (trx) => {
    const createdAt = now();
    const code = await changeUnused(trx)
      .set({ usedBy: shopId, usedAt: createdAt })
      .where('codeHash', '=', hashTypedCode(typed))
      .returning('amountFen')
      .executeTakeFirst();
    if (!code) return false;
    const raised = sql<number>`balance_fen + ${code.amountFen}`;
    await trx
      .updateTable('smsAccounts')
      .set({
        balanceFen: raised,
        lowNoticed: sql`low_noticed and ${raised} < ${LOW_SMS_BALANCE_FEN}`,
      })
      .where('shopId', '=', shopId)
      .execute();
    await trx
      .insertInto('smsLedger')
      .values({ shopId, kind: 'topup', deltaFen: code.amountFen, createdAt })
      .execute();
    return true;
  });
