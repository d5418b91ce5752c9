import type { Transaction } from '@carwash/core/api/ledger';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { entryAmount, entryKind, entrySubject, leftAfter } from './words';

export function EntryLine({ entry, onPress }: { entry: Transaction; onPress: () => void }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const left = leftAfter(t, entry);
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Inline>
          <Column grow>
            <Text variant="strong">{entryKind(t, entry)}</Text>
          </Column>
          <Text variant="strong">{entryAmount(t, entry)}</Text>
        </Inline>
        <Inline>
          <Column grow>
            <Text>{entrySubject(entry)}</Text>
          </Column>
          {!!entry.plate && <Plate plate={entry.plate} size="small" />}
        </Inline>
        {!!left && <Text>{t('members.statement.left', { left })}</Text>}
        <Text tone="muted">{`${moment(entry.createdAt)} · ${entry.staffName}`}</Text>
        {!!entry.note && (
          <Text tone="muted" numberOfLines={2}>
            “{entry.note}”
          </Text>
        )}
        {!!entry.reversedById && <Chip tone="warning" label={t('members.statement.reversed')} />}
      </Column>
    </Card>
  );
}
