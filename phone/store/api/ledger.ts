import * as routes from '@carwash/core/api/ledger';
import { api, read, write, type Tag } from '@/store/api';

export const moved: Tag[] = ['Customer', 'Transaction', 'Home', 'Analytics', 'Messaging'];

// The catalogue is read again too, since a refusal may mean that a price has changed.
export const {
  useCardQuery,
  useTransactionQuery,
  useIssueCardMutation,
  useRedeemCardMutation,
  useTopUpCardMutation,
  useRefundCardMutation,
  useSellCashWashMutation,
  useReverseTransactionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    card: read(build, routes.getCard, ['Customer']),
    transaction: read(build, routes.getTransaction, ['Transaction']),
    issueCard: write(build, routes.issueCard, [...moved, 'Product']),
    topUpCard: write(build, routes.topUpCard, [...moved, 'Product']),
    redeemCard: write(build, routes.redeemCard, [...moved, 'Service']),
    sellCashWash: write(build, routes.sellCashWash, [...moved, 'Service']),
    refundCard: write(build, routes.refundCard, moved),
    reverseTransaction: write(build, routes.reverseTransaction, moved),
  }),
});
