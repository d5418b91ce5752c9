import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useLanguage } from '@/hooks/useLanguage';

interface Props {
  title: string;
  mode: 'date' | 'time';
  start: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** With nothing when it was dismissed. */
  onClose: (chosen?: Date) => void;
}

/** The phone's own date or time picker, on the shop's clock. Open while rendered. */
export function ShopPicker({ title, start, onClose, ...limits }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useState(start);
  const picker = { ...limits, value: draft, timeZoneName: 'Asia/Shanghai' };
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...picker}
        is24Hour
        onChange={({ type }, chosen) => onClose(type === 'set' ? chosen : undefined)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={() => onClose()}
      footer={<Button label={t('common.done')} onPress={() => onClose(draft)} />}
    >
      <DateTimePicker
        {...picker}
        display={limits.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        locale={language}
        onChange={(_, chosen) => chosen && setDraft(chosen)}
      />
    </Sheet>
  );
}
