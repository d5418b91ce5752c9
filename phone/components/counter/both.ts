import type { QueryState } from '@/components/Loaded';

/** Two queries as one, which has its data once both have. */
export const both = <A, B>(a: QueryState<A>, b: QueryState<B>): QueryState<[A, B]> => ({
  currentData: a.currentData && b.currentData ? [a.currentData, b.currentData] : undefined,
  error: a.error ?? b.error,
  isFetching: a.isFetching || b.isFetching,
  refetch: () => [a.refetch(), b.refetch()],
});
