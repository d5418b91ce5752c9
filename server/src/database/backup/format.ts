import { z } from 'zod';

/*
 * A backup is gzipped lines of JSON: a header, batches of rows, and an end mark. A row is
 * PostgreSQL's own text for it, which is exact for every type and the same on both engines.
 */

export const header = z.object({
  carwashBackup: z.literal(1),
  madeAt: z.string(),
  migrations: z.array(z.string()),
  /** Each table's columns, in the order of its rows' text. */
  columns: z.record(z.string(), z.array(z.string())),
  keyFingerprint: z.string(),
  /** Only a key generated beside an embedded database, which the operator has never seen. */
  secretKey: z.string().nullable(),
});

export const entry = z.union([
  z.object({ table: z.string(), rows: z.array(z.string()) }),
  z.object({ sequence: z.string(), value: z.string() }),
  z.object({ endAfterRows: z.number() }),
]);

export type Header = z.infer<typeof header>;
export type Entry = z.infer<typeof entry>;
