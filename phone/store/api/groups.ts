import { addGroup, editGroup, listGroups, removeGroup } from '@carwash/core/api/groups';
import { api, readAll, write } from '@/store/api';

export const { useGroupsQuery, useAddGroupMutation, useEditGroupMutation, useRemoveGroupMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      groups: readAll(build, listGroups, ['Group']),
      addGroup: write(build, addGroup, ['Group']),
      editGroup: write(build, editGroup, ['Group']),
      removeGroup: write(build, removeGroup, ['Group', 'Customer', 'Broadcast']),
    }),
  });
