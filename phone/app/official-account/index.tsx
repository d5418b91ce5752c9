import { useTranslation } from 'react-i18next';
import { Overview } from '@/components/official-account/Overview';
import { WithAccount } from '@/components/official-account/WithAccount';
import { Screen } from '@/components/Screen';

export default function OfficialAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('wechat.title')} needs="settings" backTo="/shop">
      <WithAccount>{(account) => <Overview account={account} />}</WithAccount>
    </Screen>
  );
}
