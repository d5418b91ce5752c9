import type { Transaction } from '@carwash/core/api/ledger';
import { receiptOf } from '@carwash/core/receipts';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { failureText } from '@/services/failures';
import { usePrintersQuery } from '@/store/api/printers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { printingStarted } from '@/store/slices/device';
import { PrintButton } from './PrintButton';
import { useChosenPrinter, usePrinting } from './usePrinting';

export const isWash = ({ kind }: Transaction) => kind === 'redeem' || kind === 'cash_wash';

/** Prints a transaction that was just saved, once, and then offers copies. */
export function SalePrinting({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { printedIds, printsWashes, printerId } = useAppSelector((state) => state.device);
  const { currentData: printers, error, isFetching, refetch } = usePrintersQuery();
  const printer = useChosenPrinter(printers ?? []);
  const { state, print } = usePrinting(printer);

  const tried = !!printedIds?.includes(transaction.id);
  const wanted = printerId !== null && (!isWash(transaction) || !!printsWashes);
  const due = wanted && !tried && !!printer && !isFetching;

  function send() {
    if (!tried) dispatch(printingStarted(transaction.id));
    return print((shopName) => receiptOf(transaction, shopName, tried));
  }

  const sendUnasked = useEffectEvent(send);
  useEffect(() => {
    if (due) void sendUnasked();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [due]);

  if (wanted && error && !printers) {
    const action = { label: t('printing.reprint'), onPress: refetch };
    return (
      <Notice title={t('printing.savedNotPrinted')} detail={failureText(error)} action={action} />
    );
  }
  if (!printer) return null;
  return (
    <PrintButton
      label={t(tried ? 'printing.reprint' : 'printing.print')}
      state={state}
      faultTitle={t('printing.savedNotPrinted')}
      onPress={send}
    />
  );
}
