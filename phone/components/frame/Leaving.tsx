import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';

export function DiscardAnswers({ onKeep, onDiscard }: Record<'onKeep' | 'onDiscard', () => void>) {
  const { t } = useTranslation();
  return (
    <Column>
      <Button label={t('common.discard.no')} onPress={onKeep} />
      <Button label={t('common.discard.yes')} variant="outline" onPress={onDiscard} />
    </Column>
  );
}
