import { accounts } from './accounts';
import { activity } from './activity';
import { analytics } from './analytics';
import { broadcasts } from './broadcasts';
import { catalogue } from './catalogue';
import { customers } from './customers';
import { expenses } from './expenses';
import { home } from './home';
import { inbox } from './inbox';
import { ledger } from './ledger';
import { officialAccount } from './official-account';
import { orders } from './orders';
import { plates } from './plates';
import { printers } from './printers';
import { sms } from './sms';
import { staff } from './staff';
import type { Subject } from './subject';

export const subjects: Subject[] = [
  accounts,
  staff,
  activity,
  inbox,
  catalogue,
  customers,
  plates,
  ledger,
  sms,
  officialAccount,
  orders,
  broadcasts,
  home,
  printers,
  expenses,
  analytics,
];
