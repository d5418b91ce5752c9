import { shopDay, shopInstant } from '@carwash/core/shop-time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { DateBoxProps } from '@/components/DateBox';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useShopTime } from '@/hooks/useShopTime';
import { space } from '@/theme';

export function DateInput({ label, value, onChange, min, max }: DateBoxProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day } = useShopTime();
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? day(value) : t('common.chooseDate');

  function finish(chosen?: Date) {
    setDraft(null);
    if (chosen) onChange(shopDay(chosen));
  }

  const calendar = {
    timeZoneName: 'Asia/Shanghai',
    minimumDate: min ? shopInstant(min) : undefined,
    maximumDate: max ? shopInstant(max, '23:59') : undefined,
  };
  return (
    <>
      <Tap
        aria-label={`${label}, ${shown}`}
        onPress={() => setDraft(value ? shopInstant(value, '12:00') : new Date())}
        style={styles.opener}
      >
        <Icon name="calendar-outline" size={20} />
        <Text variant="strong" tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
      </Tap>
      {draft && Platform.OS === 'android' && (
        <DateTimePicker
          {...calendar}
          value={draft}
          onChange={({ type }, chosen) => finish(type === 'set' ? chosen : undefined)}
        />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={() => finish()}
          footer={<Button label={t('common.done')} onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            {...calendar}
            value={draft}
            display="inline"
            themeVariant="dark"
            locale={language}
            onChange={(_, chosen) => chosen && setDraft(chosen)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
