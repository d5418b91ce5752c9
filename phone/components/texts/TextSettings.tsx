import type { Messaging } from '@carwash/core/api/messages';
import { formatYuan } from '@carwash/core/money';
import { signatureOf, TEXT_FEE_FEN } from '@carwash/core/texts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useMay } from '@/hooks/useMay';
import { useMe } from '@/hooks/useMe';
import { toastFailure } from '@/services/failures';
import { useChangeMessagingMutation } from '@/store/api/messaging';
import { SignatureSheet } from './SignatureSheet';

export function TextSettings({ messaging }: { messaging: Messaging }) {
  const { t } = useTranslation();
  const may = useMay();
  const { shop } = useMe();
  const [change, { isLoading }] = useChangeMessagingMutation();
  const [signing, setSigning] = useState(false);
  const sender = { signature: messaging.signature, shopName: shop?.name ?? '' };
  return (
    <>
      <RowGroup>
        <Toggle
          inset
          title={t('texts.toggle')}
          subtitle={t('texts.toggleDetail', { fee: formatYuan(TEXT_FEE_FEN) })}
          value={messaging.smsEnabled}
          disabled={isLoading}
          onChange={(smsEnabled) =>
            void change({ body: { smsEnabled } }).unwrap().catch(toastFailure)
          }
        />
        <Row
          title={t('texts.signature.title')}
          subtitle={`【${signatureOf(sender)}】`}
          onPress={may('owner') ? () => setSigning(true) : undefined}
        />
        <Row
          title={t('texts.statement.title')}
          subtitle={t('texts.statement.detail')}
          onPress={() => router.push('/messaging/statement')}
        />
      </RowGroup>
      {signing && <SignatureSheet sender={sender} onClose={() => setSigning(false)} />}
    </>
  );
}
