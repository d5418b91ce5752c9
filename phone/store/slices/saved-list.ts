import type { Group } from '@carwash/core/api/groups';
import { may } from '@carwash/core/permissions';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { HeldParts } from '@/services/saved-search';
import { splitStorage } from '../split-storage';
import { forgetsShop, type Me } from './session';

export interface SavedList {
  /** Whom it was downloaded for. */
  staffId: string | null;
  /** Nothing in it is older than this instant. */
  asOf: string | null;
  groups: Pick<Group, 'id' | 'name'>[];
  parts: HeldParts;
}

const nothing: SavedList = { staffId: null, asOf: null, groups: [], parts: {} };

const slice = createSlice({
  name: 'savedList',
  initialState: nothing,
  reducers: {
    refreshBegan: (state, { payload }: PayloadAction<Pick<SavedList, 'staffId' | 'groups'>>) => ({
      ...(state.staffId === payload.staffId ? state : nothing),
      ...payload,
    }),
    partReceived(state, { payload }: PayloadAction<{ part: number; text: string; asOf: string }>) {
      state.parts[payload.part] = { text: payload.text };
      state.asOf ??= payload.asOf;
    },
    refreshEnded(state, { payload: asOf }: PayloadAction<string>) {
      state.asOf = asOf;
    },
    listDropped: () => nothing,
  },
  extraReducers: (cases) => void cases.addMatcher(forgetsShop, () => nothing),
});

export const { refreshBegan, partReceived, refreshEnded, listDropped } = slice.actions;

const unserialised = { serialize: false, deserialize: false };

export const savedList = persistReducer(
  { key: 'customers', storage: splitStorage(), ...unserialised } satisfies PersistConfig<SavedList>,
  slice.reducer,
);

interface Holder {
  session: { me: Me | null };
  savedList: SavedList;
}

/** The staff member for whom a list may be kept, if any. */
export const selectKeeper = ({ session: { me } }: Holder) =>
  me?.staff && may(me.staff, 'customers') ? me.staff.id : null;

export const selectSavedList = (state: Holder): SavedList =>
  state.savedList.staffId === selectKeeper(state) ? state.savedList : nothing;
