import { closeSync, fsyncSync, openSync } from 'node:fs';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { newId } from './ids';

/** Makes a folder's entries survive a power cut. Windows neither needs nor allows it. */
export function syncFolder(folder: string): void {
  if (process.platform === 'win32') return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** The file appears whole or not at all, and only its owner can read it. */
export async function writePrivateFile(
  file: string,
  write: (handle: FileHandle) => Promise<void>,
): Promise<void> {
  const partial = `${file}.${newId()}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    await write(handle)
      .then(() => handle.sync())
      .finally(() => handle.close());
    await rename(partial, file);
    syncFolder(path.dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}
