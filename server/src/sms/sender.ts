import { setTimeout as sleep } from 'node:timers/promises';
import type { Channel } from '@carwash/core/api/messages';
import { now } from '../clock';
import type { Context } from '../context';
import { repeat, type Worker } from '../worker';
import { ANSWER_TIMEOUT_MS } from './gateway';
import { claimMessages, markFailed, markSent, type Claimed, type Failure } from './outbox';

/** Messages of one channel under way in one process. One shop's backlog cannot take every place. */
export const SENDING_LIMITS = { inAll: 128, perShop: 32 };

const POLL_MS = 500;
/** Busy rounds are this far apart, so that two statements serve many charges. */
const GATHER_MS = 25;
const RETRY_PAUSES_MS = [250, 1000, 2000, 4000];
/** Counted from the charge, so that a backlog behind a dead gateway fails quickly too. */
const RETRY_WINDOW_MS = 10_000;

/** No live process holds a claim this long. */
export const ABANDONED_AFTER_MS = RETRY_WINDOW_MS + ANSWER_TIMEOUT_MS + 5000;

export type Attempt =
  | { sent: true; remoteId?: string }
  | {
      sent: false;
      reason: Failure['reason'];
      /** It certainly did not leave, and might yet. */
      tryLater?: boolean;
      /** For the operator's log. It names no recipient and no secret. */
      detail?: string;
    };

/** Makes one attempt at a message of its channel, and never rejects. */
export type Courier = (message: Claimed) => Promise<Attempt>;

async function deliver(courier: Courier, message: Claimed, stopping: AbortSignal) {
  const lastTryAt = Date.parse(message.createdAt) + RETRY_WINDOW_MS;
  let attempt = await courier(message);
  for (const pauseMs of RETRY_PAUSES_MS) {
    const worthRetrying =
      !attempt.sent && attempt.tryLater && now().getTime() + pauseMs < lastTryAt;
    if (!worthRetrying || stopping.aborted) break;
    await sleep(pauseMs);
    attempt = await courier(message);
  }
  return attempt;
}

/**
 * Empties one channel of the outbox. Each channel has its own sender, so trouble in one holds up
 * no other. No database connection is held while a courier waits.
 */
export function startSender(context: Context, channel: Channel, courier: Courier): Worker {
  const { db, log, signals } = context;
  const underWay = new Map<Claimed, Promise<void>>();
  const outcomes = new Map<string, Attempt>();

  /** An outcome is forgotten only once it is stored, so it outlasts a database outage. */
  async function record() {
    const ended = [...outcomes].map(([id, outcome]) => ({ id, ...outcome }));
    const sent = ended.filter((each) => each.sent);
    const failures = ended.filter((each) => !each.sent);
    await markSent(db, sent);
    await markFailed(db, failures);
    for (const { id } of ended) outcomes.delete(id);
  }

  function start(message: Claimed, stopping: AbortSignal) {
    const ended = deliver(courier, message, stopping).then((outcome) => {
      if (!outcome.sent && outcome.detail) {
        const { reason, detail } = outcome;
        log.warn({ messageId: message.id, channel, reason, detail }, 'a message was not taken');
      }
      outcomes.set(message.id, outcome);
      underWay.delete(message);
      rounds.wake();
    });
    underWay.set(message, ended);
  }

  const rounds = repeat(`sending by ${channel}`, POLL_MS, log, async (stopping) => {
    await record();
    const claimed = await claimMessages(db, channel, underWay.keys(), SENDING_LIMITS);
    for (const message of claimed) start(message, stopping);
    await sleep(GATHER_MS);
  });
  signals.on(`queued:${channel}`, rounds.wake);

  return {
    wake: rounds.wake,
    async stop() {
      signals.off(`queued:${channel}`, rounds.wake);
      await rounds.stop();
      await Promise.all(underWay.values());
      await record().catch((err: unknown) => log.error({ err }, 'recording messages failed'));
    },
  };
}
