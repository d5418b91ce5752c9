import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { both } from '@/components/counter/both';
import { StepLoader } from '@/components/counter/Step';
import { WashStep } from '@/components/counter/WashStep';
import { useServicesQuery } from '@/store/api/catalogue';
import { useCustomerQuery } from '@/store/api/customers';

export default function Wash() {
  const { t } = useTranslation();
  const { customerId, vehicleId } = useLocalSearchParams<{
    customerId: string;
    vehicleId: string;
  }>();
  const customer = useCustomerQuery({ params: { id: customerId } });
  const services = useServicesQuery({ query: { archived: 'true' } });
  const heading = { title: t('counter.wash'), needs: 'redeem' } as const;
  return (
    <StepLoader {...heading} query={both(customer, services)}>
      {(data) => <WashStep {...heading} data={data} vehicleId={vehicleId} />}
    </StepLoader>
  );
}
