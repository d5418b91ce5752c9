import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { goHome } from '@/services/navigation';

export default function NoSuchPage() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Empty
        icon="compass-outline"
        title={t('common.noSuchPage')}
        action={{ label: t('common.goHome'), onPress: goHome }}
      />
    </Screen>
  );
}
