import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { MessagingView } from '@/components/texts/MessagingView';

export default function MessagingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('texts.title')} needs="settings" backTo="/shop" scroll={false}>
      <MessagingView />
    </Screen>
  );
}
