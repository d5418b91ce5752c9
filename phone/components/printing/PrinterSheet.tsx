import {
  addPrinter,
  DEFAULT_PRINTER_PORT,
  paperWidths,
  printerKinds,
  type Printer,
} from '@carwash/core/api/printers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ChoiceField, Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { WholeField } from '@/components/NumberField';
import { useApiForm } from '@/hooks/useApiForm';
import { reachesNetworkPrinters } from '@/services/printing/network';
import {
  useAddPrinterMutation,
  useEditPrinterMutation,
  useRemovePrinterMutation,
} from '@/store/api/printers';

const blank: Omit<Printer, 'id' | 'shopId'> = {
  kind: reachesNetworkPrinters ? 'network' : 'system',
  host: null,
  port: DEFAULT_PRINTER_PORT,
  widthMm: 58,
};

export function PrinterSheet({ printer, onClose }: { printer?: Printer; onClose: () => void }) {
  const { t } = useTranslation();
  const [add] = useAddPrinterMutation();
  const [edit] = useEditPrinterMutation();
  const [remove] = useRemovePrinterMutation();
  const [removing, setRemoving] = useState(false);
  const form = useApiForm({
    schema: addPrinter.body,
    defaults: printer ?? blank,
    toBody: ({ kind, widthMm, host, port }) =>
      kind === 'network' ? { kind, widthMm, host, port } : { kind, widthMm },
    send: (body) => (printer ? edit({ params: { id: printer.id }, body }) : add({ body })).unwrap(),
    onSaved: onClose,
  });
  const network = form.values.kind === 'network';
  const networkHint = reachesNetworkPrinters ? undefined : t('printing.faults.needsApp');
  return (
    <FormSheet title={t(printer ? 'printing.edit' : 'printing.add')} form={form} onClose={onClose}>
      <ChoiceField
        segments
        form={form}
        name="kind"
        label={t('printing.kind')}
        hint={network ? networkHint : t('printing.systemHint')}
        options={printerKinds.map((value) => ({ value, label: t(`printing.kinds.${value}`) }))}
      />
      {network && (
        <>
          <Field
            form={form}
            name="host"
            label={t('printing.host')}
            hint={t('printing.hostHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <WholeField form={form} name="port" label={t('printing.port')} />
        </>
      )}
      <ChoiceField
        segments
        form={form}
        name="widthMm"
        label={t('printing.width')}
        options={paperWidths.map((width) => ({
          value: width,
          label: t('printing.millimetres', { width }),
        }))}
      />
      {printer && (
        <Button
          variant="outline"
          size="small"
          icon="trash-outline"
          label={t('printing.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {printer && removing && (
        <ConfirmSheet
          danger
          title={t('printing.remove')}
          message={t('printing.removeDetail')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            remove({ params: { id: printer.id } })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
