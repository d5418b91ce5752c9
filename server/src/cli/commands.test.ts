import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { forThisTest } from '../../test/backups';
import { createEmbeddedDatabase, createTestDatabase } from '../../test/database';
import { runCommand, spawnCommand, spawnServer } from '../../test/process';

const account = { name: 'Owner', email: 'owner@example.com', password: 'a long password' };
const headers = { 'content-type': 'application/json' };
const post = (url: string, route: string) =>
  fetch(`${url}/api/auth/${route}`, { method: 'POST', headers, body: JSON.stringify(account) });

async function serve(env: Record<string, string>) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

function scratchFile(name: string): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'carwash-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return path.join(folder, name);
}

async function expectFailure(cause: string, env: Record<string, string>, ...args: string[]) {
  const { code, stdout, stderr } = await runCommand(env, ...args);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
}

it('audits and backs up with the server running or stopped, and restores elsewhere', async () => {
  const env = await forThisTest(createTestDatabase());
  const file = scratchFile('shops.backup');
  const server = await serve(env);
  expect((await post(server.url, 'sign-up')).ok).toBe(true);
  expect(await runCommand(env, 'audit')).toMatchObject({ code: 0, stderr: '' });
  expect(await runCommand(env, 'backup', file)).toMatchObject({ code: 0, stderr: '' });
  await expectFailure('already', env, 'restore', file);
  expect((await server.stop()).code).toBe(0);
  expect(await runCommand(env, 'audit')).toMatchObject({ code: 0, stderr: '' });

  const elsewhere = await forThisTest(createTestDatabase());
  expect(await runCommand(elsewhere, 'restore', file)).toMatchObject({ code: 0, stderr: '' });
  expect((await post((await serve(elsewhere)).url, 'sign-in')).ok).toBe(true);
});

it('fails with one line that names the cause', async () => {
  const env = await forThisTest(createEmbeddedDatabase());
  const server = await serve(env);
  await expectFailure('already running', env, 'serve');
  await expectFailure('does not match', { ...env, SECRET_KEY: 'x'.repeat(32) }, 'audit');
  await expectFailure('unknown command', env, 'audti');
  await expectFailure('PORT', { ...env, PORT: 'eighty' }, 'serve');
  await expectFailure('no folder', env, 'backup', path.join(env.DATA_DIR, 'missing', 'file'));
  const link = scratchFile('link');
  symlinkSync(scratchFile('elsewhere'), link);
  await expectFailure('plain file', env, 'backup', link);
  const other = await forThisTest(createEmbeddedDatabase());
  await expectFailure('in use', { ...other, PORT: new URL(server.url).port }, 'serve');
});

it('answers a request in flight before it stops', async () => {
  const server = await serve(await forThisTest(createTestDatabase()));
  const request = http.request(`${server.url}/api/auth/sign-up`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(request, 'continue');
  const stopped = server.stop();
  await sleep(300);
  const [response] = await once(request.end(JSON.stringify(account)), 'response');
  response.resume();
  expect(response.statusCode).toBeLessThan(300);
  expect((await stopped).code).toBe(0);
});

it('starts after being killed while it made the database', async () => {
  const env = await forThisTest(createEmbeddedDatabase({ bare: true }));
  const { child, ended } = spawnCommand(env, 'serve');
  await vi.waitUntil(
    () =>
      readdirSync(env.DATA_DIR).some((name) =>
        existsSync(path.join(env.DATA_DIR, name, 'PG_VERSION')),
      ),
    { timeout: 90_000, interval: 10 },
  );
  child.kill('SIGKILL');
  await ended;
  expect((await post((await serve(env)).url, 'sign-up')).ok).toBe(true);
});

it('exits, and acknowledges nothing, when the disk cannot sync', async () => {
  const broken = scratchFile('broken');
  const failingDisk = scratchFile('failing-disk.cjs');
  writeFileSync(
    failingDisk,
    `const fs = require('node:fs'), sync = fs.fsyncSync;
     fs.fsyncSync = (file) => { if (fs.existsSync(${JSON.stringify(broken)})) throw new Error('EIO'); sync(file); };`,
  );
  const env = await forThisTest(createEmbeddedDatabase());
  const server = await serve({ ...env, NODE_OPTIONS: `--require ${JSON.stringify(failingDisk)}` });
  writeFileSync(broken, '');
  await expect(post(server.url, 'sign-up')).rejects.toThrow();
  expect(await server.stop()).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('could not sync'),
  });
});
