import type { Order } from '@carwash/core/api/orders';
import { useTranslation } from 'react-i18next';
import { PlateWarning } from '@/components/members/PlateWarning';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';

/** Whose record the card will go to. Anyone can type any plate, so a stranger's order says so. */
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
      {member && !member.recognised && (
        <Notice title={t('orders.unrecognised')} detail={t('orders.unrecognisedDetail')} />
      )}
    </Section>
  );
}
