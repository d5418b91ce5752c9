import { clockTime } from '@carwash/core/api/fields';
import { readClock, shopClock, shopDay, shopInstant } from '@carwash/core/shop-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ShopPicker } from './ShopPicker';

/** Picks a time of day for the field that it stands in. */
export function ClockButton({ typed, onPick }: { typed: string; onPick: (time: string) => void }) {
  const { t } = useTranslation();
  const [start, setStart] = useState<Date | null>(null);

  function open() {
    const now = new Date();
    const time = clockTime.safeParse(readClock(typed)).data;
    setStart(time ? shopInstant(shopDay(now), time) : now);
  }

  function finish(chosen?: Date) {
    setStart(null);
    if (chosen) onPick(shopClock(chosen));
  }

  const label = t('common.chooseTime');
  return (
    <>
      <IconButton icon="time-outline" variant="plain" label={label} onPress={open} />
      {start && <ShopPicker mode="time" title={label} start={start} onClose={finish} />}
    </>
  );
}
