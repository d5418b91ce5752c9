import type { Subject } from '../subject';
import { inviteRoutes } from './invites';
import { joiningRoutes } from './joining';
import { memberRoutes } from './members';

export const staff: Subject = {
  routes(api, context) {
    inviteRoutes(api, context);
    joiningRoutes(api, context);
    memberRoutes(api, context);
  },
};
