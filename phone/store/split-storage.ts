import { SAVED_PARTS } from '@carwash/core/saved-list';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import type { HeldParts } from '@/services/saved-search';

const partKeys = (key: string) => Array.from({ length: SAVED_PARTS }, (_, at) => `${key}/${at}`);

/** Gives each part its own key: Android cannot read an entry over 2 MB, and few change at once. */
export function splitStorage(): Storage {
  const stored: Record<string, string | undefined> = {};
  let writing: Promise<unknown> = Promise.resolve();

  async function put(key: string, text: string | undefined) {
    if (stored[key] === text) return;
    await (text === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    stored[key] = text;
  }

  async function write(key: string, parts: HeldParts, head?: string) {
    for (const [at, partKey] of partKeys(key).entries()) await put(partKey, parts[at]?.text);
    // Last, so that the list never claims to be newer than its parts.
    await put(key, head);
  }

  function inTurn(key: string, parts: HeldParts, head?: string) {
    const next = () => write(key, parts, head);
    writing = writing.then(next, next);
    return writing;
  }

  return {
    async getItem(key: string) {
      for (const [name, text] of await AsyncStorage.multiGet([key, ...partKeys(key)])) {
        stored[name] = text ?? undefined;
      }
      const parts: HeldParts = {};
      for (const [at, partKey] of partKeys(key).entries()) {
        const text = stored[partKey];
        if (text) parts[at] = { text };
      }
      return { ...(JSON.parse(stored[key] ?? '{}') as object), parts };
    },
    setItem: (key: string, { parts, ...head }: { parts: HeldParts; staffId: string | null }) =>
      head.staffId ? inTurn(key, parts, JSON.stringify(head)) : inTurn(key, {}),
    removeItem: (key: string) => inTurn(key, {}),
  };
}
