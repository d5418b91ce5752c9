import { setTimeout as sleep } from 'node:timers/promises';
import type { TextReason } from '@carwash/core/api/messages';
import { now } from '../clock';
import type { Context } from '../context';
import { repeat, type Worker } from '../worker';
import { ANSWER_TIMEOUT_MS, type Gateway } from './gateway';
import { claimTexts, markFailed, markSent, type ClaimedText } from './outbox';
import { reportUrl } from './reports';

/** Texts under way in one process. One shop's backlog cannot take every place. */
export const SENDING_LIMITS = { inAll: 128, perShop: 32 };

const POLL_MS = 500;
/** Busy rounds are this far apart, so that two statements serve many charges. */
const GATHER_MS = 25;
const RETRY_PAUSES_MS = [250, 1000, 2000, 4000];
/** Counted from the charge, so that a backlog behind a dead gateway fails quickly too. */
const RETRY_WINDOW_MS = 10_000;

/** No live process holds a claim this long. */
export const ABANDONED_AFTER_MS = RETRY_WINDOW_MS + ANSWER_TIMEOUT_MS + 5000;

type Outcome = 'sent' | TextReason;

async function deliver(
  context: Context,
  gateway: Gateway,
  { id, recipient, body, createdAt }: ClaimedText,
  stopping: AbortSignal,
): Promise<Outcome> {
  const text = { to: recipient, text: body, reportUrl: reportUrl(context, id) };
  const lastTryAt = Date.parse(createdAt) + RETRY_WINDOW_MS;
  let submission = await gateway.submit(text);
  for (const pauseMs of RETRY_PAUSES_MS) {
    const worthRetrying =
      submission.result === 'try_later' && now().getTime() + pauseMs < lastTryAt;
    if (!worthRetrying || stopping.aborted) break;
    await sleep(pauseMs);
    submission = await gateway.submit(text);
  }
  if (submission.result === 'accepted') return 'sent';
  context.log.warn({ messageId: id, ...submission }, 'the SMS gateway did not take a text');
  return submission.result === 'try_later' ? 'unreachable' : submission.result;
}

/** Empties the outbox into the gateway. No database connection is held while the gateway is asked. */
export function startSender(context: Context, gateway: Gateway | null): Worker {
  const { db, log, signals } = context;
  const underWay = new Map<ClaimedText, Promise<void>>();
  const outcomes = new Map<string, Outcome>();

  /** An outcome is forgotten only once it is stored, so it outlasts a database outage. */
  async function record() {
    const ended = [...outcomes];
    const sent = ended.flatMap(([id, outcome]) => (outcome === 'sent' ? [id] : []));
    const failures = ended.flatMap(([id, reason]) => (reason === 'sent' ? [] : [{ id, reason }]));
    await markSent(db, sent);
    await markFailed(db, failures);
    for (const [id] of ended) outcomes.delete(id);
  }

  function start(text: ClaimedText, stopping: AbortSignal) {
    const delivery = gateway
      ? deliver(context, gateway, text, stopping)
      : Promise.resolve<Outcome>('no_gateway');
    const ended = delivery.then((outcome) => {
      outcomes.set(text.id, outcome);
      underWay.delete(text);
      rounds.wake();
    });
    underWay.set(text, ended);
  }

  const rounds = repeat('sending texts', POLL_MS, log, async (stopping) => {
    await record();
    for (const text of await claimTexts(db, underWay.keys(), SENDING_LIMITS)) start(text, stopping);
    await sleep(GATHER_MS);
  });
  signals.on('queued', rounds.wake);

  return {
    wake: rounds.wake,
    async stop() {
      signals.off('queued', rounds.wake);
      await rounds.stop();
      await Promise.all(underWay.values());
      await record().catch((err: unknown) => log.error({ err }, 'recording texts failed'));
    },
  };
}
