import { textReasons, type LoggedMessage } from '@carwash/core/api/messages';
import { formatYuan } from '@carwash/core/money';
import { noticeKinds } from '@carwash/core/official-account';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { i18n } from '@/locales';
import { failureText, toastFailure } from '@/services/failures';
import { useResendTextMutation } from '@/store/api/messaging';

const tones = { queued: 'info', sent: 'positive', failed: 'danger', skipped: 'warning' } as const;

function reasonOf({ reason }: LoggedMessage) {
  const known = textReasons.find((code) => code === reason);
  if (known) return i18n.t(`texts.reasons.${known}`);
  return reason && failureText({ code: reason, message: reason });
}

function titleOf({ channel, template, plate, phone }: LoggedMessage) {
  const kind = [...noticeKinds, 'broadcast' as const].find((each) => each === template);
  const notice = channel === 'oa' && kind && i18n.t(`wechat.kinds.${kind}`);
  return [plate, phone, notice].filter(Boolean).join(' · ');
}

function announce(attempt: LoggedMessage) {
  const stopped = reasonOf(attempt);
  if (stopped) toast.error(stopped);
  else toast.success(i18n.t('texts.log.resending'));
}

export function LoggedText({ text }: { text: LoggedMessage }) {
  const { channel, status, body, costFen, transactionId } = text;
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const [resend, { isLoading }] = useResendTextMutation();
  const amount = formatYuan(costFen);
  const cost = status === 'queued' ? t('texts.log.held', { amount }) : amount;
  const title = titleOf(text);
  const free = t(channel === 'oa' ? 'texts.log.byWeChat' : 'texts.log.free');
  return (
    <Card role="article" aria-label={title}>
      <Inline>
        <Column grow gap="xs">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {moment(text.createdAt)} · {costFen > 0 ? cost : free}
          </Text>
        </Column>
        <Chip tone={tones[status]} label={t(`texts.statuses.${status}`)} />
      </Inline>
      {!!body && <Text tone="muted">{body}</Text>}
      {!!text.reason && <Text variant="label">{reasonOf(text)}</Text>}
      {text.canResend && transactionId && (
        <Button
          label={t('texts.log.resend')}
          variant="outline"
          size="small"
          icon="refresh"
          busy={isLoading}
          onPress={() => resend({ body: { transactionId } }).unwrap().then(announce, toastFailure)}
        />
      )}
    </Card>
  );
}
