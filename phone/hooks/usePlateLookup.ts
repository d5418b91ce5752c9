import type { Vehicle } from '@carwash/core/api/customers';
import { useLazyPlateLookupQuery } from '@/store/api/customers';

export type KnownVehicle = Pick<Vehicle, 'id' | 'customerId'>;

/** Gives the plate's vehicle, or null if the shop has none. Rejects with a `Failure`. */
export function usePlateLookup(): (plate: string) => Promise<KnownVehicle | null> {
  const [ask] = useLazyPlateLookupQuery();
  return async (plate) => (await ask({ query: { plate } }).unwrap()).items[0] ?? null;
}
