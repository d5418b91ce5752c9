import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { auditEverything } from '../src/cli/audit';
import { readEntries, readHeader } from '../src/database/backup/read';
import type { Db } from '../src/database/db';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { cash } from './counter';
import { projectRoot } from './database';
import { caller, sender } from './shop';

const folder = path.join(projectRoot, 'server/test/formats');

/** A backup of a sample shop from each released format, with what its API answered then. */
export const formats = readdirSync(folder)
  .filter((name) => name.endsWith('.json'))
  .map((name) => parseInt(name))
  .sort((a, b) => a - b)
  .map((number) => ({
    number,
    backup: path.join(folder, `${number}.backup`),
    ...JSON.parse(readFileSync(path.join(folder, `${number}.json`), 'utf8')),
  }));

type Format = (typeof formats)[number];

async function expectEveryValue(db: Db, backup: string) {
  const { columns } = await readHeader(backup);
  const saved: Record<string, string[]> = {};
  for await (const entry of readEntries(backup)) {
    if ('table' in entry) (saved[entry.table] ??= []).push(...entry.rows);
  }
  for (const [table, rows] of Object.entries(saved)) {
    const asThen = sql.join(columns[table]!.map((column) => sql.id(column)));
    const held = await sql<{
      text: string;
    }>`select row(${asThen})::text as text from ${sql.id(table)}`.execute(db);
    expect(held.rows.map(({ text }) => text).sort(), table).toEqual(rows.sort());
  }
}

async function expectTradeToGoOn(call: ReturnType<typeof caller>) {
  const { items: products } = await call('GET', '/card-products');
  const { items: services } = await call('GET', '/services');
  const { id: vehicleId, customerId } = await call('POST', '/vehicles', { plate: '京A99999' });
  const productId = products.find(({ type }: any) => type === 'stored').id;
  const { card } = await call('POST', '/cards', { customerId, productId, payment: cash });
  const { transaction } = await call('POST', `/cards/${card.id}/redeem`, {
    vehicleId,
    serviceId: services.at(-1).id,
  });
  expect((await call('GET', '/transactions')).items[0]).toEqual(transaction);
}

/** Starts today's server, at the moment when the format's backup was made. */
export async function serveAsThen(env: Record<string, string>, { madeAt, url }: Format) {
  vi.setSystemTime(madeAt);
  onTestFinished(() => void vi.useRealTimers());
  return startServer(readSettings({ ...env, PUBLIC_URL: url }));
}

export async function expectOpensWhole(env: Record<string, string>, format: Format) {
  const { backup, signIn, token, answers, moneyCall } = format;
  const { url, context, close } = await serveAsThen(env, format);
  try {
    await expectEveryValue(context.db, backup);
    const signedIn = await caller(url)('POST', '/auth/sign-in', signIn);
    // A phone that was signed in stays so.
    const call = caller(url, token ?? signedIn.token);
    for (const [route, answer] of Object.entries(answers)) {
      expect({ [route]: await call('GET', route) }).toMatchObject({ [route]: answer });
    }
    if (moneyCall) {
      const { route, body, key, answer } = moneyCall;
      expect(await sender(url, token)('POST', route, body, key)).toMatchObject(answer);
    }
    await expectTradeToGoOn(call);
    expect(await auditEverything(context.db)).toEqual([]);
  } finally {
    await close();
  }
}
