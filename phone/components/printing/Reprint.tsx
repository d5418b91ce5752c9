import type { Transaction } from '@carwash/core/api/ledger';
import type { Printer } from '@carwash/core/api/printers';
import { receiptOf } from '@carwash/core/receipts';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { usePrintersQuery } from '@/store/api/printers';
import { PrintButton } from './PrintButton';
import { useChosenPrinter, usePrinting } from './usePrinting';

function Copy({ transaction, printers }: { transaction: Transaction; printers: Printer[] }) {
  const { t } = useTranslation();
  const { state, print } = usePrinting(useChosenPrinter(printers));
  return (
    <PrintButton
      label={t('printing.reprint')}
      state={state}
      onPress={() => print((shopName) => receiptOf(transaction, shopName, true))}
    />
  );
}

export function Reprint({ transaction }: { transaction: Transaction }) {
  return (
    <Loaded query={usePrintersQuery()} skeleton={[44]}>
      {(printers) => <Copy transaction={transaction} printers={printers} />}
    </Loaded>
  );
}
