import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { ServerRow } from '@/components/account/ServerRow';
import { Column } from '@/components/Layout';
import { RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { LanguageRow } from '@/components/shop/LanguageRow';

export default function SignIn() {
  const { t } = useTranslation();
  return (
    <Screen tab eyebrow={t('accounts.tagline')} title={t('accounts.product')}>
      <EntryForm />
      <Column grow />
      <RowGroup>
        <LanguageRow />
        <ServerRow />
      </RowGroup>
    </Screen>
  );
}
