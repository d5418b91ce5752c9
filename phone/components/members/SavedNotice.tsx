import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useOnline } from '@/hooks/useOnline';
import { useShopTime } from '@/hooks/useShopTime';

/** Says that what follows is from the saved list, and how old that is. */
export function SavedNotice({ asOf, onRetry }: { asOf: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const online = useOnline();
  return (
    <Notice
      icon="cloud-offline"
      title={t(online ? 'members.noAnswer' : 'members.offline')}
      detail={t('members.savedAt', { when: moment(asOf) })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
