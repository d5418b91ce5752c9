import type { Day } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';
import { DateInput } from './frame/DateInput';
import { IconButton } from './IconButton';
import { InputBox, type Labelling } from './Labelled';

export interface DateBoxProps extends Labelling {
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
}

/** A labelled date outside a form. An `optional` one can be cleared. */
export function DateBox(props: DateBoxProps) {
  const { label, optional, value, onChange } = props;
  const { t } = useTranslation();
  return (
    <InputBox {...props}>
      <DateInput {...props} />
      {optional && !!value && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
    </InputBox>
  );
}
