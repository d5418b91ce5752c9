import fs from 'node:fs';
import { pino } from 'pino';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { forThisTest } from '../../../test/backups';
import { busyCounter } from '../../../test/busy-counter';
import { newCounter } from '../../../test/counter';
import { createEmbeddedDatabase } from '../../../test/database';
import { startServer } from '../../server';
import { readSettings } from '../../settings';
import { openEmbedded } from '.';

const fillDisk = () => vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 9, bsize: 4096 });
afterEach(() => void vi.restoreAllMocks().useRealTimers());

it('refuses charges on a full disk, still answers lookups, and carries on when there is room', async () => {
  const env = await forThisTest(createEmbeddedDatabase());
  const { url, close } = await startServer(readSettings({ ...env, LOG_LEVEL: 'silent' }));
  onTestFinished(close);
  const shop = await newCounter(url);
  const { card } = await shop.member();
  const counter = await busyCounter(url);

  expect(await counter.during(url, fillDisk)).toEqual(new Set(['unavailable']));
  // By now the sign-in is due to be renewed, which is a write.
  vi.setSystemTime(Date.now() + 120_000);
  expect(await shop.call('GET', `/cards/${card.id}`)).toEqual(card);

  vi.restoreAllMocks();
  await counter.checkAgain(url);
  await counter.expectEachChargedOnce(url, env);
});

it.each(['server', 'command', 'restore'])('tells a %s that the disk is full', async (role) => {
  const env = await forThisTest(createEmbeddedDatabase());
  fillDisk();
  await expect(openEmbedded(env.DATA_DIR, pino(), role)).rejects.toThrow(
    'is full: it needs 32 MB free',
  );
});
