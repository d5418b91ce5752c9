import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateShopForm, JoinShopForm } from '@/components/account/ShopForms';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';

export default function Welcome() {
  const { t } = useTranslation();
  const { user, staff } = useMe();
  const signOut = useSignOut();
  const wasStaff = staff?.role === 'staff';
  const [joining, setJoining] = useState(wasStaff);
  return (
    <Screen
      tab
      eyebrow={t('home.greeting', { name: user?.name })}
      title={t('accounts.welcome.title')}
    >
      {wasStaff && (
        <Notice
          icon="lock-closed"
          title={t('accounts.welcome.disabled')}
          detail={t('accounts.welcome.disabledDetail')}
        />
      )}
      <Segments
        label={t('accounts.welcome.title')}
        options={[
          { value: false, label: t('accounts.welcome.asOwner') },
          { value: true, label: t('accounts.welcome.asStaff') },
        ]}
        value={joining}
        onChange={setJoining}
      />
      {joining ? <JoinShopForm /> : <CreateShopForm />}
      <Column grow />
      <RowGroup>
        <Row
          icon="person-circle-outline"
          title={t('home.menu.account')}
          subtitle={user?.email}
          onPress={() => router.push('/account')}
        />
        <Row danger icon="log-out-outline" title={t('common.signOut')} onPress={signOut} />
      </RowGroup>
    </Screen>
  );
}
