import { statusOn } from '@carwash/core/cards';
import { today } from '../clock';
import type { Db } from '../database/db';
import { toCard } from './answers';
import type { CardRow } from './tables';

/** The cards as they are today. A card found past its last day is stored as expired. */
export async function accessCards(db: Db, rows: CardRow[]) {
  const day = today();
  const lapsed = rows.filter((row) => statusOn(row, day) !== row.status).map(({ id }) => id);
  if (lapsed.length > 0) {
    await db
      .updateTable('cards')
      .set({ status: 'expired' })
      .where('id', 'in', lapsed)
      .where('status', '=', 'active')
      .where('expiresAt', '<', day)
      .execute();
  }
  return rows.map((row) => toCard({ ...row, status: statusOn(row, day) }));
}
