import type { OfficialAccount } from '@carwash/core/api/official-account';
import { noticeKinds, type NoticeKind } from '@carwash/core/official-account';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { toastFailure } from '@/services/failures';
import { useUnbindOfficialAccountMutation } from '@/store/api/official-account';
import { CredentialsSheet } from './CredentialsSheet';
import { TemplateSheet } from './TemplateSheet';
import { verifyFileName, VerifyFileSheet } from './VerifyFileSheet';

function CallbackCard({ url }: { url: string }) {
  const { t } = useTranslation();
  const copy = () =>
    setStringAsync(url).then(() => toast.success(t('wechat.callback.copied')), toastFailure);
  return (
    <Card>
      <Text variant="strong">{t('wechat.callback.title')}</Text>
      <Text selectable>{url}</Text>
      <Text tone="muted">{t('wechat.callback.how')}</Text>
      <Button
        label={t('wechat.callback.copy')}
        icon="copy-outline"
        variant="black"
        size="small"
        onPress={copy}
      />
    </Card>
  );
}

export function Connection({ account }: { account: OfficialAccount }) {
  const { templates, verifyFile } = account;
  const appId = account.appId ?? '';
  const { t } = useTranslation();
  const [unbind] = useUnbindOfficialAccountMutation();
  const [open, setOpen] = useState<NoticeKind | 'credentials' | 'verify' | 'unbind'>();
  const close = () => setOpen(undefined);
  const kind = noticeKinds.find((each) => each === open);
  return (
    <>
      {new URL(account.callbackUrl).port !== '' && (
        <Notice
          title={t('wechat.callback.unusable')}
          detail={t('wechat.callback.unusableDetail')}
        />
      )}
      <CallbackCard url={account.callbackUrl} />
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('wechat.credentials.title')}
          subtitle={appId}
          onPress={() => setOpen('credentials')}
        />
        <Row
          icon="document-outline"
          title={t('wechat.verify.title')}
          subtitle={verifyFileName(verifyFile) || t('wechat.notSet')}
          onPress={() => setOpen('verify')}
        />
      </RowGroup>
      <Section title={t('wechat.templates.title')}>
        <RowGroup>
          {noticeKinds.map((each) => (
            <Row
              key={each}
              title={t(`wechat.kinds.${each}`)}
              subtitle={t(templates[each] ? 'wechat.templates.set' : 'wechat.templates.unset')}
              onPress={() => setOpen(each)}
            />
          ))}
        </RowGroup>
      </Section>
      <Row
        card
        danger
        icon="unlink-outline"
        title={t('wechat.unbind.action')}
        onPress={() => setOpen('unbind')}
      />
      {open === 'credentials' && <CredentialsSheet appId={appId} onClose={close} />}
      {open === 'verify' && <VerifyFileSheet appId={appId} file={verifyFile} onClose={close} />}
      {kind && <TemplateSheet {...{ appId, templates, kind }} onClose={close} />}
      {open === 'unbind' && (
        <ConfirmSheet
          danger
          title={t('wechat.unbind.title')}
          message={t('wechat.unbind.message')}
          confirmLabel={t('wechat.unbind.confirm')}
          onConfirm={() => unbind().unwrap()}
          onClose={close}
        />
      )}
    </>
  );
}
