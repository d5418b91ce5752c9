import type { Subject } from '../subject';
import { productRoutes } from './products';
import { serviceRoutes } from './services';

export const catalogue: Subject = {
  routes(api, { db }) {
    serviceRoutes(api, db);
    productRoutes(api, db);
  },
};
