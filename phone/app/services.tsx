import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { ServiceSheet } from '@/components/catalogue/ServiceSheet';
import { Chip } from '@/components/Chip';
import { Row, RowGroup } from '@/components/Row';
import { useServicesQuery } from '@/store/api/catalogue';

export default function Services() {
  const { t } = useTranslation();
  return (
    <CatalogueScreen
      subject="services"
      icon="water-outline"
      query={useServicesQuery()}
      list={(services, edit) => (
        <RowGroup>
          {services.map((service) => (
            <Row
              key={service.id}
              title={service.name}
              value={formatYuan(service.priceFen)}
              onPress={() => edit(service)}
            >
              {!service.active && <Chip tone="warning" label={t('catalogue.offSale')} />}
            </Row>
          ))}
        </RowGroup>
      )}
      editor={(service, close) => <ServiceSheet service={service} onClose={close} />}
    />
  );
}
