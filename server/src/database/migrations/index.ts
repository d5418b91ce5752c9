import { accounts } from './accounts';
import { backOffice } from './back-office';
import { broadcasts } from './broadcasts';
import { catalogue } from './catalogue';
import { customers } from './customers';
import { dayTotals } from './day-totals';
import { groups } from './groups';
import { ledger } from './ledger';
import { messageTotals } from './message-totals';
import { officialAccount } from './official-account';
import { orders } from './orders';
import { sms } from './sms';

/** Applied in order. A released migration never changes: add another. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-catalogue': catalogue,
  '003-customers': customers,
  '004-ledger': ledger,
  '005-sms': sms,
  '006-back-office': backOffice,
  '007-groups': groups,
  '008-official-account': officialAccount,
  '009-orders': orders,
  '010-broadcasts': broadcasts,
  '011-day-totals': dayTotals,
  '012-message-totals': messageTotals,
};
