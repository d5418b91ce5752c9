import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { useShopTime } from '@/hooks/useShopTime';
import type { Listed } from '@/services/saved-search';
import { space } from '@/theme';

export function CustomerLine({ customer, onPress }: { customer: Listed; onPress: () => void }) {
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
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ plates: { flexWrap: 'wrap', marginTop: space.xs } });
