import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/services/failures';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet waits for it, then closes. If it rejects, the sheet stays and says why. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props) {
  const { title, message, confirmLabel, danger, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function confirm() {
    setBusy(true);
    await Promise.resolve(onConfirm()).then(onClose, toastFailure);
    setBusy(false);
  }

  const answers = (
    <>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'lime'}
        busy={busy}
        onPress={confirm}
      />
      <Button label={t('common.cancel')} variant="outline" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={answers}>
      {!!message && <Text tone="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
