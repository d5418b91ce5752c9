import DataLoader from 'dataloader';

/**
 * Lets requests that arrive in one turn of the event loop share one statement, and so one commit.
 * A lone request waits for nothing.
 */
export function batched<In, Out>(run: (inputs: readonly In[]) => Promise<(Out | Error)[]>) {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: 64,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input: In): Promise<Out> => loader.load(input);
}
