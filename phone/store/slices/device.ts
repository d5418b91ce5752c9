import { PROVINCES } from '@carwash/core/plates';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import Constants from 'expo-constants';
import type { Language } from '@/locales';

/** Choices that outlive a sign-in. Null follows the app config, or the phone's language. */
interface Device {
  address: string | null;
  language: Language | null;
  /** Null prints nothing. Without a choice, the shop's first printer is used. */
  printerId?: string | null;
  printsWashes?: boolean;
  /** The latest transactions sent to a printer, so that coming back to one never prints it again. */
  printedIds?: string[];
  /** The province keys, last used first: a keyboard hides all but their top row. */
  provinces?: string;
}

const PRINTED_IDS_KEPT = 50;

const unset: Device = { address: null, language: null };

/** Empty means the page's own origin, which only the web build has. */
const configuredAddress = String(Constants.expoConfig?.extra?.serverAddress ?? '');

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
    plateConfirmed(state, { payload: plate }: PayloadAction<string>) {
      const keys = state.provinces ?? PROVINCES;
      const province = plate.charAt(0);
      if (keys.includes(province)) state.provinces = province + keys.replace(province, '');
    },
    printerChosen(state, { payload }: PayloadAction<string | null>) {
      state.printerId = payload;
    },
    washPrintingSwitched(state, { payload }: PayloadAction<boolean>) {
      state.printsWashes = payload;
    },
    printingStarted(state, { payload }: PayloadAction<string>) {
      state.printedIds = [payload, ...(state.printedIds ?? [])].slice(0, PRINTED_IDS_KEPT);
    },
  },
  selectors: {
    selectAddress: ({ address }) => (address ?? configuredAddress).replace(/\/+$/, ''),
  },
});

export const {
  addressChosen,
  languageChosen,
  plateConfirmed,
  printerChosen,
  printingStarted,
  washPrintingSwitched,
} = device.actions;
export const { selectAddress } = device.selectors;
