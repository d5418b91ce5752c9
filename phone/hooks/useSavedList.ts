import { useEffect } from 'react';
import { keepAppCopy } from '@/services/app-copy';
import { nextTurn, openPart } from '@/services/saved-search';
import { savedListApi } from '@/store/api/saved-list';
import { useAppSelector } from '@/store/hooks';
import { selectKeeper, selectSavedList } from '@/store/slices/saved-list';

const REFRESH_MS = 120_000;

/** Empty, and without an `asOf`, until something has been downloaded. */
export const useSavedList = () => useAppSelector(selectSavedList);

/** Each answer starts a refresh: see `keepSavedList`. */
export function useSavedListUpkeep(): void {
  const keeper = useAppSelector(selectKeeper);
  const { parts, asOf } = useSavedList();
  savedListApi.endpoints.savedListCheck.useQuerySubscription(undefined, {
    skip: !keeper,
    pollingInterval: REFRESH_MS,
    skipPollingIfUnfocused: true,
  });

  // The list is no use unless the app starts. A copy that fails is tried again at the next refresh.
  useEffect(() => {
    if (asOf) keepAppCopy().catch(() => undefined);
  }, [asOf]);

  // Read ahead, so that the first keystroke finds the list ready.
  useEffect(() => {
    const stop = new AbortController();
    async function readAhead() {
      for (const part of Object.values(parts)) {
        await nextTurn();
        if (stop.signal.aborted) return;
        openPart(part);
      }
    }
    void readAhead();
    return () => stop.abort();
  }, [parts]);
}
