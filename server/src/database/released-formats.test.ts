import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { forThisTest } from '../../test/backups';
import { createTestDatabase, projectRoot } from '../../test/database';
import { runCommand } from '../../test/process';
import { caller } from '../../test/shop';
import { startServer } from '../server';
import { readSettings } from '../settings';

/** A backup of a sample shop from each released format, with what its API answered then. */
const FORMATS = ['1'];

it.each(FORMATS)('opens format %s whole', async (format) => {
  const file = path.join(projectRoot, 'server/test/formats', format);
  const { madeAt, secretKey, signIn, answers } = JSON.parse(readFileSync(`${file}.json`, 'utf8'));
  const env = { ...(await forThisTest(createTestDatabase())), SECRET_KEY: secretKey };
  expect(await runCommand(env, 'restore', `${file}.backup`)).toMatchObject({ code: 0 });
  expect(await runCommand(env, 'audit')).toMatchObject({ code: 0 });

  vi.setSystemTime(madeAt);
  onTestFinished(() => void vi.useRealTimers());
  const server = await startServer(readSettings(env));
  try {
    const { token } = await caller(server.url)('POST', '/auth/sign-in', signIn);
    for (const [route, answer] of Object.entries<object>(answers)) {
      expect(await caller(server.url, token)('GET', route)).toMatchObject(answer);
    }
  } finally {
    await server.close();
  }
});
