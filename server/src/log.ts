import { destination, pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** Only these parts of an error: a database error's other fields quote rows, phones included. */
const err = ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
  name,
  code,
  message,
  stack,
});

/** JSON lines on stderr, which leaves stdout to a command's result. */
export const createLog = (settings: Settings): Logger =>
  pino({ level: settings.LOG_LEVEL, serializers: { err } }, destination(2));
