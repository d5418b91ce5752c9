import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SmsStatement } from '@/components/texts/SmsStatement';

export default function SmsStatementScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('texts.statement.title')} needs="settings" backTo="/messaging" scroll={false}>
      <SmsStatement />
    </Screen>
  );
}
