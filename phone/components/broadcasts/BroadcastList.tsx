import type { Broadcast } from '@carwash/core/api/broadcasts';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { Notice } from '@/components/Notice';
import { useBroadcastsInfiniteQuery, useCancelBroadcastMutation } from '@/store/api/broadcasts';
import { BroadcastCard } from './BroadcastCard';

const REFRESH_MS = 5000;

export function BroadcastList({ bound }: { bound: boolean }) {
  const { t } = useTranslation();
  const query = useBroadcastsInfiniteQuery(
    { query: {} },
    { pollingInterval: useIsFocused() ? REFRESH_MS : 0, skipPollingIfUnfocused: true },
  );
  const [cancel] = useCancelBroadcastMutation();
  const [cancelling, setCancelling] = useState<Broadcast>();
  const notBound = {
    title: t('errors.failures.oa_not_bound'),
    detail: t('broadcasts.notBoundDetail'),
  };
  return (
    <>
      <PagedList
        query={query}
        header={!bound && <Notice {...notBound} />}
        renderItem={(item) => (
          <BroadcastCard broadcast={item} onCancel={() => setCancelling(item)} />
        )}
        empty={
          <Empty
            icon="megaphone-outline"
            title={t('broadcasts.none')}
            detail={t('broadcasts.noneDetail')}
          />
        }
      />
      {cancelling && (
        <ConfirmSheet
          danger
          title={t('broadcasts.cancelTitle')}
          message={cancelling.content}
          confirmLabel={t('broadcasts.cancelYes')}
          onConfirm={() => cancel({ params: { id: cancelling.id } }).unwrap()}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}
