import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Refusal } from '@carwash/core/refusals';
import type { ReaderAnswer } from './plate-reader';
import type { Reading } from './reader/spell';

// The source and the bundle both have the reader beside this file.
const EXTENSION = extname(import.meta.url);
const PROGRAM = new URL(`./plate-reader${EXTENSION}`, import.meta.url);

const PATIENCE_MS = 30_000;
export const MOST_WAITING = 32;

const start = () =>
  fork(PROGRAM, {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });

async function ask(child: ChildProcess, photo: Buffer): Promise<ReaderAnswer> {
  const ended = new AbortController();
  const giveUp = () => ended.abort(new Error('The plate reader stopped or hung'));
  const timer = setTimeout(giveUp, PATIENCE_MS);
  child.once('exit', giveUp);
  try {
    child.send(photo);
    const [answer] = (await once(child, 'message', ended)) as [ReaderAnswer];
    return answer;
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  } finally {
    clearTimeout(timer);
    child.off('exit', giveUp);
  }
}

/** Reads one photo at a time in a process that starts with the first photo, and after a crash. */
export function createReaderProcess() {
  let child: ChildProcess | undefined;
  let line: Promise<unknown> = Promise.resolve();
  const waiting: string[] = [];

  function running(): ChildProcess {
    // `ask` reports a failure. One that comes between photos must not end the server.
    if (!child?.connected || child.killed) child = start().on('error', () => undefined);
    return child;
  }

  async function read(shopId: string, photo: Buffer): Promise<Reading[]> {
    // One shop's burst leaves room in the line for the others.
    const own = waiting.filter((id) => id === shopId).length;
    if (waiting.length >= MOST_WAITING || own >= MOST_WAITING / 2)
      throw new Refusal('reader_busy', { retryAfterSeconds: 2 });
    waiting.push(shopId);
    const turn = line.then(() => ask(running(), photo)).finally(() => waiting.shift());
    line = turn.catch(() => undefined);
    const answer = await turn;
    if ('refusal' in answer) throw new Refusal(...answer.refusal);
    return answer.readings;
  }

  async function stop() {
    await line;
    child?.kill('SIGKILL');
  }

  return { read, stop };
}
