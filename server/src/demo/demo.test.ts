import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays, shopDay } from '@carwash/core/shop-time';
import { expect, it, onTestFinished, vi } from 'vitest';
import { spawnServer } from '../../test/process';
import { caller } from '../../test/shop';

it('serves a sample shop, shows its texts, and keeps to throwaway data', async () => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'carwash-test-'));
  onTestFinished(() => rmSync(scratch, { recursive: true, force: true }));
  const kept = () => readdirSync(scratch).filter((name) => name.startsWith('carwash-'));
  const demo = await spawnServer(
    {
      HOST: '127.0.0.1',
      PORT: '0',
      TMPDIR: scratch,
      DATA_DIR: path.join(scratch, 'carwash-real'),
      DATABASE_URL: 'would stop the start if it were read',
    },
    'demo',
  );
  onTestFinished(async () => void (await demo.kill()));
  const printed = (label: string) => new RegExp(`${label}.*: +(.+)`).exec(demo.output())![1];

  const { token } = await caller(demo.url)('POST', '/auth/sign-in', {
    email: printed('Owner'),
    password: printed('Password'),
  });
  const call = caller(demo.url, token);
  const { items } = await call('GET', '/transactions');
  expect(new Set(items.map(({ kind }: { kind: string }) => kind))).toEqual(
    new Set(['issue', 'redeem', 'topup', 'refund', 'cash_wash']),
  );
  const today = shopDay(new Date());
  const { days, expenseFen } = await call(
    'GET',
    `/analytics/income?from=${addDays(today, -30)}&to=${today}`,
  );
  expect(days.filter(({ incomeFen }) => incomeFen > 0).length).toBeGreaterThan(27);
  expect(expenseFen).toBeGreaterThan(0);
  expect((await call('GET', '/printers')).items).toHaveLength(1);
  await vi.waitFor(
    () => expect(demo.output().match(/\[demonstration, not sent].*【示例洗车】/g)).toHaveLength(4),
    { timeout: 10_000 },
  );
  const toppedUp = await call('POST', '/messaging/topup', { code: printed('top-up code') });
  expect(toppedUp.smsBalanceFen).toBe(1980);

  expect(await call('GET', '/official-account')).toMatchObject({ linkedMembers: 4 });
  expect((await fetch(printed('orders a card')!, { redirect: 'manual' })).status).toBe(303);

  expect(kept()).toEqual([expect.stringContaining('carwash-demo-')]);
  expect((await demo.stop()).code).toBe(0);
  expect(kept()).toEqual([]);
}, 120_000);
