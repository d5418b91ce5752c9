import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { persistReducer, persistStore } from 'redux-persist';
import { isOnline, onConnectionChange } from '@/services/connection';
import { api } from './api';
import { PERSIST_KEY, reactions } from './reactions';
import { rootReducer } from './reducer';

export const store = configureStore({
  reducer: persistReducer(
    { key: PERSIST_KEY, storage: AsyncStorage, whitelist: ['session', 'device'] },
    rootReducer,
  ),
  // redux-persist's actions carry functions, and a plate photo is FormData.
  middleware: (defaults) =>
    defaults({ serializableCheck: false }).prepend(reactions.middleware).concat(api.middleware),
});

export const persistor = persistStore(store);

export type AppDispatch = typeof store.dispatch;

setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
  const focus = AppState.addEventListener('change', (state) =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  const stopListening = onConnectionChange(() => dispatch(isOnline() ? onOnline() : onOffline()));
  return () => {
    focus.remove();
    stopListening();
  };
});
