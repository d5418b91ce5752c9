import { useEndSessionMutation } from '@/store/api/me';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/slices/session';

/** The phone forgets the sign-in whether or not the server can be told. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [endSession] = useEndSessionMutation();
  return async () => {
    await endSession({ body: {}, timeoutMs: 3000 });
    dispatch(signedOut());
  };
}
