import type { Ability } from '@carwash/core/permissions';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { colors, radii, shadows, sizes, space } from '@/theme';

const OPEN_WIDTH = 136;
const stretch = { transitionProperty: 'width', transitionDuration: 200 } as const;

const capsuleWidth = (tabCount: number) => OPEN_WIDTH + (tabCount - 1) * 68 + space.gutter;

const tabs = [
  { route: 'index', subject: 'home', icon: 'home', needs: 'staff' },
  { route: 'customers', subject: 'customers', icon: 'people', needs: 'customers' },
  { route: 'analytics', subject: 'analytics', icon: 'bar-chart', needs: 'analytics' },
  { route: 'shop', subject: 'shop', icon: 'storefront', needs: 'staff' },
] as const satisfies readonly ({ needs: Ability } & Record<string, string>)[];

interface TabProps {
  tab: (typeof tabs)[number];
  open: boolean;
  onPress: () => void;
}

function Tab({ tab, open, onPress }: TabProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.subject}`);
  const width = open ? OPEN_WIDTH : sizes.touch;
  return (
    <Tap role="tab" aria-label={label} aria-selected={open} onPress={onPress}>
      <Animated.View style={[styles.tab, open && styles.open, stretch, { width }]}>
        <Icon name={open ? tab.icon : `${tab.icon}-outline`} />
        {open && (
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
        )}
      </Animated.View>
    </Tap>
  );
}

export function CapsuleTabs({ state, navigation, insets }: BottomTabBarProps) {
  const may = useMay();
  const current = state.routes[state.index]?.name;
  const shown = tabs.filter((tab) => may(tab.needs));
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={[styles.capsule, { maxWidth: capsuleWidth(shown.length) }]}>
        {shown.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            open={tab.route === current}
            onPress={() => {
              void selectionAsync();
              navigation.navigate(tab.route);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: (sizes.tabBar - sizes.touch) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  tab: {
    height: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  open: { backgroundColor: colors.lime },
});
