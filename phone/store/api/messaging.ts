import * as routes from '@carwash/core/api/messages';
import { api, read, readPages, write } from '@/store/api';

export const {
  useMessagingQuery,
  useChangeMessagingMutation,
  useTopUpMessagingMutation,
  useSmsStatementInfiniteQuery,
  useMessageLogInfiniteQuery,
  useResendTextMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    messaging: read(build, routes.getMessaging, ['Messaging']),
    changeMessaging: write(build, routes.changeMessaging, ['Messaging', 'Me']),
    topUpMessaging: write(build, routes.topUpMessaging, ['Messaging', 'Me']),
    smsStatement: readPages(build, routes.getSmsStatement, ['Messaging']),
    messageLog: readPages(build, routes.listMessages, ['Messaging']),
    resendText: write(build, routes.resendText, ['Messaging', 'Me', 'Transaction']),
  }),
});
