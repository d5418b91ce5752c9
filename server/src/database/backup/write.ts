import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { now } from '../../clock';
import { writePrivateFile } from '../../durable-files';
import type { Settings } from '../../settings';
import type { Db } from '../db';
import type { Database } from '../open';
import { appliedMigrations } from '../schema';
import { fingerprintOf, keyOnDisk } from '../secret-key';
import type { Entry, Header } from './format';
import { columnsOf, dataTables } from './tables';

const BATCH_CHARACTERS = 1_000_000;
const MOST_BATCH_ROWS = 1_000;

/** Batches start small and follow the rows' size, because some rows hold pictures. */
async function* batchesOf(view: Db, table: string): AsyncGenerator<string[]> {
  await sql`declare backup no scroll cursor for
    select (whole.*)::text as text from ${sql.id(table)} as whole`.execute(view);
  for (let count = 1; ;) {
    const batch = await sql<{ text: string }>`fetch ${sql.lit(count)} from backup`.execute(view);
    if (batch.rows.length === 0) break;
    const rows = batch.rows.map((row) => row.text);
    yield rows;
    const widest = Math.max(...rows.map((row) => row.length));
    count = Math.min(count * 2, Math.ceil(BATCH_CHARACTERS / widest), MOST_BATCH_ROWS);
  }
  await sql`close backup`.execute(view);
}

async function* contents(
  view: Db,
  key: string,
  settings: Settings,
): AsyncGenerator<Header | Entry> {
  const tables = await dataTables(view);
  yield {
    carwashBackup: 1,
    madeAt: now().toISOString(),
    migrations: (await appliedMigrations(view)) ?? [],
    columns: columnsOf(tables),
    keyFingerprint: fingerprintOf(key),
    secretKey: key === keyOnDisk(settings) ? key : null,
  };
  let total = 0;
  for (const { name } of tables) {
    for await (const rows of batchesOf(view, name)) {
      total += rows.length;
      yield { table: name, rows };
    }
  }
  const sequences = await sql<{ sequence: string; value: string }>`
    select sequencename as sequence, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(view);
  yield* sequences.rows;
  yield { endAfterRows: total };
}

export const writeBackup = (database: Database, settings: Settings, file: string): Promise<void> =>
  writePrivateFile(file, (handle) =>
    database.snapshot((view) =>
      pipeline(
        async function* () {
          for await (const line of contents(view, database.secretKey, settings)) {
            yield `${JSON.stringify(line)}\n`;
          }
        },
        createGzip({ level: 3 }),
        (compressed) => writeFile(handle, compressed),
      ),
    ),
  );
