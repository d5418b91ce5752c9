import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { entry, header, type Entry, type Header } from './format';

/** Not `readline`, which reads ahead of a slow consumer and splits at Unicode's line separators. */
async function* linesOf(file: string): AsyncGenerator<unknown> {
  // A failure of either stream ends the loop below with its error.
  const text = pipeline(createReadStream(file), createGunzip(), () => undefined).setEncoding(
    'utf8',
  );
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + (lines[0] ?? '');
    unfinished = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line);
  }
}

function unreadable(file: string, cause: unknown): Error {
  if (cause instanceof Error && 'syscall' in cause) {
    return new Error(`cannot read ${file}: ${cause.message}`, { cause });
  }
  return new Error(`${file} is damaged, cut short, or not a carwash backup`, { cause });
}

export async function readHeader(file: string): Promise<Header> {
  const lines = linesOf(file);
  try {
    return header.parse((await lines.next()).value);
  } catch (cause) {
    throw unreadable(file, cause);
  } finally {
    await lines.return(undefined);
  }
}

/** Ends normally only if the whole file was there. */
export async function* readEntries(file: string): AsyncGenerator<Entry> {
  const lines = linesOf(file);
  let rows = 0;
  let promised: number | undefined;
  try {
    await lines.next();
    for await (const line of lines) {
      const next = entry.parse(line);
      if ('rows' in next) rows += next.rows.length;
      if ('endAfterRows' in next) promised = next.endAfterRows;
      yield next;
    }
  } catch (cause) {
    throw unreadable(file, cause);
  }
  if (rows !== promised) throw unreadable(file, 'rows are missing');
}
