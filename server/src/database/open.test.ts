import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import pino from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { createEmbeddedDatabase, createTestDatabase } from '../../test/database';
import { readSettings } from '../settings';
import { openDatabase } from './open';

const open = (env: Record<string, string>, role: 'server' | 'command' | 'backup' = 'server') =>
  openDatabase(readSettings(env), pino({ level: 'silent' }), { role });

async function fresh(create = createTestDatabase) {
  const { env, drop } = await create();
  onTestFinished(drop);
  return env;
}

async function runOnce(env: Record<string, string>, statement = 'select') {
  const database = await open(env);
  await sql.raw(statement).execute(database.db);
  await database.close();
  return database.secretKey;
}

it('leaves creating the database to the server', async () => {
  await expect(open(await fresh(), 'command')).rejects.toThrow('no carwash database');
});

it('refuses a key that the database was not made with', async () => {
  const env = await fresh();
  const key = await runOnce(env);
  for (const role of ['server', 'command'] as const) {
    await expect(open({ ...env, SECRET_KEY: 'x'.repeat(32) }, role)).rejects.toThrow(
      'SECRET_KEY does not match',
    );
  }
  expect(await runOnce(env)).toBe(key);
});

it('keeps a generated key private, and never replaces a lost one', async () => {
  const env = await fresh(createEmbeddedDatabase);
  const key = await runOnce(env);
  const file = path.join(env.DATA_DIR, 'secret.key');
  expect(statSync(file).mode & 0o777).toBe(0o600);
  rmSync(file);
  await expect(open(env)).rejects.toThrow('needs its key');
  expect(await runOnce({ ...env, SECRET_KEY: key })).toBe(key);
});

it('refuses a database that is newer than the code', async () => {
  const env = await fresh();
  await runOnce(env, `insert into applied_migrations values ('from-the-future')`);
  await expect(open(env)).rejects.toThrow('newer than this carwash');
  await expect(open(env, 'command')).rejects.toThrow('newer than this carwash');
});

it('lets only a backup use a database that awaits its upgrade', async () => {
  const env = await fresh();
  await runOnce(env, 'delete from applied_migrations');
  await expect(open(env, 'command')).rejects.toThrow('older than this carwash');
  await (await open(env, 'backup')).close();
});
