import * as routes from '@carwash/core/api/ledger';
import { api, read, write, type Tag } from '@/store/api';

/** Not Analytics, which is read again whenever its tab comes into view. */
export const moved: Tag[] = ['Customer', 'Transaction', 'Home', 'Messaging'];

// A refusal may mean that a price has changed, so the catalogue is then read again too.
export const ledgerApi = api.injectEndpoints({
  endpoints: (build) => ({
    card: read(build, routes.getCard, ['Customer']),
    transaction: read(build, routes.getTransaction, ['Transaction']),
    issueCard: write(build, routes.issueCard, moved, ['Product']),
    topUpCard: write(build, routes.topUpCard, moved, ['Product']),
    redeemCard: write(build, routes.redeemCard, moved, ['Service']),
    sellCashWash: write(build, routes.sellCashWash, moved, ['Service']),
    refundCard: write(build, routes.refundCard, moved),
    reverseTransaction: write(build, routes.reverseTransaction, moved),
  }),
});

export const {
  useCardQuery,
  useTransactionQuery,
  useIssueCardMutation,
  useRedeemCardMutation,
  useTopUpCardMutation,
  useRefundCardMutation,
  useSellCashWashMutation,
  useReverseTransactionMutation,
} = ledgerApi;
