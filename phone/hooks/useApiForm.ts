import { check, type FieldProblems, type ProblemCode } from '@carwash/core/problems';
import { useRef } from 'react';
import {
  get,
  set,
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { toast } from 'sonner-native';
import type { z } from 'zod';
import {
  asFailure,
  failureText,
  problemWording,
  toastFailure,
  type FailureCode,
} from '@/services/failures';

/** What a number field holds while its text is no number. */
export interface Unreadable {
  unreadable: ProblemCode;
}

export const isUnreadable = (value: unknown): value is Unreadable =>
  typeof value === 'object' && value !== null && 'unreadable' in value;

interface FormOptions<Values extends FieldValues, Schema extends z.ZodType, Result> {
  /** The route's own `body`. Fields take its names, so that problems find their place. */
  schema: Schema;
  defaults: Values;
  toBody?: (values: Values) => object;
  send: (body: z.output<Schema>) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** Refusals to show beside a field, such as `{ plate_taken: 'plate' }`. */
  refusals?: Partial<Record<FailureCode, Path<NoInfer<Values>>>>;
}

export interface ApiForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'setValue' | 'setError' | 'setFocus' | 'reset'
> {
  values: Values;
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
}

function problemsIn(schema: z.ZodType, body: object): FieldProblems {
  const checked = check(schema, body);
  const problems = checked.ok ? {} : checked.fields;
  for (const [name, value] of Object.entries(body)) {
    if (isUnreadable(value)) problems[name] = { code: value.unreadable };
  }
  return problems;
}

/** A form checked by the same schema as the server. What was typed stays after any failure. */
export function useApiForm<Values extends FieldValues, Schema extends z.ZodType, Result>({
  schema,
  defaults,
  toBody = (values) => values,
  send,
  onSaved,
  refusals,
}: FormOptions<Values, Schema, Result>): ApiForm<Values> {
  const hasField = (name: string) => get(defaults, name) !== undefined;

  const { control, handleSubmit, setValue, setError, setFocus, reset } = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver(values) {
      const problems = Object.entries(problemsIn(schema, toBody(values)));
      if (problems.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [name, found] of problems) {
        const error = { type: found.code, message: problemWording(found) };
        set(errors, hasField(name) ? name : 'unplaced', error);
      }
      return { values: {}, errors };
    },
  });
  const { isSubmitting, isDirty } = useFormState({ control });
  const values = useWatch({ control }) as Values;
  const sending = useRef(false);

  function explain(error: unknown) {
    const failure = asFailure(error);
    const blamed = refusals?.[failure.code];
    if (blamed) return setError(blamed, { message: failureText(failure) }, { shouldFocus: true });
    const placed = Object.entries(failure.fields ?? {}).filter(([name]) => hasField(name));
    for (const [name, found] of placed) {
      setError(name as Path<Values>, { message: problemWording(found) });
    }
    if (placed.length === 0) toastFailure(failure);
  }

  const sendChecked = handleSubmit(
    (typed) => send(schema.parse(toBody(typed))).then(onSaved, explain),
    ({ unplaced }) => typeof unplaced?.message === 'string' && toast.error(unplaced.message),
  );

  // Two quick taps can both land before the button is drawn as busy.
  async function submit() {
    if (sending.current) return;
    sending.current = true;
    await sendChecked().finally(() => {
      sending.current = false;
    });
  }

  return {
    control,
    setValue,
    setError,
    setFocus,
    reset,
    values,
    submit,
    busy: isSubmitting,
    dirty: isDirty,
  };
}
