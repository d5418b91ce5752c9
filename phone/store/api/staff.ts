import { listActivity } from '@carwash/core/api/activity';
import * as routes from '@carwash/core/api/staff';
import { api, readAll, readPages, write } from '@/store/api';

export const {
  useStaffQuery,
  useEditStaffMutation,
  useInvitesQuery,
  useCreateInviteMutation,
  useWithdrawInviteMutation,
  useActivityInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staff: readAll(build, routes.listStaff, ['Staff']),
    editStaff: write(build, routes.editStaff, ['Staff', 'Activity']),
    invites: readAll(build, routes.listInvites, ['Invite']),
    createInvite: write(build, routes.createInvite, ['Invite', 'Activity']),
    withdrawInvite: write(build, routes.withdrawInvite, ['Invite', 'Activity']),
    activity: readPages(build, listActivity, ['Activity']),
  }),
});
