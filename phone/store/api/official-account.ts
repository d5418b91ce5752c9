import * as routes from '@carwash/core/api/official-account';
import { api, read, write } from '@/store/api';

/** Asking for a code ends the one before it, so an old one is never shown again. */
const unkept = { keepUnusedDataFor: 0 };

export const {
  useOfficialAccountQuery,
  useBindOfficialAccountMutation,
  useUnbindOfficialAccountMutation,
  useEditOfficialAccountMutation,
  usePublishMenuMutation,
  useSetBannerMutation,
  useRemoveBannerMutation,
  useMemberLinkCodeQuery,
  useOwnerLinkCodeQuery,
  useUnlinkMemberMutation,
  useUnlinkOwnerMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    officialAccount: read(build, routes.getOfficialAccount, ['OfficialAccount']),
    bindOfficialAccount: write(build, routes.bindOfficialAccount, ['OfficialAccount', 'Me']),
    unbindOfficialAccount: write(build, routes.unbindOfficialAccount, ['OfficialAccount', 'Me']),
    editOfficialAccount: write(build, routes.editOfficialAccount, ['OfficialAccount', 'Me']),
    publishMenu: write(build, routes.publishMenu, ['OfficialAccount']),
    setBanner: write(build, routes.setBanner, ['OfficialAccount']),
    removeBanner: write(build, routes.removeBanner, ['OfficialAccount']),
    memberLinkCode: { ...read(build, routes.makeMemberLinkCode, []), ...unkept },
    ownerLinkCode: { ...read(build, routes.makeOwnerLinkCode, []), ...unkept },
    unlinkMember: write(build, routes.unlinkMember, ['Customer', 'OfficialAccount']),
    unlinkOwner: write(build, routes.unlinkOwner, ['OfficialAccount']),
  }),
});
