import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function HomeTab() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.home')} needs="staff" />;
}
