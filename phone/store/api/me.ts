import { getMe, signOut } from '@carwash/core/api/accounts';
import { api, read, write } from '@/store/api';

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, getMe, ['Me']),
    endSession: write(build, signOut, []),
  }),
});

export const { useMeQuery, useEndSessionMutation } = meApi;
