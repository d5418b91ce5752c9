import type { Card } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { Refusal } from '@carwash/core/refusals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useMay } from '@/hooks/useMay';
import { failureText } from '@/services/failures';
import { After } from './Parts';
import { canPay, shortfallOf, type Picks, type WashPlan } from './wash-plan';

interface Props {
  plan: WashPlan;
  onPick: (picks: Picks) => void;
  onTopUp: (card: Card) => void;
}

/** What the card will hold afterwards, or why it cannot pay and the ways on from there. */
export function WashOutlook({ plan, onPick, onTopUp }: Props) {
  const { t } = useTranslation();
  const may = useMay();
  const { offer } = plan;
  if (!offer) return null;
  if (!(offer.verdict instanceof Refusal)) return <After card={offer.verdict.after} />;

  const shortfall = shortfallOf(offer);
  const other = plan.offers.find(canPay)?.card;
  const way = (label: string, onPress: () => void) => (
    <Button size="small" variant="black" style={styles.way} label={label} onPress={onPress} />
  );
  return (
    <>
      <Notice
        tone="danger"
        title={failureText(offer.verdict)}
        detail={shortfall ? t('counter.shortBy', { amount: formatYuan(shortfall) }) : undefined}
      />
      <Inline gap="sm" style={styles.ways}>
        {other &&
          way(t('counter.useCard', { name: other.name }), () => onPick({ cardId: other.id }))}
        {!!shortfall && may('issue') && way(t('counter.topUp'), () => onTopUp(offer.card))}
        {plan.cashAllowed && way(t('counter.payCash'), () => onPick({ cardId: null }))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  ways: { flexWrap: 'wrap' },
  way: { flexGrow: 1, maxWidth: '100%' },
});
