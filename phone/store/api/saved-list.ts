import { checkSavedList, getSavedPart } from '@carwash/core/api/customers';
import { api, read, write } from '@/store/api';

export const savedListApi = api.injectEndpoints({
  endpoints: (build) => ({
    savedListCheck: read(build, checkSavedList, ['Customer', 'Group']),
    // As a mutation, because the API cache must not keep a second copy.
    savedPart: write(build, getSavedPart, []),
  }),
});
