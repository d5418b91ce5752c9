import { expect, it, onTestFinished, vi } from 'vitest';
import { busyCounter } from '../../test/busy-counter';
import { createPostgresDatabase } from '../../test/database';
import { startPostgres } from '../../test/postgres-cluster';
import { spawnServer } from '../../test/process';
import { sender } from '../../test/shop';

it('says so while PostgreSQL is down, and carries on when it is back', async () => {
  const postgres = startPostgres();
  onTestFinished(postgres.remove);
  const { env } = await createPostgresDatabase(postgres.url);
  const { url, kill } = await spawnServer(env);
  onTestFinished(async () => void (await kill()));
  const counter = await busyCounter(url);
  const health = async () => (await sender(url)('GET', '/health')).status;

  for (let round = 0; round < 2; round++) {
    expect(await counter.during(url, postgres.crash)).toEqual(new Set(['unavailable']));
    expect(await health()).toBe(503);
    postgres.start();
    await vi.waitUntil(async () => (await health()) === 200, { timeout: 30_000 });
    await counter.checkAgain(url);
  }
  await counter.expectEachChargedOnce(url, env);
});
