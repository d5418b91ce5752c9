import type { Subject } from '../subject';
import { confirmRoute } from './confirm';
import { pageRoutes } from './page/routes';
import { staffRoutes } from './staff-routes';

export const orders: Subject = {
  routes(api, context) {
    staffRoutes(api, context.db);
    confirmRoute(api, context);
    pageRoutes(api, context);
  },
};
