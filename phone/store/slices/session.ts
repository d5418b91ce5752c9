import type { getMe } from '@carwash/core/api/accounts';
import type { Answer } from '@carwash/core/api/route';
import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export type Me = Answer<typeof getMe>;

interface Session {
  token: string | null;
  /** The last answer of `/me`, kept so that the app opens without a connection. */
  me: Me | null;
}

const nobody: Session = { token: null, me: null };

export const session = createSlice({
  name: 'session',
  initialState: nobody,
  reducers: {
    signedIn: (_, { payload: token }: PayloadAction<string>) => ({ token, me: null }),
    signedOut: () => nobody,
    meReceived: (state, { payload: me }: PayloadAction<Me>) => ({ ...state, me }),
  },
});

export const { signedIn, signedOut, meReceived } = session.actions;

/** Still signed in, but no longer allowed the shop data that the phone holds. */
export const shopLost = createAction('session/shopLost');

export const forgetsShop = isAnyOf(signedOut, shopLost);

export const activeShopId = (me: Me | null) => (me?.staff?.active ? me.staff.shopId : null);
