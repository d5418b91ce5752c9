import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RefundStep } from '@/components/counter/RefundStep';
import { StepLoader } from '@/components/counter/Step';
import { useCardQuery } from '@/store/api/ledger';

export default function Refund() {
  const { t } = useTranslation();
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = useCardQuery({ params: { id: cardId } });
  const heading = { title: t('counter.refundCard'), needs: 'refund' } as const;
  return (
    <StepLoader {...heading} query={card}>
      {(data) => <RefundStep {...heading} data={data} />}
    </StepLoader>
  );
}
