import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { forThisTest, query } from '../../test/backups';
import { busyCounter } from '../../test/busy-counter';
import { createEmbeddedDatabase } from '../../test/database';
import { spawnServer } from '../../test/process';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

it(
  'loses and doubles no charge when killed under load',
  { timeout: 120_000 + ROUNDS * 30_000 },
  async () => {
    const env = await forThisTest(createEmbeddedDatabase());
    let server = await spawnServer(env);
    onTestFinished(async () => void (await server.kill()));
    const counter = await busyCounter(server.url);

    for (let round = 0; round < ROUNDS; round++) {
      const kill = () => sleep((round * 137) % 500).then(server.kill);
      expect(await counter.during(server.url, kill)).toEqual(new Set(['no answer']));
      server = await spawnServer(env);
      await counter.checkAgain(server.url);
    }

    await counter.expectEachChargedOnce(server.url, env);
    await server.stop();
    const stored = await query(env, `select id from transactions where kind = 'redeem'`);
    expect(stored.map((row) => row.id).sort()).toEqual(counter.transactionIds());
  },
);
