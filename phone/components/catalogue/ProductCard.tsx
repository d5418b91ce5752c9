import type { Product } from '@carwash/core/api/catalogue';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Layout';
import { Text } from '@/components/Text';

interface Props {
  product: Product;
  serviceName?: string;
  onPress: () => void;
}

export function ProductCard({ product, serviceName, onPress }: Props) {
  const { t } = useTranslation();
  const { name, type, priceFen, bonusFen, uses, serviceId, validDays, selfBuy, active } = product;
  const covers = serviceId ? serviceName : t('catalogue.products.anyService');
  const validity = validDays
    ? t('catalogue.products.validity', { count: validDays })
    : t('catalogue.products.noExpiry');
  return (
    <Card tint={active ? 'membership' : undefined} onPress={onPress}>
      <Inline>
        <Column grow>
          <Text variant="header">{name}</Text>
        </Column>
        <Chip tone={active ? 'positive' : 'neutral'} label={t(`common.cardTypes.${type}`)} />
      </Inline>
      <Column gap="xs">
        <Inline gap="sm" style={styles.wrapping}>
          <Text variant="total">{formatYuan(priceFen)}</Text>
          <Text variant="strong" tone="positive">
            {bonusFen > 0 && t('catalogue.products.plusBonus', { amount: formatYuan(bonusFen) })}
            {uses !== null && t('catalogue.products.usesCount', { count: uses })}
          </Text>
        </Inline>
        <Text tone="muted">{[covers, validity].filter(Boolean).join(' · ')}</Text>
      </Column>
      {!active && <Chip tone="warning" label={t('catalogue.offSale')} />}
      {active && selfBuy && <Chip tone="lime" label={t('catalogue.products.selfBuyChip')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap', alignItems: 'baseline' },
});
