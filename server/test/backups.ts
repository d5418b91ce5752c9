import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import pino from 'pino';
import { onTestFinished } from 'vitest';
import { restoreBackup } from '../src/database/backup/restore';
import { writeBackup } from '../src/database/backup/write';
import { openDatabase, type Database } from '../src/database/open';
import { readSettings } from '../src/settings';
import type { TestDatabase } from './database';

type Env = Record<string, string>;

/** A schema with everything that makes a restore hard. */
export const AWKWARD_SCHEMA = `
  create table parent (
    id bigint generated always as identity primary key,
    favourite int, photo bytea, extra jsonb, tags text[], at timestamptz, day date, note text,
    twice bigint generated always as (id * 2) stored
  );
  create table child (id serial primary key, parent_id bigint not null references parent);
  alter table parent add foreign key (favourite) references child;
  create function refuse() returns trigger language plpgsql as $$
    begin raise exception 'append-only'; end $$;
  create trigger append_only before update or delete on child for each statement execute function refuse()`;

export const AWKWARD_ROWS = String.raw`
  insert into parent (photo, extra, tags, at, day, note) values
    ('\x00ff5c22', '{"a": [1, "\"粤\""], "big": 12345678901234567890}', '{"a,b","",NULL}',
     '2030-01-02 03:04:05.678901+08', '2030-01-02', E'("x",\\ \n\r\u2028🚗)'),
    ('', 'null', '{}', null, null, ''), (null, null, null, null, null, null);
  insert into child (parent_id) select 1 + n % 3 from generate_series(1, 2500) n;
  update parent set favourite = 7 where id = 1`;

export const EVERYTHING = `
  select p::text as line from parent p union all select c::text from child c order by 1`;

const log = pino({ level: 'silent' });

export async function forThisTest(made: Promise<TestDatabase>): Promise<Env> {
  const { env, drop } = await made;
  onTestFinished(drop);
  return env;
}

export async function using<T>(env: Env, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(readSettings(env), log, { role: 'server' });
  return work(database).finally(database.close);
}

export const query = (env: Env, text: string) =>
  using(env, async ({ db }) => (await sql.raw<any>(text).execute(db)).rows);

export async function backUp(env: Env): Promise<string> {
  const folder = mkdtempSync(path.join(tmpdir(), 'carwash-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'shops.backup');
  await using(env, (database) => writeBackup(database, readSettings(env), file));
  return file;
}

export const restore = (env: Env, file: string) => restoreBackup(readSettings(env), log, file);
