import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useBackGuard } from '@/hooks/useBackGuard';

/** What leaving a screen or a sheet would lose. With either, leaving asks first. */
export interface AtStake {
  /** It holds typed text. */
  dirty?: boolean;
  /** It holds the key of a money call whose result is not known. */
  unsettled?: boolean;
}

/** `request` leaves at once if nothing is at stake, and otherwise gives a `question` to show. */
export function useLeaving({ dirty, unsettled }: AtStake, leave: () => void) {
  const { t } = useTranslation();
  const words = unsettled ? 'common.abandon' : dirty ? 'common.discard' : null;
  const [asking, setAsking] = useState(false);
  const [asked, setAsked] = useState(words);
  if (asked !== words) {
    setAsked(words);
    setAsking(false);
  }
  useBackGuard(words !== null, setAsking);

  function leaveAnyway() {
    setAsking(false);
    leave();
  }

  const question = words &&
    asking && {
      title: t(`${words}.title`),
      answers: (
        <Column>
          {unsettled && <Text tone="muted">{t('common.abandon.why')}</Text>}
          <Button label={t(`${words}.no`)} onPress={() => setAsking(false)} />
          <Button label={t(`${words}.yes`)} variant="outline" onPress={leaveAnyway} />
        </Column>
      ),
    };
  return { question: question || null, request: words ? () => setAsking(!asking) : leave };
}
