import type { Printer } from '@carwash/core/api/printers';
import { testReceipt } from '@carwash/core/receipts';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/Layout';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { useMay } from '@/hooks/useMay';
import { useAppDispatch } from '@/store/hooks';
import { printerChosen } from '@/store/slices/device';
import { PrintButton } from './PrintButton';
import { useChosenPrinter, usePrinting } from './usePrinting';
import { WashSwitch } from './WashSwitch';

function TestPrint({ printer }: { printer: Printer }) {
  const { t } = useTranslation();
  const { state, print } = usePrinting(printer);
  return (
    <PrintButton
      label={t('printing.test')}
      state={state}
      onPress={() => print((shopName) => testReceipt(shopName, printer.widthMm, new Date()))}
    />
  );
}

interface Props {
  printers: Printer[];
  onEdit: (printer: Printer) => void;
}

export function PrinterChoice({ printers, onEdit }: Props) {
  const { t } = useTranslation();
  const may = useMay();
  const dispatch = useAppDispatch();
  const chosen = useChosenPrinter(printers);
  const nameOf = ({ kind, host, port }: Printer) =>
    kind === 'network' ? `${host}:${port}` : t('printing.systemPrinter');
  return (
    <>
      <Section title={t('printing.thisPhone')}>
        <OptionGroup label={t('printing.thisPhone')}>
          {printers.map((printer) => (
            <Inline key={printer.id}>
              <Column grow>
                <OptionRow
                  title={nameOf(printer)}
                  subtitle={t('printing.millimetres', { width: printer.widthMm })}
                  selected={printer === chosen}
                  onPress={() => dispatch(printerChosen(printer.id))}
                />
              </Column>
              {may('settings') && (
                <IconButton
                  icon="create-outline"
                  label={`${t('printing.edit')} ${nameOf(printer)}`}
                  onPress={() => onEdit(printer)}
                />
              )}
            </Inline>
          ))}
          <OptionRow
            title={t('printing.noPrinter')}
            selected={!chosen}
            onPress={() => dispatch(printerChosen(null))}
          />
        </OptionGroup>
      </Section>
      {chosen && (
        <>
          <TestPrint key={`${nameOf(chosen)} ${chosen.widthMm}`} printer={chosen} />
          <WashSwitch />
        </>
      )}
    </>
  );
}
