import { parseYuan, yuanDigits } from '@carwash/core/money';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { isUnreadable, type Unreadable } from '@/hooks/useApiForm';
import { useField, type InForm } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface Notation {
  read: (text: string) => number | Unreadable;
  write: (value: number) => string;
}

const yuan: Notation = {
  read(text) {
    const parsed = parseYuan(text);
    return parsed.ok ? parsed.fen : { unreadable: parsed.problem };
  },
  write: (fen) => yuanDigits(fen).replace(/\.00$/, ''),
};

const whole: Notation = {
  read(text) {
    const digits = text.normalize('NFKC').trim();
    return /^-?(\d{1,15}|\d{1,3}(,\d{3}){1,4})$/.test(digits)
      ? Number(digits.replaceAll(',', ''))
      : { unreadable: 'not_whole' };
  },
  write: String,
};

/** The form holds the number, or null when blank, while the box keeps the text as it was typed. */
function NumberField<V extends FieldValues>(props: InForm<V, TextBoxProps & Notation>) {
  const { form, name, read, write, ...box } = props;
  const { value, onChange, focusable, error } = useField(form, name);
  const [typed, setTyped] = useState('');
  const valueOf = (text: string) => (text.trim() === '' ? null : read(text));
  const written = typeof value === 'number' ? write(value) : '';
  return (
    <TextBox
      ref={focusable}
      value={isUnreadable(value) || valueOf(typed) === value ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      error={error}
      {...box}
    />
  );
}

/** Typed in yuan, held in fen. */
export function MoneyField<V extends FieldValues>(props: InForm<V, TextBoxProps>) {
  return <NumberField<V> inputMode="decimal" prefix="¥" {...yuan} {...props} />;
}

export function WholeField<V extends FieldValues>(props: InForm<V, TextBoxProps>) {
  return <NumberField<V> inputMode="numeric" {...whole} {...props} />;
}
