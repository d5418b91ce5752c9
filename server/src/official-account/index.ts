import type { Subject } from '../subject';
import { bindingRoutes } from './binding';
import { callbackRoutes } from './callback';
import { contentRoutes } from './content';
import { linkRoutes } from './link-codes';

export const officialAccount: Subject = {
  routes(api, context) {
    bindingRoutes(api, context);
    callbackRoutes(api, context);
    linkRoutes(api, context);
    contentRoutes(api, context);
  },
};
