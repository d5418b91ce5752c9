import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import Constants from 'expo-constants';
import type { Language } from '@/locales';

/** Choices that outlive a sign-in. Null follows the app config, or the phone's language. */
interface Device {
  address: string | null;
  language: Language | null;
}

const unset: Device = { address: null, language: null };

/** Empty means the page's own origin, which only the web build has. */
export const configuredAddress = String(Constants.expoConfig?.extra?.serverAddress ?? '');

export const device = createSlice({
  name: 'device',
  initialState: unset,
  reducers: {
    addressChosen(state, { payload }: PayloadAction<string | null>) {
      state.address = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
  },
  selectors: {
    selectAddress: ({ address }) => (address ?? configuredAddress).replace(/\/+$/, ''),
  },
});

export const { addressChosen, languageChosen } = device.actions;
export const { selectAddress } = device.selectors;
