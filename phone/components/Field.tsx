import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { ApiForm } from '@/hooks/useApiForm';
import { DateBox, type DateBoxProps } from './DateBox';
import { ClockButton } from './frame/ClockButton';
import { Labelled, type Labelling } from './Labelled';
import { OptionGroup, OptionRow } from './OptionRow';
import { Segments } from './Segments';
import { TextBox, type TextBoxProps } from './TextBox';
import { Toggle, type ToggleProps } from './Toggle';

/** Any control's props, with its value taken from a form instead. */
export type InForm<Values extends FieldValues, Props> = Omit<Props, 'value' | 'onChange'> & {
  form: ApiForm<Values>;
  name: Path<Values>;
};

export function useField<Values extends FieldValues>(form: ApiForm<Values>, name: Path<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref: focusable } = field;
  return { value, onChange, focusable, error: fieldState.error?.message };
}

export function Field<V extends FieldValues>({ form, name, ...box }: InForm<V, TextBoxProps>) {
  const { value, onChange, focusable, error } = useField(form, name);
  return (
    <TextBox ref={focusable} value={value ?? ''} onChangeText={onChange} error={error} {...box} />
  );
}

/** Groups a mainland mobile as 3-4-4 and lets anything else through, so no keystroke is lost. */
function phoneMask(typed = '') {
  const mobile = /^1\d{0,10}$/.test(typed.replaceAll(' ', ''));
  const digits = (count: number) => Array<RegExp>(count).fill(/\d/);
  return mobile
    ? [...digits(3), ' ', ...digits(4), ' ', ...digits(4)]
    : Array.from(typed, () => /./);
}

export function PhoneField<V extends FieldValues>(props: InForm<V, TextBoxProps>) {
  return <Field inputMode="tel" autoComplete="off" mask={phoneMask} {...props} />;
}

export function DateField<V extends FieldValues>({ form, name, ...box }: InForm<V, DateBoxProps>) {
  const { value, onChange, error } = useField(form, name);
  return <DateBox value={value ?? null} onChange={onChange} error={error} {...box} />;
}

export function TimeField<V extends FieldValues>(props: InForm<V, TextBoxProps>) {
  const { value, onChange } = useField(props.form, props.name);
  const picker = <ClockButton typed={value} onPick={onChange} />;
  return <Field keyboardType="numbers-and-punctuation" right={picker} {...props} />;
}

export function ToggleField<V extends FieldValues>({ form, name, ...row }: InForm<V, ToggleProps>) {
  const { value, onChange } = useField(form, name);
  return <Toggle value={value} onChange={onChange} {...row} />;
}

interface Choices extends Labelling {
  options: readonly { value: unknown; label: string; subtitle?: string; amount?: string }[];
  /** Side by side, for a few short labels. */
  segments?: boolean;
}

export function ChoiceField<V extends FieldValues>(props: InForm<V, Choices>) {
  const { form, name, options, segments, ...labelling } = props;
  const { value, onChange, error } = useField(form, name);
  return (
    <Labelled error={error} {...labelling}>
      {segments ? (
        <Segments label={props.label} options={options} value={value} onChange={onChange} />
      ) : (
        <OptionGroup label={props.label}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.subtitle}
              value={option.amount}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </OptionGroup>
      )}
    </Labelled>
  );
}
