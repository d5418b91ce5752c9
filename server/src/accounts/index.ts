import { HOUR_MS } from '@carwash/core/shop-time';
import type { Subject } from '../subject';
import { repeat } from '../worker';
import { abandonRoute } from './abandon';
import { accountCommands } from './commands';
import { passwordRoutes } from './passwords';
import { sessionRoutes } from './sessions';
import { shopRoutes } from './shops';
import { sweepExpired } from './sweep';

export const accounts: Subject = {
  routes(api, context) {
    sessionRoutes(api, context);
    passwordRoutes(api, context);
    shopRoutes(api, context);
    abandonRoute(api, context.db);
  },
  workers: ({ db, log }) => [repeat('sweeping sign-ins', HOUR_MS, log, () => sweepExpired(db))],
  commands: accountCommands,
};
