import { openDatabase, type Database } from '../database/open';
import type { Context } from '../context';
import { createLog } from '../log';
import { createContext } from '../server';
import { readSettings } from '../settings';
import type { WithContext } from '../subject';

/** A command prints its result, so it logs only trouble unless LOG_LEVEL asks for more. */
export function commandSetting(): Pick<Context, 'settings' | 'log'> {
  const settings = readSettings(process.env, { LOG_LEVEL: 'warn' });
  return { settings, log: createLog(settings) };
}

export async function withDatabase(
  role: 'command' | 'backup',
  work: (database: Database, context: Context) => Promise<void>,
): Promise<void> {
  const { settings, log } = commandSetting();
  const database = await openDatabase(settings, log, { role });
  try {
    await work(database, createContext(settings, database, log));
  } finally {
    await database.close();
  }
}

export const withContext: WithContext = (work) =>
  withDatabase('command', (_, context) => work(context));
