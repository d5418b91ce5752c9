import { router, type Href } from 'expo-router';

/** A screen opened by a link or a reload has no history to go back through. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export const goHome = () => router.dismissTo('/');
