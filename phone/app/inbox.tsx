import type { Notice } from '@carwash/core/api/inbox';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { noticeText } from '@/components/inbox/wording';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { toastFailure } from '@/services/failures';
import { useInboxInfiniteQuery, useMarkReadMutation } from '@/store/api/inbox';

const icons = {
  refund: 'cash-outline',
  reversal: 'arrow-undo-outline',
  phone_changed: 'call-outline',
  sms_low: 'chatbubble-outline',
  daily_report: 'bar-chart-outline',
} as const;

export default function Inbox() {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const query = useInboxInfiniteQuery({ query: {} });
  const [markRead] = useMarkReadMutation();
  const anyUnread = query.currentData?.pages.some(({ items }) => items.some((one) => !one.readAt));

  function open({ id, kind, data, readAt }: Notice) {
    if (!readAt) void markRead({ body: { ids: [id] } });
    if (kind === 'sms_low') router.push('/messaging');
    else if (kind === 'daily_report') router.push(`/day-summary?date=${data.date}`);
    else if (data.customerId) router.push(`/customers/${data.customerId}`);
  }

  return (
    <Screen
      title={t('home.menu.inbox')}
      scroll={false}
      action={
        anyUnread && (
          <IconButton
            icon="checkmark-done"
            label={t('inbox.markAll')}
            onPress={() => markRead({ body: {} }).unwrap().catch(toastFailure)}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(notice) => (
          <Row
            card
            icon={icons[notice.kind]}
            title={noticeText(notice)}
            subtitle={String(notice.data.note ?? '')}
            onPress={() => open(notice)}
          >
            <Inline gap="sm">
              {!notice.readAt && <Chip tone="lime" label={t('inbox.unread')} />}
              <Text variant="caption" tone="muted">
                {moment(notice.createdAt)}
              </Text>
            </Inline>
          </Row>
        )}
        empty={
          <Empty
            icon="notifications-outline"
            title={t('inbox.none')}
            detail={t('inbox.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
