import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { device } from './slices/device';
import { lastSettled } from './slices/last-settled';
import { savedList } from './slices/saved-list';
import { forgetsShop, session } from './slices/session';

const everySlice = combineSlices(api, device, session, lastSettled, { savedList });

export type RootState = ReturnType<typeof everySlice>;

/** Any slice not named here starts afresh when the shop is left. The API cache and the saved list reset themselves. */
export const rootReducer = (state: RootState | undefined, action: UnknownAction): RootState =>
  everySlice(
    state && forgetsShop(action)
      ? { api: state.api, device: state.device, session: state.session, savedList: state.savedList }
      : state,
    action,
  );
