import type { Subject } from '../subject';
import { customerRoutes } from './customers';
import { groupRoutes } from './groups';
import { savedListRoutes } from './saved-list';
import { vehicleRoutes } from './vehicles';

export const customers: Subject = {
  routes(api, { db }) {
    customerRoutes(api, db);
    vehicleRoutes(api, db);
    groupRoutes(api, db);
    savedListRoutes(api, db);
  },
};
