import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/theme';

/** How much of the screen's foot the home bar, and in a tab the floating tab bar, take up. */
export function useBottomClearance(): number {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const edge = Math.max(useSafeAreaInsets().bottom, space.md);
  return inTabs ? edge + sizes.tabBar + space.md : edge;
}
