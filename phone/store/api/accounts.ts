import * as routes from '@carwash/core/api/accounts';
import { joinShop, leaveShop } from '@carwash/core/api/staff';
import { api, write } from '@/store/api';

export const {
  useSignInMutation,
  useSignUpMutation,
  useRequestResetMutation,
  useConfirmResetMutation,
  useChangePasswordMutation,
  useCreateShopMutation,
  useJoinShopMutation,
  useLeaveShopMutation,
  useAbandonShopMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: write(build, routes.signIn, []),
    signUp: write(build, routes.signUp, []),
    requestReset: write(build, routes.requestReset, []),
    confirmReset: write(build, routes.confirmReset, []),
    changePassword: write(build, routes.changePassword, []),
    createShop: write(build, routes.createShop, ['Me']),
    joinShop: write(build, joinShop, ['Me']),
    leaveShop: write(build, leaveShop, ['Me']),
    abandonShop: write(build, routes.abandonShop, ['Me']),
  }),
});
