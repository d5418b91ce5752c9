import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { usePrintersQuery } from '@/store/api/printers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { washPrintingSwitched } from '@/store/slices/device';
import { useChosenPrinter } from './usePrinting';

export function WashSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const printsWashes = useAppSelector((state) => !!state.device.printsWashes);
  const printer = useChosenPrinter(usePrintersQuery().currentData ?? []);
  if (!printer) return null;
  return (
    <RowGroup>
      <Toggle
        inset
        title={t('printing.printWashes')}
        subtitle={t('printing.printWashesDetail')}
        value={printsWashes}
        onChange={(on) => dispatch(washPrintingSwitched(on))}
      />
    </RowGroup>
  );
}
