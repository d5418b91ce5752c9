import { shopDay, shopInstant } from '@carwash/core/shop-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateBoxProps } from '@/components/DateBox';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useShopTime } from '@/hooks/useShopTime';
import { space } from '@/theme';
import { ShopPicker } from './ShopPicker';

export function DateInput({ label, value, onChange, min, max }: DateBoxProps) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const [start, setStart] = useState<Date | null>(null);
  const shown = value ? day(value) : t('common.chooseDate');

  function finish(chosen?: Date) {
    setStart(null);
    if (chosen) onChange(shopDay(chosen));
  }

  return (
    <>
      <Tap
        aria-label={`${label}, ${shown}`}
        onPress={() => setStart(value ? shopInstant(value, '12:00') : new Date())}
        style={styles.opener}
      >
        <Icon name="calendar-outline" size={20} />
        <Text variant="strong" tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
      </Tap>
      {start && (
        <ShopPicker
          mode="date"
          title={label}
          start={start}
          minimumDate={min ? shopInstant(min) : undefined}
          maximumDate={max ? shopInstant(max, '23:59') : undefined}
          onClose={finish}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
