import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline, type Duplex } from 'node:stream';
import { newId } from '../../ids';
import type { SessionOptions } from './sessions';

const LONGEST_SOCKET_PATH = 100;
const STALL_MS = 5_000;

const runFolder = (dataDir: string) => path.join(dataDir, 'run');
const addressFile = (dataDir: string) => path.join(runFolder(dataDir), 'address');

/** A socket in a folder that only this user can enter, or on Windows a pipe only they can write. */
function privateAddress(dataDir: string): { address: string; folder: string } {
  let folder = runFolder(dataDir);
  if (process.platform === 'win32') return { address: `\\\\.\\pipe\\carwash-${newId()}`, folder };
  if (Buffer.byteLength(path.join(folder, 'socket')) > LONGEST_SOCKET_PATH) {
    folder = mkdtempSync(path.join(tmpdir(), 'carwash-'));
  }
  return { address: path.join(folder, 'socket'), folder };
}

/** Lets operator commands reach the database. Only the lock's holder may call it. */
export async function admitGuests(
  dataDir: string,
  openSession: (options: SessionOptions) => Duplex,
): Promise<() => void> {
  const remove = (folder: string) => rmSync(folder, { recursive: true, force: true });
  remove(runFolder(dataDir));
  mkdirSync(runFolder(dataDir), { mode: 0o700 });
  const { address, folder } = privateAddress(dataDir);
  const sessions = new Set<Duplex>();
  const server = net.createServer((socket) => {
    const session = openSession({ stallMs: STALL_MS });
    sessions.add(session);
    socket.once('close', () => session.destroy());
    pipeline(socket, session, socket, () => sessions.delete(session));
  });
  await once(server.listen(address), 'listening');
  writeFileSync(addressFile(dataDir), address);
  return () => {
    server.close();
    for (const session of sessions) session.destroy();
    [folder, runFolder(dataDir)].forEach(remove);
  };
}

/** Where the server that runs on this folder answers, or null if none does. */
export async function findServer(dataDir: string): Promise<string | null> {
  if (!existsSync(addressFile(dataDir))) return null;
  try {
    const address = readFileSync(addressFile(dataDir), 'utf8');
    const probe = net.connect({ path: address });
    await once(probe, 'connect');
    probe.destroy();
    return address;
  } catch {
    return null;
  }
}
