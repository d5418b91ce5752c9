import { readPart, stampsOf, updatePart } from '@carwash/core/saved-list';
import type { ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { stampSum } from '@/services/saved-search';
import { savedListApi } from './api/saved-list';
import type { RootState } from './reducer';
import {
  listDropped,
  partReceived,
  refreshBegan,
  refreshEnded,
  selectKeeper,
} from './slices/saved-list';

const PART_TIMEOUT_MS = 45_000;
const RETRY_AFTER_MS = 2000;

const { savedListCheck, savedPart } = savedListApi.endpoints;

export function keepSavedList({ startListening }: ListenerMiddlewareInstance<RootState>): void {
  // One part at a time, and each is kept as it comes, so a lost signal costs one request.
  startListening({
    matcher: savedListCheck.matchFulfilled,
    async effect({ payload: { sums, edge, groups }, meta }, listener) {
      const { dispatch, getState, pause, delay } = listener;
      const staffId = selectKeeper(getState());
      const check = savedListCheck.select()(getState());
      // An answer that was on its way during a sign-out belongs to nobody.
      if (!staffId || check.requestId !== meta.requestId) return;
      listener.cancelActiveListeners();
      const asOf = new Date(meta.fulfilledTimeStamp).toISOString();
      const isWiped = () => getState().savedList.staffId !== staffId;
      dispatch(refreshBegan({ staffId, groups }));

      for (const [part, sum] of sums.entries()) {
        // Reading a part for the first time takes a few milliseconds, so taps get a turn between.
        await delay(0);
        if (isWiped()) return;
        const saved = getState().savedList.parts[part];
        if ((saved ? stampSum(saved) : 0) === sum) continue;
        const before = readPart(saved?.text);
        const held = stampsOf(before)
          .map((stamp) => stamp.toString(36))
          .join('.');
        const call = { query: { ...edge, part, held }, timeoutMs: PART_TIMEOUT_MS };
        const download = () => pause(dispatch(savedPart.initiate(call, { track: false })));
        const data = (await download()).data ?? (await delay(RETRY_AFTER_MS).then(download)).data;
        if (!data || isWiped()) return;
        dispatch(partReceived({ part, text: updatePart(before, data), asOf }));
      }
      dispatch(refreshEnded(asOf));
    },
  });

  // Finishes a wipe that the app's closing cut short.
  startListening({
    type: REHYDRATE,
    effect(_, { dispatch, getState }) {
      const state = getState() as RootState & { _persist?: { rehydrated: boolean } };
      const { staffId } = state.savedList;
      const isStray = staffId && staffId !== selectKeeper(state);
      if (state._persist?.rehydrated && isStray) dispatch(listDropped());
    },
  });
}
