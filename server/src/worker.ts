import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { messageOf } from './error-message';

export interface Worker {
  /** Runs again now, without waiting out the interval. */
  wake(): void;
  /** Resolves once the current run has ended. */
  stop(): Promise<void>;
}

/**
 * Runs `work` now and after each pause, never overlapping itself, and outlives its failures.
 * Other processes run the same work, so it must claim what it does in the database.
 */
export function repeat(
  name: string,
  pauseMs: number,
  log: Logger,
  work: (stopping: AbortSignal) => Promise<void>,
): Worker {
  const stopping = new AbortController();
  let alarm = new AbortController();
  let lastFault: string | undefined;

  const running = (async () => {
    while (!stopping.signal.aborted) {
      alarm = new AbortController();
      try {
        await work(stopping.signal);
        lastFault = undefined;
      } catch (err) {
        // An outage is logged once, not on every round.
        if (messageOf(err) !== lastFault) log.error({ err }, `${name} failed`);
        lastFault = messageOf(err);
      }
      await sleep(pauseMs, undefined, { signal: alarm.signal }).catch(() => undefined);
    }
  })();

  return {
    // Without a reason, every call would build an exception and its stack.
    wake: () => alarm.abort('woken'),
    stop() {
      stopping.abort();
      alarm.abort();
      return running;
    },
  };
}
