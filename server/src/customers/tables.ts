import type { Vehicle } from '@carwash/core/api/customers';
import type { Group } from '@carwash/core/api/groups';
import type { Generated } from 'kysely';
import type { Instant } from '../database/db';

export interface CustomerTables {
  customers: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    name: string | null;
    phone: string | null;
    oaOpenId: string | null;
    groupIds: Generated<string[]>;
    createdAt: Instant;
    lastVisitAt: Instant | null;
    /** Of the customer's vehicles, a line each, for search. A trigger keeps it current. */
    plateKeys: Generated<string>;
    /** Raised by every money write and every move of a vehicle, so a charge on stale facts fails. */
    version: Generated<number>;
  };
  groups: Group & { seq: Generated<number> };
  vehicles: Omit<Vehicle, 'unusualPlate'> & {
    shopId: string;
    plateKey: string;
    removed: Generated<boolean>;
  };
}
