import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  AWKWARD_ROWS,
  AWKWARD_SCHEMA,
  EVERYTHING,
  backUp,
  forThisTest,
  query,
  restore,
} from '../../../test/backups';
import { createTestDatabase } from '../../../test/database';
import { migrations } from '../migrations';

vi.mock('../migrations', () => ({ migrations: {} }));

const known: Record<string, string> = migrations;
const empty = () => forThisTest(createTestDatabase());

async function backedUp(overrides = {}) {
  const source = { ...(await empty()), ...overrides };
  await query(source, AWKWARD_ROWS);
  return { source, file: await backUp(source) };
}

beforeEach(() => {
  known.first = AWKWARD_SCHEMA;
  delete known.second;
});

it('restores every value, counter and guard, and only into an empty database', async () => {
  const { source, file } = await backedUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const target = await empty();
  await query(target, 'select');
  await restore(target, file);
  expect(await query(target, EVERYTHING)).toEqual(await query(source, EVERYTHING));
  expect(await query(target, 'insert into parent default values returning id')).toEqual([
    { id: 4 },
  ]);
  await expect(query(target, 'delete from child')).rejects.toThrow('append-only');
  await expect(query(target, 'insert into child (parent_id) values (99)')).rejects.toThrow(
    'foreign key',
  );
  await expect(restore(target, file)).rejects.toThrow('already holds data');
});

it('restores nothing from a damaged file', async () => {
  const { file } = await backedUp();
  const whole = readFileSync(file);
  const lines = gunzipSync(whole).toString().split('\n');
  const target = await empty();
  for (const damaged of [
    whole.subarray(0, -4),
    whole.subarray(0, whole.length / 2),
    gzipSync(`${lines.slice(0, 4).join('\n')}\n`),
    'text',
    '',
  ]) {
    writeFileSync(file, damaged);
    await expect(restore(target, file)).rejects.toThrow('damaged, cut short');
  }
  await expect(restore(target, `${file}.missing`)).rejects.toThrow('cannot read');
  expect(await query(target, EVERYTHING)).toEqual([]);
});

it('upgrades an older backup, and refuses a newer one', async () => {
  const { file } = await backedUp();
  known.second = 'alter table parent add size int; update parent set size = id';
  const target = await empty();
  await restore(target, file);
  expect(await query(target, 'select sum(size) from parent')).toEqual([{ sum: 6 }]);

  const newer = await backUp(target);
  delete known.second;
  await expect(restore(await empty(), newer)).rejects.toThrow('newer carwash');
});

it("leaves the operator's own key out of the file, and asks for it", async () => {
  const SECRET_KEY = 'chosen-by-the-operator-0123456789';
  const { file } = await backedUp({ SECRET_KEY });
  expect(gunzipSync(readFileSync(file)).toString()).not.toContain(SECRET_KEY);
  const target = await empty();
  await expect(restore(target, file)).rejects.toThrow('needs the SECRET_KEY');
  await restore({ ...target, SECRET_KEY }, file);
});
