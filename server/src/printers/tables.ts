import type { Printer } from '@carwash/core/api/printers';
import type { Generated } from 'kysely';

export interface PrinterTables {
  printers: Printer & { seq: Generated<number> };
}
