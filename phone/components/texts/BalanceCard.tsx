import type { Messaging } from '@carwash/core/api/messages';
import { formatYuan } from '@carwash/core/money';
import { LOW_SMS_BALANCE_FEN, textsLeft } from '@carwash/core/texts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FigureCard } from '@/components/FigureCard';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { CodeSheet } from './CodeSheet';

/** A balance has no ceiling, so the meter starts to fall at this many texts. */
const PLENTY_OF_TEXTS = 200;

export function BalanceCard({ messaging }: { messaging: Messaging }) {
  const { smsBalanceFen, smsEnabled, daysLeft } = messaging;
  const { t } = useTranslation();
  const may = useMay();
  const [toppingUp, setToppingUp] = useState(false);
  const count = textsLeft(smsBalanceFen);
  const low = smsEnabled && smsBalanceFen < LOW_SMS_BALANCE_FEN;

  const notes: string[] = [t('texts.textsLeft', { count })];
  if (smsEnabled && count > 0 && daysLeft !== null) {
    notes.push(daysLeft === 0 ? t('texts.underADay') : t('texts.daysLeft', { count: daysLeft }));
  }

  return (
    <>
      <FigureCard
        icon="chatbubble-ellipses"
        label={t('texts.balance')}
        value={formatYuan(smsBalanceFen)}
        note={notes.join(' · ')}
        badge={low && <Chip tone="warning" label={t('texts.low')} />}
      >
        {count > 0 && <Meter left={Math.min(count / PLENTY_OF_TEXTS, 1)} low={low} />}
        {smsEnabled && count === 0 && <Notice title={t('texts.spent')} />}
        {may('owner') ? (
          <Button label={t('texts.topUp.action')} onPress={() => setToppingUp(true)} />
        ) : (
          <Text tone="muted">{t('texts.ownerTopsUp')}</Text>
        )}
      </FigureCard>
      {toppingUp && <CodeSheet onClose={() => setToppingUp(false)} />}
    </>
  );
}
