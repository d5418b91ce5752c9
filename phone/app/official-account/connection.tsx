import { useTranslation } from 'react-i18next';
import { Connection } from '@/components/official-account/Connection';
import { WithAccount } from '@/components/official-account/WithAccount';
import { Screen } from '@/components/Screen';

export default function ConnectionScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('wechat.connection.title')} needs="owner" backTo="/official-account">
      <WithAccount>{(account) => <Connection account={account} />}</WithAccount>
    </Screen>
  );
}
