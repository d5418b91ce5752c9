import type { Settlement } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Sale } from '@/components/counter/Sale';
import { showDone } from '@/components/counter/Step';
import { usePrintInPassing } from '@/components/printing/usePrintInPassing';
import { goBack } from '@/services/navigation';

export default function TopUp() {
  const { t } = useTranslation();
  const {
    customerId,
    cardId = '',
    vehicleId,
    from,
  } = useLocalSearchParams<{
    customerId: string;
    cardId?: string;
    vehicleId?: string;
    from?: 'wash';
  }>();

  const print = usePrintInPassing();

  function onSold(sold: Settlement) {
    if (from !== 'wash') return showDone(sold, vehicleId);
    toast.success(t('counter.toppedUp', { amount: formatYuan(sold.transaction.amountFen) }));
    void print(sold.transaction);
    goBack({ pathname: '/wash', params: { customerId, vehicleId } });
  }

  return <Sale title={t('counter.topUp')} {...{ customerId, cardId, vehicleId, onSold }} />;
}
