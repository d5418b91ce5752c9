import { setImmediate as nextTick } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { hasOneConnection, prepared, type Db } from './db';

/** One kind of batch, such as reading sessions: those that are ready to run, oldest first. */
type Step = (() => Promise<unknown>)[];

/**
 * Runs one batch at a time, visiting the steps in the order that they joined. That is the order in
 * which a request takes them, so requests that start together stay together and batches stay large.
 */
function createRound() {
  const steps: Step[] = [];
  let running = false;
  async function run() {
    running = true;
    await nextTick();
    while (steps.some((step) => step.length > 0)) {
      for (const step of steps)
        await step
          .shift()?.()
          .then(() => nextTick());
    }
    running = false;
  }
  return { steps, start: () => void (running || run()) };
}

const sharedRounds = new WeakMap<Db, ReturnType<typeof createRound>>();

/** With several connections, each step has a round to itself and they run side by side. */
function roundOn(db: Db) {
  const round = sharedRounds.get(db) ?? createRound();
  if (hasOneConnection(db)) sharedRounds.set(db, round);
  return round;
}

/**
 * Lets requests share one statement, and so one commit: those that arrive while a batch runs make
 * up the next. A lone request waits for nothing.
 */
export function batched<In, Out>(db: Db, run: (inputs: readonly In[]) => Promise<(Out | Error)[]>) {
  const round = roundOn(db);
  const step: Step = [];
  round.steps.push(step);
  let results: Promise<(Out | Error)[]> | undefined;
  const loader = new DataLoader((inputs: readonly In[]) => (results = run(inputs)), {
    cache: false,
    maxBatchSize: 64,
    batchScheduleFn(dispatch) {
      step.push(async () => {
        dispatch();
        await results?.catch(() => undefined);
      });
      round.start();
    },
  });
  return (input: In): Promise<Out> => loader.load(input);
}

/**
 * A prepared statement that reads its batch from the JSON array `$1` under `limit $2`. The limit is
 * always null. Not knowing that, PostgreSQL rates its cached plan far cheaper than a fresh one;
 * otherwise it plans every call afresh for a long while each time that a table grows.
 */
export function batchStatement<Row>(name: string, text: string) {
  const statement = prepared<Row>(name, text);
  return (db: Db, batch: readonly unknown[]) => statement(db, [JSON.stringify(batch), null]);
}
