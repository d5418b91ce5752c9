import { useProductsQuery, useServicesQuery } from '@/store/api/catalogue';
import { useMay } from './useMay';

const FRESH_SECONDS = 60;

const unread = {
  selectFromResult: () => ({}),
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: false,
};

/** Fetches what Wash and Issue card list while the car is being found, so they open at once. */
export function useWarmCatalogue(): void {
  const may = useMay();
  const sells = may('issue');
  useServicesQuery({ query: { archived: 'true' } }, { ...unread, skip: !sells && !may('redeem') });
  useProductsQuery(undefined, { ...unread, skip: !sells });
}
