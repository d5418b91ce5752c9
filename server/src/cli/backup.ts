import { statSync } from 'node:fs';
import path from 'node:path';
import { restoreBackup } from '../database/backup/restore';
import { writeBackup } from '../database/backup/write';
import { commandSetting, withDatabase } from './with-database';

const isFolder = (place: string) => statSync(place, { throwIfNoEntry: false })?.isDirectory();

export async function backup(name: string): Promise<void> {
  const file = path.resolve(name);
  if (isFolder(file)) throw new Error(`${file} is a folder: name the file to write`);
  if (!isFolder(path.dirname(file))) throw new Error(`there is no folder ${path.dirname(file)}`);
  await withDatabase('backup', (database, { settings }) => writeBackup(database, settings, file));
  console.log(`Backed up to ${file}`);
}

export async function restore(name: string): Promise<void> {
  const file = path.resolve(name);
  const { settings, log } = commandSetting();
  await restoreBackup(settings, log, file);
  console.log(`Restored from ${file}`);
}
