import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function AnalyticsTab() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.analytics')} needs="analytics" />;
}
