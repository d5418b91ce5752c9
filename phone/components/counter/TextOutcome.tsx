import type { Message } from '@carwash/core/api/messages';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { en } from '@/locales/texts';

const tones = { queued: 'info', sent: 'positive', skipped: 'warning', failed: 'warning' } as const;

const isWorded = (reason: string | null): reason is keyof typeof en.reasons =>
  reason !== null && reason in en.reasons;

/** What became of the text that tells the customer of a charge. */
export function TextOutcome({ status, reason }: Pick<Message, 'status' | 'reason'>) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="chatbubble-ellipses"
      tone={tones[status]}
      title={t(`counter.text.${status}`)}
      detail={status !== 'queued' && isWorded(reason) ? t(`texts.reasons.${reason}`) : undefined}
    />
  );
}
