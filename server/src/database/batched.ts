import DataLoader from 'dataloader';

/**
 * Lets requests share one statement, and so one commit: those that arrive while a batch runs make
 * up the next. A lone request waits for nothing.
 */
export function batched<In, Out>(run: (inputs: readonly In[]) => Promise<(Out | Error)[]>) {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader(
    (inputs: readonly In[]) => {
      const results = run(inputs);
      running = results.catch(() => undefined);
      return results;
    },
    {
      cache: false,
      maxBatchSize: 64,
      batchScheduleFn: (dispatch) => void running.then(() => setImmediate(dispatch)),
    },
  );
  return (input: In): Promise<Out> => loader.load(input);
}
