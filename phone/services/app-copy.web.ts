import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';

/** Lets the page load again without a connection. Browsers allow it on HTTPS and loopback only. */
export async function keepAppCopy(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const scripts = Array.from(document.querySelectorAll<HTMLScriptElement>('script[src^="/_expo"]'));
  const files = [...scripts.map(({ src }) => src), Asset.fromModule(Ionicons.font.ionicons).uri];
  const build = files.join();
  const copy = await caches.open(build);
  if ((await copy.keys()).length === 0) await copy.addAll(['/', ...files]);
  for (const other of await caches.keys()) if (other !== build) await caches.delete(other);
  await navigator.serviceWorker.register('/service-worker.js');
}
