import { destination, pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** Only these parts of an error: a database error's other fields quote rows, phones included. */
const err = ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
  name,
  code,
  message,
  stack,
});

// A write per request costs a tenth of a charge, so lines go out in blocks, and at exit.
const BLOCKS = { sync: false, minLength: 4096, periodicFlush: 500, maxLength: 4 * 1024 * 1024 };

function stderr() {
  const stream = destination({ dest: 2, ...BLOCKS });
  // A log on a full disk loses lines. It must not stop the server, nor retry for ever at exit.
  return stream.on('error', () => (stream.flushSync = () => undefined));
}

/** JSON lines on stderr, which leaves stdout to a command's result. */
export const createLog = (settings: Settings): Logger =>
  pino({ level: settings.LOG_LEVEL, serializers: { err } }, stderr());
