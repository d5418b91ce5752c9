import { z } from 'zod';

const made = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as generated code. It is made on first use, which keeps the start quick. */
export function compiled<S extends z.ZodType>(schema: S): S {
  if (!made.has(schema)) made.set(schema, z.compile(schema));
  return made.get(schema) as S;
}
