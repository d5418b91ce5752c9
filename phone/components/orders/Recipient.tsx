import type { Order } from '@carwash/core/api/orders';
import { useTranslation } from 'react-i18next';
import { PlateWarning } from '@/components/members/PlateWarning';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';

/** Whose record the card will go to. */
export function Recipient({ order: { member, plate } }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.goesTo')}>
      {member ? (
        <Row
          card
          icon="person-outline"
          title={member.name ?? t('orders.plateHolder')}
          subtitle={member.phone ?? t('orders.noPhone')}
        />
      ) : (
        <Row
          card
          icon="person-add-outline"
          title={t('orders.newCustomer')}
          subtitle={t('orders.newCustomerDetail')}
        />
      )}
      {!member && <PlateWarning typed={plate} />}
    </Section>
  );
}
