import type { OfficialAccount } from '@carwash/core/api/official-account';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Loaded } from '@/components/Loaded';
import { useMay } from '@/hooks/useMay';
import { useOfficialAccountQuery } from '@/store/api/official-account';
import { CredentialsSheet } from './CredentialsSheet';

/** The bound account, or else the way to bind one. */
export function WithAccount({ children }: { children: (account: OfficialAccount) => ReactNode }) {
  const { t } = useTranslation();
  const may = useMay();
  const query = useOfficialAccountQuery();
  const [binding, setBinding] = useState(false);
  const bind = { label: t('wechat.unbound.bind'), onPress: () => setBinding(true) };
  const unbound = (
    <Empty
      icon="logo-wechat"
      title={t('wechat.unbound.title')}
      detail={t(may('owner') ? 'wechat.unbound.detail' : 'wechat.unbound.askOwner')}
      action={may('owner') ? bind : undefined}
    />
  );
  return (
    <>
      <Loaded query={query} skeleton={[120, 200, 200]}>
        {(account) => (account.connected ? children(account) : unbound)}
      </Loaded>
      {binding && (
        <CredentialsSheet
          onSaved={() => router.navigate('/official-account/connection')}
          onClose={() => setBinding(false)}
        />
      )}
    </>
  );
}
