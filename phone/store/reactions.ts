import { may } from '@carwash/core/permissions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';
import { asFailure } from '@/services/failures';
import { api } from './api';
import { meApi } from './api/me';
import type { RootState } from './reducer';
import { keepSavedList } from './saved-list-sync';
import { activeShopId, forgetsShop, meReceived, shopLost } from './slices/session';

export const PERSIST_KEY = 'carwash';

export const reactions = createListenerMiddleware<RootState>();

keepSavedList(reactions);

reactions.startListening({
  matcher: meApi.endpoints.me.matchFulfilled,
  effect({ payload: me, meta }, { dispatch, getState }) {
    const state = getState();
    // An answer that was on its way during a sign-out belongs to nobody.
    if (meApi.endpoints.me.select()(state).requestId !== meta.requestId) return;
    const held = state.session.me;
    dispatch(meReceived(me));
    if (!activeShopId(held)) return;
    const lostCustomers = may(held?.staff, 'customers') && !may(me.staff, 'customers');
    if (activeShopId(held) !== activeShopId(me) || lostCustomers) {
      dispatch(shopLost());
    } else if (held?.staff?.permissions.join() !== me.staff?.permissions.join()) {
      // What these answers hold depends on who asks.
      dispatch(api.util.invalidateTags(['Home', 'Customer', 'Transaction']));
    }
  },
});

// A refusal by permission or plan means that the app's idea of either is out of date.
reactions.startListening({
  predicate: (action) => isRejectedWithValue(action),
  effect(action, { dispatch }) {
    const { code } = asFailure(action.payload);
    const outOfDate = code === 'no_permission' || code === 'read_only';
    if (outOfDate && !meApi.endpoints.me.matchRejected(action)) {
      dispatch(api.util.invalidateTags(['Me']));
    }
  },
});

reactions.startListening({
  matcher: forgetsShop,
  async effect(_, { dispatch }) {
    dispatch(api.util.resetApiState());
    const keys = await AsyncStorage.getAllKeys();
    const aboutShop = keys.filter((key) => key !== `persist:${PERSIST_KEY}`);
    await Promise.all(aboutShop.map((key) => AsyncStorage.removeItem(key)));
  },
});
