import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import type { PrintState } from './usePrinting';

interface Props {
  label: string;
  state: PrintState;
  /** Stands above the cause of a fault. */
  faultTitle?: string;
  onPress: () => unknown;
}

/** A button that prints, under what became of the last try. */
export function PrintButton({ label, state, faultTitle, onPress }: Props) {
  const { t } = useTranslation();
  const failed = state !== 'idle' && state !== 'printing' && state !== 'sent';
  const cause = failed ? t(`printing.faults.${state}`) : undefined;
  return (
    <Column gap="sm">
      {state === 'sent' && <Notice tone="positive" icon="print" title={t('printing.sent')} />}
      {!!cause && <Notice title={faultTitle ?? cause} detail={faultTitle && cause} />}
      <Button
        variant="outline"
        size="small"
        icon="print-outline"
        label={label}
        busy={state === 'printing'}
        onPress={onPress}
      />
    </Column>
  );
}
