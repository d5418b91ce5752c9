import { onMassSendReport } from '../broadcasts/results';
import type { Db } from '../database/db';
import type { Elements } from './envelope';
import { onFollow, onScan, onUnfollow } from './followers';

/** Runs once for each event, inside a transaction. Text that it gives is the reply to the follower. */
type EventHandler = (
  trx: Db,
  shopId: string,
  event: Elements,
) => Promise<string | undefined> | Promise<void>;

/** By the event's `Event` element. */
export const eventHandlers = new Map<string, EventHandler>([
  ['subscribe', onFollow],
  ['SCAN', onScan],
  ['unsubscribe', onUnfollow],
  ['MASSSENDJOBFINISH', onMassSendReport],
]);
