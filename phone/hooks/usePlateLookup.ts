import type { Vehicle } from '@carwash/core/api/customers';
import { isOnline } from '@/services/connection';
import { failureOf, isOutOfReach } from '@/services/failures';
import { savedVehicle } from '@/services/saved-search';
import { useLazyPlateLookupQuery, usePrefetch } from '@/store/api/customers';
import { useSavedList } from './useSavedList';

/** How long the server gets when the phone has an answer of its own. */
const PATIENCE_MS = 2500;

type KnownVehicle = Pick<Vehicle, 'id' | 'customerId'>;

/**
 * Gives the plate's vehicle, from the saved list if the server is out of reach. Only the server
 * can say that the shop has none, which is null. Rejects with a `Failure`.
 */
export function usePlateLookup(): (plate: string) => Promise<KnownVehicle | null> {
  const [ask] = useLazyPlateLookupQuery();
  const prefetchCustomer = usePrefetch('customer', { force: true });
  const { parts, asOf } = useSavedList();
  return async (plate) => {
    const saved = savedVehicle(parts, plate);
    if (saved && !isOnline()) return saved;
    // The saved owner is nearly always right, and asking for them now saves a round trip.
    if (saved) void prefetchCustomer({ params: { id: saved.customerId } });
    return ask({ query: { plate }, timeoutMs: saved && PATIENCE_MS })
      .unwrap()
      .then(
        ({ items }) => items[0] ?? null,
        (error: unknown) => {
          if (!asOf || !isOutOfReach(error)) throw error;
          // eslint-disable-next-line @typescript-eslint/only-throw-error -- as RTK Query's are
          if (!saved) throw failureOf('not_saved');
          return saved;
        },
      );
  };
}
