import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { Platform } from 'react-native';

const PROBE_TIMEOUT_MS = 5000;

const listeners = new Set<() => void>();
let online = true;
let stopWatching = () => {};

const healthUrl = (address: string) => `${address}/api/health`;

// A server whose database is down answers 503, and its own message says more than "offline".
const isOurServer = (status: number) => status === 200 || status === 503;

function report(nowOnline: boolean) {
  if (online === nowOnline) return;
  online = nowOnline;
  listeners.forEach((listener) => listener());
}

export const isOnline = () => online;

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const recheckConnection = () => void NetInfo.refresh();

/** Online means that our server answers, so a shop network without internet counts. */
export function watchServer(address: string): void {
  stopWatching();
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: healthUrl(address),
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => isOurServer(status),
    reachabilityShortTimeout: 2000,
    reachabilityLongTimeout: 30_000,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS * 2,
  });
  stopWatching = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) report(false);
    else if (isInternetReachable !== null) report(isInternetReachable);
  });
}

export const answersAt = (address: string): Promise<boolean> =>
  axios.get(healthUrl(address), { timeout: PROBE_TIMEOUT_MS, validateStatus: isOurServer }).then(
    () => true,
    () => false,
  );

/** Asks afresh when the last news was bad, so that stale news never turns a tap away. */
export async function canReach(address: string): Promise<boolean> {
  if (online) return true;
  const reached = await answersAt(address);
  if (reached) recheckConnection();
  return reached;
}

// In Chromium NetInfo listens only to `navigator.connection`, which can miss these two.
if (Platform.OS === 'web') {
  window.addEventListener('online', recheckConnection);
  window.addEventListener('offline', recheckConnection);
}
