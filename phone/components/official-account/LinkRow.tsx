import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';

interface Props {
  whose: 'member' | 'owner';
  linked: boolean;
  unlink: () => Promise<unknown>;
  codeSheet: (close: () => void) => ReactNode;
}

/** Someone's link to the official account: pressing it makes the link, or removes it. */
export function LinkRow({ whose, linked, unlink, codeSheet }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'code' | 'unlink'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <Row
        card
        icon="logo-wechat"
        title={t(`wechat.link.${whose}.title`)}
        subtitle={linked ? null : t(`wechat.link.${whose}.offer`)}
        right={linked && <Chip tone="positive" label={t('wechat.link.linked')} />}
        onPress={() => setOpen(linked ? 'unlink' : 'code')}
      />
      {open === 'code' && codeSheet(close)}
      {open === 'unlink' && (
        <ConfirmSheet
          danger
          title={t('wechat.link.removeTitle')}
          message={t(`wechat.link.${whose}.removal`)}
          confirmLabel={t('wechat.link.remove')}
          onConfirm={unlink}
          onClose={close}
        />
      )}
    </>
  );
}
