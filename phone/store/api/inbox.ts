import { listInbox, markRead } from '@carwash/core/api/inbox';
import { api, read, readPages, write } from '@/store/api';

export const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    newestNotices: read(build, listInbox, ['Inbox']),
    inbox: readPages(build, listInbox, ['Inbox']),
    markRead: write(build, markRead, ['Inbox']),
  }),
});

/** The bell and the poller share this page, so each poll also updates the unread count. */
export const NEWEST = { query: { limit: 10 } };

export const { useNewestNoticesQuery, useInboxInfiniteQuery, useMarkReadMutation } = inboxApi;
