import { asFailure, type Failure } from './failures';

const CHECK_FOR_MS = 30_000;
const PAUSE_MS = 1500;
const LONGEST_CHECK_MS = 6000;

export type Verdict<Result> =
  | { phase: 'settled'; result: Result }
  | { phase: 'refused'; failure: Failure }
  | { phase: 'unknown' };

type Attempt<Result> = (timeoutMs?: number) => Promise<Result>;

/** `unexpected` includes a request that the app itself cut off after it had left. */
const mayHaveCommitted = ({ code, status = 0 }: Failure) =>
  code === 'no_answer' || code === 'unexpected' || status >= 500;

/** These stop a request before its key is looked up, so they say nothing of an earlier one. */
const missesTheKey = ({ code }: Failure) => ['offline', 'too_many', 'signed_out'].includes(code);

export const sendOnce = <Result>(attempt: Attempt<Result>, timeoutMs?: number) =>
  attempt(timeoutMs).then(
    (result): Verdict<Result> => ({ phase: 'settled', result }),
    (error: unknown): Verdict<Result> => {
      const failure = asFailure(error);
      return mayHaveCommitted(failure) ? { phase: 'unknown' } : { phase: 'refused', failure };
    },
  );

/** Repeats a keyed request that got no answer, until the server says what became of it. */
export async function findOut<Result>(
  attempt: Attempt<Result>,
  stillWanted: () => boolean,
): Promise<Verdict<Result>> {
  const deadline = Date.now() + CHECK_FOR_MS;
  for (let left = CHECK_FOR_MS; left > 0 && stillWanted(); left = deadline - Date.now()) {
    const verdict = await sendOnce(attempt, Math.min(left, LONGEST_CHECK_MS));
    if (verdict.phase === 'settled') return verdict;
    if (verdict.phase === 'refused' && !missesTheKey(verdict.failure)) return verdict;
    await new Promise((resume) => setTimeout(resume, PAUSE_MS));
  }
  return { phase: 'unknown' };
}
