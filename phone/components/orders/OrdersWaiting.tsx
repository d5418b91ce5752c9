import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';

export function OrdersWaiting({ count }: { count: number }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <Notice
      tone="info"
      icon="bag-handle"
      title={t('orders.waiting', { count })}
      action={{ label: t('orders.view'), onPress: () => router.push('/orders') }}
    />
  );
}
