import { sql } from 'kysely';
import pino from 'pino';
import { expect, it, onTestFinished, vi } from 'vitest';
import { administer, createPostgresDatabase } from '../../test/database';
import { readSettings } from '../settings';
import { readConsistently } from './db';
import { isDatabaseUnavailable } from './errors';
import { openDatabase } from './open';

const adminUrl = process.env.TEST_DATABASE_URL!;

async function fresh(options?: string) {
  const { env, drop } = await createPostgresDatabase(adminUrl, options);
  onTestFinished(drop);
  async function open() {
    const database = await openDatabase(readSettings(env), pino({ level: 'silent' }), {
      role: 'server',
    });
    onTestFinished(database.close);
    return database.db;
  }
  return { open, name: new URL(env.DATABASE_URL).pathname.slice(1) };
}

it('migrates once when several servers start together', async () => {
  const { open } = await fresh();
  const [db] = await Promise.all([open(), open(), open(), open()]);
  expect((await sql`select from key_fingerprint`.execute(db)).rows).toHaveLength(1);
});

it('refuses a database that cannot hold Chinese', async () => {
  const { open } = await fresh(`encoding 'LATIN1' locale 'C'`);
  await expect(open()).rejects.toThrow('must be UTF8');
});

it("ignores the database's zone, date style and relaxed commits", async () => {
  const { open, name } = await fresh();
  for (const setting of [
    `timezone = 'America/Lima'`,
    `datestyle = 'SQL, DMY'`,
    'synchronous_commit = off',
  ]) {
    await administer(adminUrl, `alter database ${name} set ${setting}`);
  }
  const { rows } = await sql`
    select date '2030-01-02' as day, timestamptz '2030-01-02 03:00' as instant,
           current_setting('synchronous_commit') as commits`.execute(await open());
  expect(rows).toEqual([{ day: '2030-01-02', instant: '2030-01-02T03:00:00.000Z', commits: 'on' }]);
});

it('reports lost connections as unavailable, and recovers', async () => {
  const { open, name } = await fresh();
  const db = await open();
  await Promise.all([1, 2, 3].map(() => sql`select pg_sleep(0.05)`.execute(db)));
  const interrupted = db.transaction().execute(async (trx) => {
    await administer(
      adminUrl,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    await sql`select`.execute(trx);
  });
  expect(isDatabaseUnavailable(await interrupted.catch((error) => error))).toBe(true);
  await vi.waitFor(() => sql`select`.execute(db));
  expect(isDatabaseUnavailable(await sql`select 1 / 0`.execute(db).catch((error) => error))).toBe(
    false,
  );
});

it('gives up on a silent connection, unless the work is meant to take long', async () => {
  const db = await (await fresh()).open();
  onTestFinished(() => void vi.useRealTimers());
  async function halfAMinuteOfSilence(connection) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const asked = sql`select pg_sleep(1)`.execute(connection);
    const outcome = asked.then(
      () => 'answered',
      (error) => (isDatabaseUnavailable(error) ? 'unavailable' : error),
    );
    await vi.advanceTimersByTimeAsync(30_000);
    vi.useRealTimers();
    return outcome;
  }
  expect(await readConsistently(db, halfAMinuteOfSilence)).toBe('answered');
  expect(await db.connection().execute(halfAMinuteOfSilence)).toBe('unavailable');
  expect((await sql`select 1 as one`.execute(db)).rows).toEqual([{ one: 1 }]);
});
