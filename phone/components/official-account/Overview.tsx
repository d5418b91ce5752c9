import type { OfficialAccount } from '@carwash/core/api/official-account';
import { FINAL_REMINDER_DAYS, noticeKinds } from '@carwash/core/official-account';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { FigureCard } from '@/components/FigureCard';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { useMay } from '@/hooks/useMay';
import { BannerSheet } from './BannerSheet';
import { OwnerLink } from './OwnerLink';
import { LeadDaysSheet, WelcomeSheet } from './SettingSheets';

function Pages({ account: { menu, welcomeText, bannerPath } }: { account: OfficialAccount }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'welcome' | 'banner'>();
  const close = () => setOpen(undefined);
  return (
    <Section title={t('wechat.pages')}>
      <RowGroup>
        <Row
          icon="menu-outline"
          title={t('wechat.menu.title')}
          subtitle={menu.map(({ name }) => name).join(' · ') || t('wechat.notSet')}
          onPress={() => router.push('/official-account/menu')}
        />
        <Row
          icon="hand-left-outline"
          title={t('wechat.welcome.title')}
          subtitle={t(welcomeText ? 'wechat.welcome.set' : 'wechat.notSet')}
          onPress={() => setOpen('welcome')}
        />
        <Row
          icon="image-outline"
          title={t('wechat.banner.title')}
          subtitle={t(bannerPath ? 'wechat.banner.set' : 'wechat.notSet')}
          onPress={() => setOpen('banner')}
        />
      </RowGroup>
      {open === 'welcome' && <WelcomeSheet text={welcomeText} onClose={close} />}
      {open === 'banner' && <BannerSheet path={bannerPath} onClose={close} />}
    </Section>
  );
}

function Messages({ account: { reminderLeadDays } }: { account: OfficialAccount }) {
  const { t } = useTranslation();
  const may = useMay();
  const [timing, setTiming] = useState(false);
  const days = [...new Set([reminderLeadDays, FINAL_REMINDER_DAYS])].sort((a, b) => b - a);
  return (
    <Section title={t('wechat.messages')}>
      <RowGroup>
        <Row
          icon="alarm-outline"
          title={t('wechat.reminders.title')}
          subtitle={t('wechat.reminders.when', { days: days.join(t('wechat.reminders.and')) })}
          onPress={() => setTiming(true)}
        />
        <Row
          icon="megaphone-outline"
          title={t('wechat.broadcasts')}
          onPress={() => router.push('/official-account/broadcasts')}
        />
        {may('customers') && (
          <Row
            icon="people-outline"
            title={t('wechat.groups')}
            onPress={() => router.push('/groups')}
          />
        )}
        <Row
          icon="newspaper-outline"
          title={t('wechat.kinds.report')}
          onPress={() => router.push('/daily-report')}
        />
        <Row
          icon="list-outline"
          title={t('texts.log.title')}
          onPress={() => router.push('/messaging')}
        />
      </RowGroup>
      {timing && <LeadDaysSheet days={reminderLeadDays} onClose={() => setTiming(false)} />}
    </Section>
  );
}

export function Overview({ account }: { account: OfficialAccount }) {
  const { t } = useTranslation();
  const may = useMay();
  const unset = noticeKinds.filter(
    (kind) => !account.templates[kind] && (kind !== 'report' || account.ownerLinked),
  );
  const openConnection = () => router.push('/official-account/connection');
  return (
    <>
      <FigureCard
        compact
        icon="logo-wechat"
        label={t('wechat.linkedMembers')}
        value={String(account.linkedMembers)}
        note={t('wechat.howToLink')}
        badge={<Chip tone="positive" label={t('wechat.bound')} />}
      />
      {unset.length > 0 && (
        <Notice
          title={t('wechat.templates.missing')}
          detail={unset.map((kind) => t(`wechat.kinds.${kind}`)).join(' · ')}
          action={
            may('owner') ? { label: t('wechat.templates.fix'), onPress: openConnection } : undefined
          }
        />
      )}
      <Pages account={account} />
      <Messages account={account} />
      {may('owner') && (
        <>
          <OwnerLink linked={account.ownerLinked} />
          <Row
            card
            icon="settings-outline"
            title={t('wechat.connection.title')}
            subtitle={t('wechat.connection.detail')}
            onPress={openConnection}
          />
        </>
      )}
    </>
  );
}
