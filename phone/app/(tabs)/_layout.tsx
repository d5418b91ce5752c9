import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CapsuleTabs } from '@/components/frame/CapsuleTabs';
import { useIsCovered } from '@/hooks/useIsCovered';

/** A browser would otherwise let the keyboard reach the tabs that lie behind the open one. */
function TabPage({ children }: { children: ReactNode }) {
  const hidden = useIsCovered();
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

export default function ShopTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <CapsuleTabs {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
