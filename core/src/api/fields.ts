import { z } from 'zod';
import { MAX_AMOUNT_FEN } from '../money';
import { isPhone, normalisePhone } from '../phones';
import { hasPlateCharacters, MAX_PLATE_LENGTH, normalisePlate } from '../plates';
import { problem } from '../problems';

/** Bounds the work of cleaning up typed text, which happens before its real length is known. */
const MAX_TYPED_LENGTH = 4000;

const typed = () => z.string().max(MAX_TYPED_LENGTH, { abort: true });

// PostgreSQL cannot store NUL or half a surrogate pair, and other controls are printer commands.
const isStorable = (text: string) => !/[^\P{Cc}\n]|\p{Cs}/u.test(text);

const cleanText = (maxLength: number, tidy: (text: string) => string) =>
  z
    .string()
    .overwrite((text) => (text.length > MAX_TYPED_LENGTH ? text : tidy(text).trim()))
    .max(maxLength, { abort: true })
    .refine(isStorable, problem('control_characters'));

/** One line, maybe empty, with its spaces tidied. */
export const line = (maxLength: number) =>
  cleanText(maxLength, (text) => text.replace(/\s+/g, ' '));

/** Several lines, maybe empty. */
export const paragraph = (maxLength: number) =>
  cleanText(maxLength, (text) => text.replace(/\r\n?/g, '\n').replaceAll('\t', ' '));

export const name = line(40).min(1);

/** Lets a text field be null, and takes a blank one as null. */
export const orNull = <S extends z.ZodType<string, string>>(schema: S) =>
  z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());

/** A field that may be left out or null, which mean the same. */
export const orElse = <S extends z.ZodType, const Absent>(schema: S, absent: Absent) =>
  schema
    .nullish()
    .meta({ default: absent })
    .transform((value) => value ?? absent);

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

export const fen = z
  .int()
  .min(0, { error: 'amount_negative' })
  .max(MAX_AMOUNT_FEN, { error: 'amount_too_large' });

export const day = z.iso
  .date({ error: 'bad_date', abort: true })
  .refine((date) => date >= '1990-01-01' && date < '2200-01-01', problem('bad_date'));

export const clockTime = z.iso.time({ precision: -1, error: 'bad_time' });

export const email = typed()
  .overwrite((text) => text.normalize('NFKC').trim().toLowerCase())
  .min(1)
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, { error: 'bad_email' });

export const phone = typed().overwrite(normalisePhone).refine(isPhone, problem('bad_phone'));

export const plate = typed()
  .overwrite(normalisePlate)
  .min(1)
  .max(MAX_PLATE_LENGTH)
  .refine(hasPlateCharacters, problem('bad_plate'));

/** In answers. Plain strings, since the server made them and need not check them again. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  day: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
};

export const pageQuery = z.object({
  limit: z.coerce.number<number | string>().int().min(1).max(500).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <S extends z.ZodType>(item: S) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
