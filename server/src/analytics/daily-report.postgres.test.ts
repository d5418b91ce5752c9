import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { spawnServer } from '../../test/process';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';

const patiently = { timeout: 30_000 };

test('two server processes that reach for the same reports send each once', async () => {
  const { db, env, url, close } = await startTestServer();
  onTestFinished(close);
  onTestFinished(() => void vi.useRealTimers());

  // This process stays in the past, where no report is due. The two others see them as overdue.
  vi.setSystemTime(Date.now() - 3 * 86_400_000);
  const shops = await Promise.all([1, 2, 3, 4, 5].map(() => newShop(url)));
  for (const shop of shops) await shop.call('PATCH', '/daily-report', { time: '00:00' });

  // Holding the shops' rows until both processes wait on them makes the race certain.
  const servers = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('shops').select('id').forUpdate().execute();
    const started = await Promise.all([spawnServer(env), spawnServer(env)]);
    onTestFinished(async () => void (await Promise.all(started.map((each) => each.kill()))));
    const claims = sql`select from pg_stat_activity where datname = current_database()
      and wait_event_type = 'Lock' and query like '%last_reported_day%'`;
    await expect.poll(async () => (await claims.execute(db)).rows, patiently).toHaveLength(2);
    return started;
  });

  const unreported = db.selectFrom('shops').select('id').where('lastReportedDay', 'is', null);
  await expect.poll(() => unreported.execute(), patiently).toEqual([]);
  await Promise.all(servers.map((server) => server.stop()));
  for (const shop of shops) {
    const { items } = await shop.call('GET', '/inbox');
    expect(items.map(({ kind }) => kind)).toEqual(['daily_report']);
  }
}, 120_000);
