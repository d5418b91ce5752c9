import type { Product, Service } from '@carwash/core/api/catalogue';
import type { Generated } from 'kysely';

interface Listed {
  seq: Generated<number>;
  archived: Generated<boolean>;
}

export interface CatalogueTables {
  services: Omit<Service, 'archived'> & Listed;
  products: Product & Listed;
}
