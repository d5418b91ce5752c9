import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { device } from './slices/device';
import { session, shopLost, signedOut } from './slices/session';

const everySlice = combineSlices(api, device, session);

export type RootState = ReturnType<typeof everySlice>;

export const forgetsShop = isAnyOf(signedOut, shopLost);

/** Any slice not named here starts afresh when the shop is left. The API cache resets itself. */
export const rootReducer = (state: RootState | undefined, action: UnknownAction): RootState =>
  everySlice(
    state && forgetsShop(action)
      ? { api: state.api, device: state.device, session: state.session }
      : state,
    action,
  );
