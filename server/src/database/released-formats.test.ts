import { describe, expect, it } from 'vitest';
import { forThisTest, query, restore } from '../../test/backups';
import { createEmbeddedDatabase, createTestDatabase } from '../../test/database';
import { expectOpensWhole, formats } from '../../test/formats';
import { runCommand } from '../../test/process';
import { readHeader } from './backup/read';
import { migrations } from './migrations';

/** Restores as the backup's own version would have, which knew no later migration. */
async function restoreWithoutUpgrading(env: Record<string, string>, backup: string) {
  const all = { ...migrations };
  const { migrations: known } = await readHeader(backup);
  for (const name of Object.keys(all))
    if (!known.includes(name)) Reflect.deleteProperty(migrations, name);
  await restore(env, backup).finally(() => Object.assign(migrations, all));
}

describe.each(formats)('format $number', (format) => {
  const empty = async () => ({
    ...(await forThisTest(createTestDatabase())),
    SECRET_KEY: format.secretKey,
  });

  it('is restored whole', async () => {
    const env = await empty();
    expect(await runCommand(env, 'restore', format.backup)).toMatchObject({ code: 0 });
    await expectOpensWhole(env, format);
  });

  it('is upgraded whole, in place, when the server starts', async () => {
    const env = await empty();
    await restoreWithoutUpgrading(env, format.backup);
    await expectOpensWhole(env, format);
  });
});

// The backups above load into any engine, but a PGlite that lays out its files anew opens no old folder.
it("keeps the embedded database's files in the released layout", async () => {
  const layout = `select current_setting('server_version_num')::int / 10000 as major,
    pg_control_version as control, catalog_version_no as catalogue from pg_control_system()`;
  expect(await query(await forThisTest(createEmbeddedDatabase()), layout)).toEqual([
    { major: 19, control: 1905, catalogue: 202610061 },
  ]);
});
