import * as routes from '@carwash/core/api/broadcasts';
import { api, read, readPages, write } from '@/store/api';

export const {
  useBroadcastsInfiniteQuery,
  useAudienceQuery,
  useAddBroadcastMutation,
  useCancelBroadcastMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    broadcasts: readPages(build, routes.listBroadcasts, ['Broadcast']),
    audience: read(build, routes.getAudience, ['Broadcast', 'Customer']),
    addBroadcast: write(build, routes.addBroadcast, ['Broadcast', 'Activity']),
    cancelBroadcast: write(build, routes.cancelBroadcast, ['Broadcast', 'Activity']),
  }),
});
