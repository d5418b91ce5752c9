import { getHome } from '@carwash/core/api/home';
import { api, read } from '@/store/api';

export const { useHomeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    home: read(build, getHome, ['Home', 'Transaction', 'Customer', 'Messaging']),
  }),
});
