import { accounts } from './accounts';
import { activity } from './activity';
import { catalogue } from './catalogue';
import { customers } from './customers';
import { home } from './home';
import { inbox } from './inbox';
import { ledger } from './ledger';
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
  ledger,
  sms,
  home,
];
