import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  AWKWARD_ROWS,
  AWKWARD_SCHEMA,
  EVERYTHING,
  backUp,
  forThisTest,
  query,
  restore,
  using,
} from '../../../test/backups';
import { administer, createEmbeddedDatabase, createPostgresDatabase } from '../../../test/database';
import { migrations } from '../migrations';

vi.mock('../migrations', async (original) => ({
  migrations: { ...(await original<any>()).migrations },
}));

it('moves from embedded to PostgreSQL, as a plain owner, and back', async () => {
  Object.assign(migrations, { awkward: AWKWARD_SCHEMA });
  const adminUrl = process.env.TEST_DATABASE_URL!;
  const owner = `carwash_owner_${randomUUID().slice(0, 8)}`;
  await administer(adminUrl, `create role ${owner} login password 'test'`);
  onTestFinished(() => administer(adminUrl, `drop role ${owner}`));
  const postgres = await forThisTest(
    createPostgresDatabase(adminUrl, `encoding 'UTF8' owner ${owner}`),
  );
  postgres.DATABASE_URL = Object.assign(new URL(postgres.DATABASE_URL), {
    username: owner,
    password: 'test',
  }).href;

  const embedded = await forThisTest(createEmbeddedDatabase());
  await query(embedded, AWKWARD_ROWS);
  const lines = async (env: Record<string, string>) =>
    (await query(env, EVERYTHING)).map((row) => row.line).sort();
  const expected = await lines(embedded);
  const file = await backUp(embedded);
  await expect(restore(postgres, file)).rejects.toThrow('secret.key');

  const SECRET_KEY = await using(embedded, async (database) => database.secretKey);
  await restore({ ...postgres, SECRET_KEY }, file);
  expect(await lines({ ...postgres, SECRET_KEY })).toEqual(expected);

  const again = { ...(await forThisTest(createEmbeddedDatabase())), SECRET_KEY };
  await restore(again, await backUp({ ...postgres, SECRET_KEY }));
  expect(await lines(again)).toEqual(expected);
});
