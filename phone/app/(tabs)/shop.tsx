import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { LanguageRow } from '@/components/shop/LanguageRow';
import { menu } from '@/components/shop/menu';
import { useMay } from '@/hooks/useMay';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';

const planTones = { trial: 'lime', active: 'positive', expired: 'danger' } as const;

export default function ShopTab() {
  const { t } = useTranslation();
  const { user, shop } = useMe();
  const may = useMay();
  const signOut = useSignOut();
  const [leaving, setLeaving] = useState(false);
  if (!shop) return null;

  const role = t(may('owner') ? 'home.menu.owner' : 'home.menu.staffMember');
  return (
    <Screen tab title={t('common.tabs.shop')}>
      <Row
        card
        left={<Avatar name={shop.name} tone="dark" />}
        title={shop.name}
        subtitle={`${shop.city} · ${role}`}
        right={<Chip tone={planTones[shop.plan]} label={t(`home.menu.plans.${shop.plan}`)} />}
      />
      {menu.map((group) => (
        <RowGroup key={group[0].name}>
          {group
            .filter(({ needs }) => may(needs))
            .map(({ name, icon, href }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`home.menu.${name}`)}
                subtitle={t(`home.menu.${name}Detail`)}
                onPress={() => router.push(href)}
              />
            ))}
        </RowGroup>
      ))}
      <RowGroup>
        <LanguageRow />
        <Row
          icon="person-circle-outline"
          title={t('home.menu.account')}
          subtitle={user.email}
          onPress={() => router.push('/account')}
        />
        <Row
          danger
          icon="log-out-outline"
          title={t('common.signOut')}
          onPress={() => setLeaving(true)}
        />
      </RowGroup>
      {leaving && (
        <ConfirmSheet
          danger
          title={t('home.menu.signOutTitle')}
          message={t('home.menu.signOutDetail')}
          confirmLabel={t('common.signOut')}
          onConfirm={signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
