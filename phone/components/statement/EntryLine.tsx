import type { Transaction } from '@carwash/core/api/ledger';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { entryAmount, entryTitle, leftAfter } from './words';

export function EntryLine({ entry, onPress }: { entry: Transaction; onPress: () => void }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const left = leftAfter(t, entry);
  return (
    <Row
      card
      title={entryTitle(t, entry)}
      subtitle={[moment(entry.createdAt), entry.staffName, entry.plate].filter(Boolean).join(' · ')}
      value={entryAmount(t, entry)}
      onPress={onPress}
    >
      {!!left && <Text>{t('members.statement.left', { left })}</Text>}
      {!!entry.note && (
        <Text tone="muted" numberOfLines={2}>
          “{entry.note}”
        </Text>
      )}
      {!!entry.reversedById && <Chip tone="warning" label={t('members.statement.reversed')} />}
    </Row>
  );
}
