import type { Subject } from '../subject';
import { repeat } from '../worker';
import { broadcastRoutes } from './routes';
import { sendBroadcasts } from './sending';

const PAUSE_MS = 5000;

export const broadcasts: Subject = {
  routes: broadcastRoutes,
  workers: (context) => [
    repeat('broadcasts', PAUSE_MS, context.log, () => sendBroadcasts(context)),
  ],
};
