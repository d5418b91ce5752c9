import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const pull = () => {
    setRefreshing(true);
    void Promise.resolve(refresh()).finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} />;
}
