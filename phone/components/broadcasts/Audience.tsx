import { MASS_SEND } from '@carwash/core/api/broadcasts';
import type { Day } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useAudienceQuery } from '@/store/api/broadcasts';

/** Whom a broadcast would reach, and what WeChat would hold against it. */
export function Audience({ groupIds, date }: { groupIds: string[]; date?: Day }) {
  const { t } = useTranslation();
  const { currentData } = useAudienceQuery({ query: { groupIds: groupIds.join(), date } });
  if (!currentData) return null;
  const { members, recipients, sameMonth: had } = currentData;
  const tooFew = recipients < MASS_SEND.fewestRecipients;
  const most = MASS_SEND.perFollowerMonthly;
  return (
    <>
      <Notice
        tone={tooFew ? 'warning' : 'info'}
        title={t('broadcasts.reach', { members, recipients })}
        detail={tooFew ? t('broadcasts.tooFew') : undefined}
      />
      {had >= most && (
        <Notice
          title={t('broadcasts.overLimit', { had })}
          detail={t('broadcasts.overLimitDetail', { most })}
        />
      )}
    </>
  );
}
