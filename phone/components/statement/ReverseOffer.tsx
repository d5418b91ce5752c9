import type { Transaction } from '@carwash/core/api/ledger';
import { preview, reverse } from '@carwash/core/charging';
import { Refusal } from '@carwash/core/refusals';
import { shopDay } from '@carwash/core/shop-time';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useCardQuery } from '@/store/api/ledger';

/** The Reverse button, or why the card as it is now rules a reversal out. */
export function ReverseOffer({ entry, onPress }: { entry: Transaction; onPress: () => void }) {
  const { t } = useTranslation();
  const query = useCardQuery(entry.cardId ? { params: { id: entry.cardId } } : skipToken);
  const card = query.currentData ?? null;
  if (!card && query.isFetching) return null;
  const verdict = preview(() => reverse(entry, card, null, shopDay(new Date())));
  if (verdict instanceof Refusal) {
    return (
      <Text tone="muted" center>
        {t(verdict.code === 'card_refunded' ? 'counter.finalRefunded' : 'counter.finalSpent')}
      </Text>
    );
  }
  return <Button label={t('members.statement.reverse')} variant="danger" onPress={onPress} />;
}
