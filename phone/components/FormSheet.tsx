import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'dirty' | 'footer'> {
  form: { submit: () => unknown; busy: boolean; dirty: boolean };
  submitLabel?: string;
}

export function FormSheet({ form, submitLabel, ...sheet }: Props) {
  const { t } = useTranslation();
  const label = submitLabel ?? t('common.save');
  return (
    <Sheet
      dirty={form.dirty}
      footer={<Button label={label} busy={form.busy} onPress={form.submit} />}
      {...sheet}
    />
  );
}
