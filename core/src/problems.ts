import type { z } from 'zod';

/** What can be wrong with one field. The app translates by code; `{{limit}}` is filled in. */
export const problemTexts = {
  required: 'Required',
  invalid: 'Not valid',
  too_long: 'At most {{limit}} characters',
  too_short: 'At least {{limit}} characters',
  too_big: 'At most {{limit}}',
  too_small: 'At least {{limit}}',
  too_many_items: 'At most {{limit}} items',
  too_few_items: 'Choose at least {{limit}}',
  not_whole: 'Enter a whole number',
  control_characters: 'Contains characters that cannot be stored',
  bad_email: 'Enter an email address such as name@example.com',
  bad_date: 'Enter a real date',
  bad_time: 'Enter a time such as 08:30',
  bad_phone: 'Enter a phone number, in digits',
  bad_plate: 'A plate has only letters, digits and Chinese characters',
  bad_picture: 'Not a picture that can be read. Use JPEG, PNG or WebP',
  damaged_picture: 'The picture is damaged or incomplete',
  heic_picture: 'HEIC and AVIF pictures cannot be read. Use JPEG, PNG or WebP',
  bad_amount: 'Enter an amount in yuan, such as 19.90',
  bad_host: 'Enter an address such as 192.168.1.100',
  bad_url: 'Enter a web address such as https://example.com',
  letters_and_digits: 'Only letters and digits, as WeChat shows them',
  used_twice: 'Already used above',
  amount_negative: 'An amount cannot be negative',
  amount_zero: 'Enter an amount above zero',
  amount_too_precise: 'At most two decimal places',
  amount_too_large: 'At most ¥1,000,000',
  not_applicable: 'Does not apply here',
  range_reversed: 'The end is before the start',
  range_too_long: 'At most {{limit}} years',
  too_many_bytes: 'Too long: at most {{limit}} bytes (a Chinese character takes 3)',
  in_the_past: 'Choose a time in the future',
} as const;

export type ProblemCode = keyof typeof problemTexts;
export interface Problem {
  code: ProblemCode;
  limit?: number;
}

/** Names a check's problem: `z.string().refine(isFine, problem('bad_phone'))`. */
export const problem = (code: ProblemCode, limit?: number) => ({ error: code, params: { limit } });

export const problemText = ({ code, limit }: Problem): string =>
  problemTexts[code].replace('{{limit}}', String(limit));

/** Issues must come from a parse with `reportInput`, which tells a missing value from a wrong one. */
function problemOf(issue: z.core.$ZodIssue): Problem {
  if (Object.hasOwn(problemTexts, issue.message)) {
    const limit = issue.code === 'custom' ? (issue.params?.limit as number | undefined) : undefined;
    return { code: issue.message as ProblemCode, limit };
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_big') {
    const sized = issue.origin === 'string' ? 'too_long' : 'too_big';
    return {
      code: issue.origin === 'array' ? 'too_many_items' : sized,
      limit: Number(issue.maximum),
    };
  }
  if (issue.code === 'too_small') {
    const sized = issue.origin === 'string' ? 'too_short' : 'too_small';
    return {
      code: issue.origin === 'array' ? 'too_few_items' : sized,
      limit: Number(issue.minimum),
    };
  }
  const wantedWhole = issue.code === 'invalid_type' && ['int', 'number'].includes(issue.expected);
  return { code: wantedWhole ? 'not_whole' : 'invalid' };
}

export type FieldProblems = Record<string, Problem>;
type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldProblems };

const MOST_FIELDS_REPORTED = 20;

/** Validates input for the server and for forms alike, keeping each field's first problem. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldProblems = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    fields[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return { ok: false, fields };
}
