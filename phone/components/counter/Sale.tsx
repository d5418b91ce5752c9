import type { ComponentProps } from 'react';
import { useProductsQuery, useServicesQuery } from '@/store/api/catalogue';
import { useCustomerQuery } from '@/store/api/customers';
import { both } from './both';
import { SaleStep } from './SaleStep';
import { StepLoader } from './Step';

type Props = Omit<ComponentProps<typeof SaleStep>, 'data' | 'needs'> & { customerId: string };

export function Sale({ customerId, ...step }: Props) {
  const customer = useCustomerQuery({ params: { id: customerId } });
  const products = useProductsQuery();
  const services = useServicesQuery({ query: { archived: 'true' } });
  return (
    <StepLoader title={step.title} needs="issue" query={both(customer, both(products, services))}>
      {(data) => <SaleStep {...step} needs="issue" data={data} />}
    </StepLoader>
  );
}
