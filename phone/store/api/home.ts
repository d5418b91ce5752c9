import { getHome } from '@carwash/core/api/home';
import type { Answer } from '@carwash/core/api/route';
import { api, read } from '@/store/api';

export type Today = Answer<typeof getHome>;

export const { useHomeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    home: read(build, getHome, ['Home', 'Me', 'Transaction', 'Customer', 'Messaging']),
  }),
});
