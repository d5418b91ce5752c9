import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Sale } from '@/components/counter/Sale';
import { showDone } from '@/components/counter/Step';

export default function Issue() {
  const { t } = useTranslation();
  const { customerId, vehicleId } = useLocalSearchParams<{
    customerId: string;
    vehicleId?: string;
  }>();
  return (
    <Sale
      title={t('counter.issue')}
      {...{ customerId, vehicleId }}
      onSold={(sold) => showDone(sold, vehicleId)}
    />
  );
}
