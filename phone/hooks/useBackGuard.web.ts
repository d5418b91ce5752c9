import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

const warn = (event: Event) => event.preventDefault();

/** While `guarded`, the browser's Back calls `ask` instead of leaving, and a reload warns first. */
export function useBackGuard(guarded: boolean, ask: (asking: true) => void): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!guarded) return;
      addEventListener('beforeunload', warn);
      const stopListening = navigation.addListener('beforeRemove', (event) => {
        // Only the browser's history resets the stack, and its address has moved already.
        if (event.data.action.type !== 'RESET') return;
        event.preventDefault();
        history.forward();
        ask(true);
      });
      return () => {
        removeEventListener('beforeunload', warn);
        stopListening();
      };
    }, [guarded, ask, navigation]),
  );
}
