import { useEffect, useId, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { colors, radii, sizes, typography } from '@/theme';

let layers: string[] = [];
const listeners = new Set<() => void>();

function setLayers(next: string[]) {
  layers = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A sheet covers everything under it, so each has one of these and only the topmost draws. */
export function Toasts() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    setLayers([...layers, id]);
    return () => setLayers(layers.filter((layer) => layer !== id));
  }, [id]);
  if (useSyncExternalStore(subscribe, () => layers.at(-1)) !== id) return null;
  return (
    <Toaster
      theme="dark"
      position="top-center"
      offset={top + sizes.control}
      visibleToasts={2}
      toastOptions={{
        style: { backgroundColor: colors.sheetField, borderRadius: radii.group },
        titleStyle: { ...typography.label, color: colors.white },
        actionButtonStyle: {
          minHeight: sizes.touch,
          justifyContent: 'center',
          backgroundColor: colors.lime,
        },
        actionButtonTextStyle: { ...typography.label, color: colors.ink },
      }}
    />
  );
}
