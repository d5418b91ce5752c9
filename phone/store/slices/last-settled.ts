import type { Transaction } from '@carwash/core/api/ledger';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { ledgerApi } from '../api/ledger';
import { ordersApi } from '../api/orders';

const { issueCard, topUpCard, redeemCard, sellCashWash, refundCard } = ledgerApi.endpoints;

const isSettled = isAnyOf(
  issueCard.matchFulfilled,
  topUpCard.matchFulfilled,
  redeemCard.matchFulfilled,
  sellCashWash.matchFulfilled,
  refundCard.matchFulfilled,
  ordersApi.endpoints.confirmOrder.matchFulfilled,
);

/** What the latest sale answered, so that its receipt need not wait for a second request. */
export const lastSettled = createSlice({
  name: 'lastSettled',
  initialState: null as Transaction | null,
  reducers: {},
  extraReducers: (cases) => void cases.addMatcher(isSettled, (_, sale) => sale.payload.transaction),
});
