import type { Notice } from '@carwash/core/api/inbox';
import { formatYuan } from '@carwash/core/money';
import { dayText } from '@/hooks/useShopTime';
import { i18n } from '@/locales';

export const noticeText = ({ kind, data }: Notice): string =>
  i18n.t(`inbox.kinds.${kind}`, {
    staff: data.staffName,
    subject: data.subject,
    amount: formatYuan(Number(data.amountFen ?? 0)),
    date: data.date && dayText(String(data.date), i18n.language),
    revenue: formatYuan(Number(data.revenueFen ?? 0)),
    washes: data.washes,
    newMembers: data.newMembers,
    // A count card's wash moves no money.
    context: data.amountFen === 0 ? 'free' : undefined,
  });
