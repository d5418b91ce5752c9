import { formatYuan } from '@carwash/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useMe } from '@/hooks/useMe';
import type { Today } from '@/store/api/home';

export function Banners({ today: { banners, trialDaysLeft } }: { today: Today }) {
  const { t } = useTranslation();
  const { shop } = useMe();
  const readOnly = banners.includes('read_only');
  return (
    <>
      {readOnly && (
        <Notice
          tone="danger"
          icon="lock-closed"
          title={t('home.banners.readOnly')}
          detail={t('home.banners.readOnlyDetail')}
        />
      )}
      {!readOnly && banners.includes('trial_low') && (
        <Notice
          icon="hourglass"
          title={t('home.banners.trialLow', { count: trialDaysLeft ?? 0 })}
          detail={t('home.banners.trialLowDetail')}
        />
      )}
      {banners.includes('sms_low') && (
        <Notice
          icon="chatbubble-ellipses"
          title={t('home.banners.smsLow')}
          detail={t('home.banners.smsLowDetail', { amount: formatYuan(shop?.smsBalanceFen ?? 0) })}
          action={{ label: t('home.banners.topUp'), onPress: () => router.push('/messaging') }}
        />
      )}
    </>
  );
}
