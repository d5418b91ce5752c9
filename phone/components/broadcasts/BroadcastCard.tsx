import type { Broadcast } from '@carwash/core/api/broadcasts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { failureText } from '@/services/failures';

const tones = {
  scheduled: 'warning',
  sending: 'info',
  sent: 'positive',
  failed: 'danger',
  cancelled: 'neutral',
} as const;

interface Props {
  broadcast: Broadcast;
  onCancel: () => void;
}

export function BroadcastCard({ broadcast, onCancel }: Props) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const { status, reason, recipients, delivered } = broadcast;
  const groups = broadcast.groupNames.join(' · ');
  return (
    <Card role="article" aria-label={groups}>
      <Column gap="xs">
        <Inline>
          <Column grow>
            <Text variant="strong">{groups}</Text>
          </Column>
          <Chip tone={tones[status]} label={t(`broadcasts.statuses.${status}`)} />
        </Inline>
        <Text tone="muted">
          {moment(broadcast.sendAt)} · {broadcast.staffName}
        </Text>
      </Column>
      <Text>{broadcast.content}</Text>
      {status === 'sent' && (
        <Text variant="label" tone={delivered === null ? 'muted' : 'positive'}>
          {delivered === null
            ? t('broadcasts.accepted')
            : t('broadcasts.delivered', { delivered, recipients })}
        </Text>
      )}
      {!!reason && (
        <Text variant="label" tone="danger">
          {failureText({ code: reason, message: reason })}
        </Text>
      )}
      {reason === 'oa_no_answer' && <Text tone="muted">{t('broadcasts.mayHaveGone')}</Text>}
      {(status === 'scheduled' || status === 'sending') && (
        <Button variant="outline" size="small" label={t('broadcasts.cancel')} onPress={onCancel} />
      )}
    </Card>
  );
}
