import type { AccountTables } from '../accounts/tables';
import type { BroadcastTables } from '../broadcasts/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { CustomerTables } from '../customers/tables';
import type { ExpenseTables } from '../expenses/tables';
import type { LedgerTables } from '../ledger/tables';
import type { OfficialAccountTables } from '../official-account/tables';
import type { OrderTables } from '../orders/tables';
import type { PrinterTables } from '../printers/tables';
import type { SmsTables } from '../sms/tables';

export type Tables = AccountTables &
  CatalogueTables &
  CustomerTables &
  LedgerTables &
  SmsTables &
  OfficialAccountTables &
  OrderTables &
  BroadcastTables &
  PrinterTables &
  ExpenseTables;
