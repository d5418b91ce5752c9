import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function ShopTab() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.shop')} needs="staff" />;
}
