import { lstatSync, statSync } from 'node:fs';
import path from 'node:path';
import { restoreBackup } from '../database/backup/restore';
import { writeBackup } from '../database/backup/write';
import { commandSetting, withDatabase } from './with-database';

const IF_THERE = { throwIfNoEntry: false } as const;

export async function backup(name: string): Promise<void> {
  const file = path.resolve(name);
  const folder = path.dirname(file);
  if (!statSync(folder, IF_THERE)?.isDirectory()) throw new Error(`there is no folder ${folder}`);
  // The backup is renamed into place, so it would replace `/dev/stdout` and not go through it.
  if (lstatSync(file, IF_THERE)?.isFile() === false) {
    throw new Error(`${file} is a folder, link or device: name a plain file to write`);
  }
  await withDatabase('backup', (database, { settings }) => writeBackup(database, settings, file));
  console.log(`Backed up to ${file}`);
}

export async function restore(name: string): Promise<void> {
  const file = path.resolve(name);
  const { settings, log } = commandSetting();
  await restoreBackup(settings, log, file);
  console.log(`Restored from ${file}`);
}
