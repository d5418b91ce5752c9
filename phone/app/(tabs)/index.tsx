import { useIsFocused } from '@react-navigation/native';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Banners } from '@/components/home/Banners';
import { Figures } from '@/components/home/Figures';
import { FirstSteps } from '@/components/home/FirstSteps';
import { TrialMeter } from '@/components/home/TrialMeter';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { OrdersWaiting } from '@/components/orders/OrdersWaiting';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useMay } from '@/hooks/useMay';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useHomeQuery } from '@/store/api/home';

const REFRESH_MS = 30_000;

export default function HomeTab() {
  const { t } = useTranslation();
  const { staff, shop } = useMe();
  const may = useMay();
  const online = useOnline();
  const query = useHomeQuery(undefined, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  // Offline has its own notice, which need not be said again over the last figures.
  const figures = !online && query.currentData ? { ...query, error: undefined } : query;

  return (
    <Screen
      tab
      eyebrow={t('home.greeting', { name: staff?.name })}
      title={shop?.name ?? ''}
      action={<InboxBell />}
      onRefresh={refetch}
      footer={
        may('lookUp') && (
          <Button
            size="large"
            icon="scan"
            label={t('home.scan')}
            onPress={() => router.push('/scan')}
          />
        )
      }
    >
      {!online && <Notice icon="cloud-offline" title={t('errors.cannotCharge')} />}
      <Loaded query={figures} skeleton={[156, 102]}>
        {(today) => (
          <>
            <Banners today={today} />
            <OrdersWaiting count={today.pendingOrders} />
            {!!today.trialDaysLeft && <TrialMeter daysLeft={today.trialDaysLeft} />}
            <FirstSteps remaining={today.firstSteps} />
            <Figures today={today} />
          </>
        )}
      </Loaded>
      <RowGroup>
        <Row
          icon="receipt-outline"
          title={t('home.transactions')}
          onPress={() => router.push('/statement')}
        />
        {may('analytics') && (
          <Row
            icon="calculator-outline"
            title={t('home.daySummary')}
            subtitle={t('home.daySummaryDetail')}
            onPress={() => router.push('/day-summary')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
