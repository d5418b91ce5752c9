import { useAppSelector } from '@/store/hooks';

const unknown = { user: null, staff: null, shop: null };

/** The account, staff record and shop as last heard from the server. */
export const useMe = () => useAppSelector((state) => state.session.me) ?? unknown;
