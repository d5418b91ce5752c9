import { now } from '../clock';
import type { Db } from '../database/db';
import { TOKEN_LIFE_MS } from '../http/caller';

/** Only frees space: every reader checks the time for itself. */
export async function sweepExpired(db: Db): Promise<void> {
  const at = now();
  const idleSince = new Date(at.getTime() - TOKEN_LIFE_MS);
  await db.deleteFrom('attempts').where('resetsAt', '<', at.toISOString()).execute();
  await db.deleteFrom('resetCodes').where('expiresAt', '<', at.toISOString()).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', idleSince.toISOString()).execute();
}
