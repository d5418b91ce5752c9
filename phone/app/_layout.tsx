import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Gate } from '@/components/frame/Gate';
import { Toasts } from '@/components/frame/Toasts';
import { Upkeep } from '@/components/frame/Upkeep';
import { InboxWatcher } from '@/components/inbox/InboxWatcher';
import { persistor, store } from '@/store';
import { colors } from '@/theme';

export default function AppLayout() {
  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <Upkeep />
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
            screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
          />
          <Toasts />
          <InboxWatcher />
        </PersistGate>
      </Provider>
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  );
}
