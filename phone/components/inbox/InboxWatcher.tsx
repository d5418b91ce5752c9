import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { pollingPush, receive } from '@/services/push';
import { inboxApi, NEWEST } from '@/store/api/inbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { activeShopId } from '@/store/slices/session';
import { noticeText } from './wording';

const TOAST_ID = 'inbox';

/** Raises each new notice over whichever screen is open. A newer one replaces the last. */
export function InboxWatcher() {
  const dispatch = useAppDispatch();
  const shopId = useAppSelector((state) => activeShopId(state.session.me));

  useEffect(() => {
    if (!shopId) return;
    const push = pollingPush(async () => {
      if (AppState.currentState === 'background') return [];
      const once = { subscribe: false, forceRefetch: true };
      const { data } = await dispatch(inboxApi.endpoints.newestNotices.initiate(NEWEST, once));
      return data?.items ?? [];
    });
    return receive(push, (notice) => toast.info(noticeText(notice), { id: TOAST_ID }));
  }, [dispatch, shopId]);

  return null;
}
