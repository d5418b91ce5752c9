import pg from 'pg';

/** SQLSTATE: connection trouble, exhausted resources, timeouts and shutdown, I/O, a standby. */
const unavailableStates = /^(08|53|57|58|25006|25P03)/;
const networkCodes = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);
/** `pg` and Kysely give these no code. */
const lostConnection =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client (has encountered a connection error|was closed)|Cannot use a pool after|driver has already been destroyed)/;

/** The database, not the request, is at fault. A write may or may not have been committed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return unavailableStates.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  // A stopped PostgreSQL removes its socket file.
  const socketGone = code === 'ENOENT' && syscall === 'connect';
  return networkCodes.has(code) || socketGone || lostConnection.test(error.message);
}

export const violates = (error: unknown, constraintName: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraintName;
