import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `guarded`, iOS's swipe is off and Android's back key calls `ask` instead of leaving. */
export function useBackGuard(guarded: boolean, ask: (asking: true) => void): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!guarded) return;
      navigation.setOptions({ gestureEnabled: false });
      const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
        ask(true);
        return true;
      });
      return () => {
        navigation.setOptions({ gestureEnabled: true });
        backKey.remove();
      };
    }, [guarded, ask, navigation]),
  );
}
