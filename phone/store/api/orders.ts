import { cancelOrder, confirmOrder, getOrder, listOrders } from '@carwash/core/api/orders';
import { api, read, readPages, write } from '@/store/api';
import { moved } from './ledger';

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: readPages(build, listOrders, ['Order', 'Product']),
    order: read(build, getOrder, ['Order', 'Product']),
    confirmOrder: write(build, confirmOrder, [...moved, 'Order']),
    cancelOrder: write(build, cancelOrder, ['Order', 'Home', 'Activity']),
  }),
});

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  useConfirmOrderMutation,
  useCancelOrderMutation,
} = ordersApi;
