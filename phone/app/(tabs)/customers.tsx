import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function CustomersTab() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.customers')} needs="customers" />;
}
