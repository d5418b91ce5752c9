import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { forThisTest } from '../../test/backups';
import { createTestDatabase, projectRoot } from '../../test/database';
import { runCommand } from '../../test/process';
import { openDatabase } from '../database/open';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { customerRows, findCustomers } from './list';

it('finds the customers of a database from before the search index', async () => {
  const file = `${projectRoot}/server/test/formats/1`;
  const SECRET_KEY = JSON.parse(readFileSync(`${file}.json`, 'utf8')).secretKey;
  const env = { ...(await forThisTest(createTestDatabase())), SECRET_KEY };
  await runCommand(env, 'restore', `${file}.backup`);
  const settings = readSettings(env);
  const { db, close } = await openDatabase(settings, createLog(settings), { role: 'command' });
  try {
    const customers = await customerRows(db).execute();
    expect(customers.flatMap(({ plates }) => plates)).not.toEqual([]);
    for (const { id, shopId, name, phone, plates } of customers) {
      for (const q of [name, phone, ...plates].filter((text) => text !== null)) {
        const { items } = await findCustomers(db, shopId, { q, limit: 50 });
        expect(items.map((found) => found.id)).toContain(id);
      }
    }
  } finally {
    await close();
  }
});
