import { hash } from 'node:crypto';
import type { Settlement } from '@carwash/core/api/ledger';
import { REPEAT_WINDOW_MS } from '@carwash/core/charging';
import { found, Refusal } from '@carwash/core/refusals';
import { shopDay } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Context } from '../context';
import { violates } from '../database/errors';
import type { Member } from '../http/caller';
import { toSettlement } from './answers';
import { accessCards } from './cards';
import { createFactsReader, type Facts } from './facts';
import { toPosting, type Decision, type Operation } from './operation';
import { createPoster, post, type Posting } from './post';
import { isKnownKey } from './request-keys';
import type { TransactionRow } from './tables';

/** A try fails only because another charge on the customer succeeded. */
const MOST_TRIES = 500;

const unsaved = ({ newCustomer }: Operation): Facts['customer'] =>
  newCustomer ? { ...newCustomer, linked: false, lastVisitAt: null, version: 0 } : null;

/** Runs a money operation exactly once: read the facts, apply the rule, write if nothing moved. */
export function createSettler({ db, signals }: Context) {
  const readFacts = createFactsReader(db);
  const postInBatch = createPoster(db);

  async function replay(entry: TransactionRow, requestHash: string) {
    if (entry.requestHash !== requestHash) throw new Refusal('key_reused');
    const card = await db
      .selectFrom('cards')
      .selectAll()
      .where('id', '=', entry.cardId)
      .executeTakeFirst();
    return toSettlement(entry, card ?? null);
  }

  async function write(posting: Posting, { beforehand, alongside }: Decision) {
    if (!beforehand && !alongside) return postInBatch(posting);
    return db.transaction().execute(async (trx) => {
      await beforehand?.(trx);
      const [written] = await post(trx, [posting]);
      if (written) await alongside?.(trx, posting.entry);
      return written;
    });
  }

  return async (caller: Member, requestKey: string, operation: Operation): Promise<Settlement> => {
    const { shopId, id: staffId } = caller.staff;
    const requestHash = hash('sha256', JSON.stringify(operation.request), 'base64url');
    const guardsRepeats = operation.allowRepeat !== true;

    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const repeatsSince = guardsRepeats
        ? new Date(now().getTime() - REPEAT_WINDOW_MS).toISOString()
        : null;
      const facts = await readFacts({
        shopId,
        staffId,
        requestKey,
        repeatsSince,
        ...operation.names,
      });
      if (facts.earlier) return replay(facts.earlier, requestHash);
      try {
        const at = now();
        const customer = found(facts.customer ?? unsaved(operation));
        const decision = await operation.decide(facts, shopDay(at), at.toISOString());
        const { amountFen } = decision.movement;
        if ((operation.expectedAmountFen ?? amountFen) !== amountFen) {
          throw new Refusal('amount_changed', { amountFen });
        }
        if (facts.repeated) throw new Refusal('repeat_charge', { previous: facts.repeated });

        const posting = toPosting(
          decision,
          { ...facts, customer },
          { caller, requestKey, requestHash, at },
        );
        if (!(await write(posting, decision))) continue;
        if (posting.notice?.reason === null) signals.emit('queued:sms');
        if (posting.accountNotice) signals.emit('queued:oa');
        return toSettlement(posting.entry, posting.card);
      } catch (error) {
        if (violates(error, 'transactions_key')) continue;
        if (!(error instanceof Refusal)) throw error;
        // The reason for refusing may be this same request, sent twice.
        if (await isKnownKey(db, staffId, requestKey)) continue;
        if (facts.card) await accessCards(db, [facts.card]);
        throw error;
      }
    }
    throw new Refusal('unavailable');
  };
}
