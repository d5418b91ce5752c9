import type { Transaction } from '@carwash/core/api/ledger';
import { receiptOf } from '@carwash/core/receipts';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useMe } from '@/hooks/useMe';
import { printerFor } from '@/services/printing';
import { tryPrinting } from '@/services/printing/printer';
import { usePrintersQuery } from '@/store/api/printers';
import { useChosenPrinter } from './usePrinting';

const FAULT_SHOWN_MS = 15_000;

/** Prints a sale that does not end on Done. Its screen is gone by then, so a fault is a toast. */
export function usePrintInPassing() {
  const { t } = useTranslation();
  const { shop } = useMe();
  const printer = useChosenPrinter(usePrintersQuery().currentData ?? []);

  async function print(transaction: Transaction, copy = false) {
    if (!printer) return;
    const receipt = receiptOf(transaction, shop?.name ?? '', copy);
    const outcome = await tryPrinting(printerFor(printer), receipt);
    if (outcome === 'sent') return;
    toast.warning(t('printing.savedNotPrinted'), {
      description: t(`printing.faults.${outcome}`),
      duration: FAULT_SHOWN_MS,
      action: { label: t('printing.reprint'), onClick: () => void print(transaction, true) },
    });
  }
  return print;
}
