import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Db } from './db';
import { openEmbedded } from './embedded';
import type { Engine, Role } from './engine';
import { openPostgres } from './postgres';
import { appliedMigrations, changeSchema, knownMigrations, migrate } from './schema';
import { secretKeyFor } from './secret-key';

export interface Database extends Engine {
  secretKey: string;
}

/** The bare engine, whose schema and key are not yet checked. */
export const openEngine = (settings: Settings, log: Logger, role: Role): Promise<Engine> =>
  settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, log)
    : openEmbedded(settings.DATA_DIR, log, role);

export async function openDatabase(
  settings: Settings,
  log: Logger,
  { role }: { role: Exclude<Role, 'restore'> },
): Promise<Database> {
  const engine = await openEngine(settings, log, role);
  try {
    const secretKey = await (role === 'server'
      ? upgrade(engine.db, settings)
      : checkExisting(engine.db, settings, role));
    return { ...engine, secretKey };
  } catch (error) {
    await engine.close();
    throw error;
  }
}

const upgrade = (db: Db, settings: Settings) =>
  changeSchema(db, async (trx) => {
    await migrate(trx);
    return secretKeyFor(trx, settings);
  });

async function checkExisting(db: Db, settings: Settings, role: Role): Promise<string> {
  const applied = await appliedMigrations(db);
  if (!applied) throw new Error('there is no carwash database here yet: run "carwash serve" first');
  if (role !== 'backup' && applied.length < knownMigrations().length) {
    throw new Error('the database is older than this carwash: run "carwash serve" to upgrade it');
  }
  return secretKeyFor(db, settings);
}
