import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { forThisTest } from '../../test/backups';
import { busyCounter } from '../../test/busy-counter';
import { newCounter } from '../../test/counter';
import { createTestDatabase } from '../../test/database';
import { spawnServer } from '../../test/process';

async function serve(env) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

const preloading = (script: string) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}`,
});

it('loses and doubles no charge when stopped under load', async () => {
  const env = await forThisTest(createTestDatabase());
  const first = await serve(env);
  const counter = await busyCounter(first.url);
  const stop = async () => expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(await counter.during(first.url, stop)).toEqual(new Set(['no answer']));

  const { url } = await serve(env);
  await counter.checkAgain(url);
  await counter.expectEachChargedOnce(url, env);
});

it('answers a request that SIGTERM interrupts, and does not wait for one that never ends', async () => {
  const server = await serve(await forThisTest(createTestDatabase()));
  const shop = await newCounter(server.url);
  const { redeem, wash } = await shop.member();
  async function begin() {
    const headers = {
      authorization: `Bearer ${shop.token}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      expect: '100-continue',
    };
    const call = request(`${server.url}/api${redeem}`, { method: 'POST', headers });
    await once(call, 'continue');
    return call;
  }
  const [slow, stalled] = [await begin(), await begin()];
  const cutOff = once(stalled, 'error');

  const stopping = server.stop();
  await vi.waitFor(() => expect(shop.send('GET', '/health')).rejects.toThrow(), 10_000);
  const [answer] = await once(slow.end(JSON.stringify(wash)), 'response');
  expect(answer.statusCode).toBe(200);
  await cutOff;
  expect(await stopping).toMatchObject({ code: 0 });
});

it('serves and stops although its log cannot be written', async () => {
  const unwritable = `import fs from 'node:fs'; fs.closeSync(2); fs.openSync('package.json', 'r')`;
  const env = await forThisTest(createTestDatabase());
  const server = await serve({ ...env, LOG_LEVEL: 'info', ...preloading(unwritable) });
  const shop = await newCounter(server.url);
  await sleep(1000);
  expect((await shop.member()).card.balanceFen).toBe(10_000);
  expect(await server.stop()).toMatchObject({ code: 0 });
});
