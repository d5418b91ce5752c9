import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import type { Db } from '../db';
import { openEngine } from '../open';
import { changeSchema, migrate, unknownAmong } from '../schema';
import { bindKey, fingerprintOf, keyOnDisk, saveKey } from '../secret-key';
import type { Header } from './format';
import { readEntries, readHeader } from './read';
import { columnsOf, dataTables, type Table } from './tables';

/** All or nothing: the rows go into the schema that they came from, which is then upgraded. */
export async function restoreBackup(settings: Settings, log: Logger, file: string): Promise<void> {
  const header = await readHeader(file);
  if (unknownAmong(header.migrations).length > 0) {
    throw new Error(`${file} was made by a newer carwash: upgrade carwash first`);
  }
  const key = keyFor(header, settings);
  const engine = await openEngine(settings, log, 'restore');
  try {
    await changeSchema(engine.db, async (trx) => {
      await refuseIfUsed(trx);
      await migrate(trx, header.migrations);
      const tables = await dataTables(trx);
      if (!isDeepStrictEqual(columnsOf(tables), header.columns)) {
        throw new Error("this database's tables differ from the backup's: restore into a new one");
      }
      await withoutGuards(trx, tables, () => load(trx, tables, file));
      await migrate(trx);
      await bindKey(trx, key);
      if (!settings.SECRET_KEY) await saveKey(settings, key);
    });
  } finally {
    await engine.close();
  }
}

function keyFor(header: Header, settings: Settings): string {
  const key = settings.SECRET_KEY ?? header.secretKey ?? keyOnDisk(settings);
  if (key && fingerprintOf(key) === header.keyFingerprint) return key;
  throw new Error(
    header.secretKey
      ? 'SECRET_KEY does not match the backup: set it to the text of secret.key in the old DATA_DIR, which is also "secretKey" in the first line of the unzipped backup'
      : 'this backup needs the SECRET_KEY that its server used',
  );
}

async function refuseIfUsed(trx: Db): Promise<void> {
  for (const { name } of await dataTables(trx)) {
    // Held to the end, so that a running server cannot add a row in between.
    await sql`lock table ${sql.id(name)} in exclusive mode`.execute(trx);
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(trx);
    if (rows.length > 0)
      throw new Error('this database already holds data: restore into a new one');
  }
}

/**
 * Triggers stay off, since the rows already hold their effects. Foreign keys are dropped and made
 * again, which checks them whatever the rows' order. The tables' owner may do both.
 */
async function withoutGuards(trx: Db, tables: Table[], work: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select relname as owner, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)`.execute(trx);
  const alter = (table: string, change: unknown) =>
    sql`alter table ${sql.id(table)} ${change}`.execute(trx);

  for (const { owner, name } of keys) await alter(owner, sql`drop constraint ${sql.id(name)}`);
  for (const { name } of tables) await alter(name, sql`disable trigger user`);
  await work();
  for (const { name } of tables) await alter(name, sql`enable trigger user`);
  for (const { owner, name, definition } of keys) {
    await alter(owner, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  }
}

async function load(trx: Db, tables: Table[], file: string): Promise<void> {
  // Rows that a migration seeded are in the backup too.
  for (const { name } of tables) await sql`delete from ${sql.id(name)}`.execute(trx);
  for await (const entry of readEntries(file)) {
    if ('sequence' in entry) {
      await sql`select setval(quote_ident(${entry.sequence}), ${entry.value})`.execute(trx);
    } else if ('table' in entry) {
      const writable = tables.find(({ name }) => name === entry.table)?.writable ?? [];
      const columns = sql.join(writable.map((column) => sql.id(column)));
      await sql`
        insert into ${sql.id(entry.table)} (${columns}) overriding system value
        select ${columns} from unnest(${entry.rows}::${sql.id(entry.table)}[])`.execute(trx);
    }
  }
  for (const { name } of tables) await sql`analyze ${sql.id(name)}`.execute(trx);
}
