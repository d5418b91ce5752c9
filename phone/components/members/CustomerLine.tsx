import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import type { Listed } from '@/services/saved-search';
import { space } from '@/theme';

interface Props {
  customer: Listed;
  /** Four digits match several customers, who are told apart by the rest. */
  withPhone: boolean;
  onPress: () => void;
}

export function CustomerLine({ customer, withPhone, onPress }: Props) {
  const { t } = useTranslation();
  const { ago } = useShopTime();
  const { name, phone, plates, cardCount, lastVisitAt } = customer;
  return (
    <Row
      card
      title={name ?? phone ?? t('members.noName')}
      subtitle={lastVisitAt ? t('members.seen', { when: ago(lastVisitAt) }) : t('members.noVisit')}
      right={
        <Chip
          label={t('members.cardCount', { count: cardCount })}
          tone={cardCount > 0 ? 'positive' : 'neutral'}
        />
      }
      onPress={onPress}
    >
      <Inline gap="xs" style={styles.plates}>
        {plates.map((plate) => (
          <Plate key={plate} plate={plate} size="small" />
        ))}
        {withPhone && !!name && !!phone && <Text tone="muted">{phone}</Text>}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ plates: { flexWrap: 'wrap', marginTop: space.xs } });
