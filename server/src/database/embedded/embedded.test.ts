import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pino from 'pino';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { clusterFolder, openEmbedded } from '.';
import { createEmbeddedDatabase, type TestDatabase } from '../../../test/database';
import { prepared, type Db } from '../db';
import type { Engine, Role } from '../engine';
import { isDatabaseUnavailable, violates } from '../errors';

const log = pino({ level: 'silent' });
let folder: TestDatabase;
let dataDir: string;
const open = (role: Role) => openEmbedded(dataDir, log, role);
const add = (db: Db, id: number) => sql`insert into item (id) values (${id})`.execute(db);
const has = async (db: Db, id: number) =>
  (await sql`select from item where id = ${id}`.execute(db)).rows.length === 1;

beforeAll(async () => {
  folder = await createEmbeddedDatabase();
  // Longer than a socket's path may be.
  dataDir = path.join(folder.env.DATA_DIR, `洗车 ${'x'.repeat(120)}`);
  fs.mkdirSync(dataDir);
  fs.renameSync(clusterFolder(folder.env.DATA_DIR), clusterFolder(dataDir));
});
afterAll(() => folder.drop());
afterEach(() => vi.restoreAllMocks());

describe('while a server runs', () => {
  let server: Engine;
  let command: Engine;
  beforeAll(async () => {
    server = await open('server');
    command = await open('command');
    await sql`create table item (id int primary key, note text)`.execute(server.db);
  });
  afterAll(() => command.close().then(server.close));

  it('syncs the log to disk for every commit', async () => {
    const wal = path.join(clusterFolder(dataDir), 'pg_wal');
    const logFiles = fs.readdirSync(wal).map((name) => fs.statSync(path.join(wal, name)).ino);
    const sync = vi.spyOn(fs, 'fsyncSync');
    for (let id = 1; id <= 20; id++) {
      sync.mockClear();
      await add(server.db, id);
      const synced = sync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
      expect(synced.filter((file) => logFiles.includes(file))).not.toHaveLength(0);
    }
  });

  it('outlives thousands of SQL errors', async () => {
    for (let round = 0; round < 3000; round++) {
      const error = await add(server.db, 1).catch((thrown) => thrown);
      expect(violates(error, 'item_pkey')).toBe(true);
    }
    await expect(
      sql`select ${'\nFATAL: typed by a user'}::int`.execute(server.db),
    ).rejects.toThrow();
    await expect(sql`selec`.execute(command.db)).rejects.toThrow('syntax');
    expect(await has(server.db, 1)).toBe(true);
  });

  it('refuses a second server and a restore', async () => {
    await expect(open('server')).rejects.toThrow('already running');
    await expect(open('restore')).rejects.toThrow('already running');
  });

  it('keeps its socket from other users', () => {
    const address = fs.readFileSync(path.join(dataDir, 'run/address'), 'utf8');
    expect(fs.statSync(path.dirname(address)).mode & 0o077).toBe(0);
  });

  it('runs one prepared statement from both sides, with large values', async () => {
    const echo = prepared<{ text: string }>('echo', 'select $1::text as text');
    const text = '粤'.repeat(1_000_000);
    for (const { db } of [server, command, server])
      expect(await echo(db, [text])).toEqual([{ text }]);
  });

  it("keeps the server's writes out of a command's transaction", async () => {
    const trx = await command.db.startTransaction().execute();
    await add(trx, 100);
    const written = add(server.db, 101);
    await sleep(100);
    await trx.rollback().execute();
    await written;
    expect([await has(server.db, 100), await has(command.db, 101)]).toEqual([false, true]);
  });

  it('rolls back a command that stalls, and carries on', async () => {
    const stalled = command.db.transaction().execute(async (trx) => {
      await add(trx, 200);
      await add(server.db, 201);
    });
    expect(isDatabaseUnavailable(await stalled.catch((error) => error))).toBe(true);
    expect([await has(server.db, 200), await has(command.db, 201)]).toEqual([false, true]);
  });

  it('gives a command a snapshot that does not hold up writes', async () => {
    await command.snapshot(async (view) => {
      await add(server.db, 300);
      expect([await has(view, 1), await has(view, 300)]).toEqual([true, false]);
    });
    expect(fs.readdirSync(dataDir).sort()).toEqual(['database', 'lock', 'run']);
  });

  it('analyses, vacuums and checkpoints by itself', async () => {
    const state = async () => {
      const { rows } = await sql<any>`
        select pg_stat_get_vacuum_count(oid) as vacuums, reltuples, redo_lsn::text
        from pg_class, pg_control_checkpoint() where relname = 'item'`.execute(server.db);
      return rows[0];
    };
    const before = await state();
    await sql`insert into item select n, repeat('x', 1800) from generate_series(1000, 21000) n;
              update item set note = repeat('y', 1800)`.execute(server.db);
    await vi.waitFor(
      async () => {
        const after = await state();
        expect(after.reltuples).toBeGreaterThan(15_000);
        expect(after.vacuums).toBeGreaterThan(before.vacuums);
        expect(after.redoLsn).not.toBe(before.redoLsn);
      },
      { timeout: 60_000, interval: 500 },
    );
  });
});

it('makes a starting server wait for a command that has the database', async () => {
  const command = await open('command');
  const starting = open('server');
  await sleep(300);
  await add(command.db, 400);
  await command.close();
  const server = await starting;
  expect(await has(server.db, 400)).toBe(true);
  await server.close();
});

it('creates nothing for a command', async () => {
  const missing = path.join(dataDir, 'mistyped');
  await expect(openEmbedded(missing, log, 'command')).rejects.toThrow('there is no database');
  expect(fs.existsSync(missing)).toBe(false);
});
