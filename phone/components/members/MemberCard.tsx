import type { Card as CardData } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import type { MemberView } from '@carwash/core/saved-list';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { useShopTime } from '@/hooks/useShopTime';

const statusTones = {
  active: 'positive',
  used_up: 'neutral',
  expired: 'warning',
  refunded: 'danger',
} as const;

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="xs" role="group" aria-label={label} style={styles.figure}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="total">{value}</Text>
    </Column>
  );
}

export function MemberCard({ card }: { card: MemberView['cards'][number] & Partial<CardData> }) {
  const { t } = useTranslation();
  const may = useMay();
  const { day } = useShopTime();
  const { id: cardId, customerId, status, usesLeft } = card;
  const terms = [
    t(`common.cardTypes.${card.type}`),
    card.serviceName,
    card.expiresAt ? t('members.validUntil', { day: day(card.expiresAt) }) : t('members.noExpiry'),
  ];
  // A card from the saved list has no id.
  const openMoneyStep = (href: Href) =>
    cardId ? router.push(href) : toast.error(t('errors.cannotCharge'), { id: 'cannotCharge' });
  const action = { size: 'small', variant: 'outline', style: styles.action } as const;
  return (
    <Card role="group" aria-label={card.name} tint={status === 'active' ? 'membership' : undefined}>
      <Column gap="xs">
        <Inline>
          <Column grow>
            <Text variant="header">{card.name}</Text>
          </Column>
          <Chip label={t(`members.status.${status}`)} tone={statusTones[status]} />
        </Inline>
        <Text tone="muted">{terms.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Inline style={styles.wrap}>
        {usesLeft === null ? (
          <Figure label={t('members.balance')} value={formatYuan(card.balanceFen)} />
        ) : (
          <Figure label={t('members.usesLeft')} value={`${usesLeft} / ${card.uses}`} />
        )}
        {(card.type === 'storedBonus' || card.bonusBalanceFen > 0) && (
          <Figure label={t('members.bonus')} value={formatYuan(card.bonusBalanceFen)} />
        )}
      </Inline>
      <Inline gap="sm" style={styles.wrap}>
        {may('issue') && status === 'active' && usesLeft === null && (
          <Button
            {...action}
            label={t('members.topUp')}
            onPress={() => openMoneyStep({ pathname: '/top-up', params: { customerId, cardId } })}
          />
        )}
        {!!cardId && (
          <Button
            {...action}
            label={t('members.statement.title')}
            onPress={() => router.push({ pathname: '/statement', params: { cardId } })}
          />
        )}
        {may('refund') && status !== 'refunded' && (
          <Button
            {...action}
            label={t('members.refund')}
            onPress={() => openMoneyStep({ pathname: '/refund', params: { cardId } })}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  figure: { flexGrow: 1 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
