import type { Notice } from '@carwash/core/api/inbox';
import { formatYuan } from '@carwash/core/money';
import { i18n } from '@/locales';

export const noticeText = ({ kind, data }: Notice): string =>
  i18n.t(`inbox.kinds.${kind}`, {
    staff: data.staffName,
    subject: data.subject,
    amount: formatYuan(Number(data.amountFen ?? 0)),
    // A count card's wash moves no money.
    context: data.amountFen === 0 ? 'free' : undefined,
  });
