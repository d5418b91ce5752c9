import path from 'node:path';
import { expect, it } from 'vitest';
import { forThisTest, restore } from '../../../test/backups';
import { createEmbeddedDatabase, createTestDatabase } from '../../../test/database';
import { expectOpensWhole, formats, serveAsThen } from '../../../test/formats';
import { runCommand } from '../../../test/process';

it('carries every table and sealed secret from a running embedded server into PostgreSQL', async () => {
  const format = formats.at(-1)!;
  const key = { SECRET_KEY: format.secretKey };
  const embedded = await forThisTest(createEmbeddedDatabase());
  await restore({ ...embedded, ...key }, format.backup);

  const file = path.join(embedded.DATA_DIR!, 'move.backup');
  const server = await serveAsThen({ ...embedded, ...key }, format);
  const backedUp = await runCommand({ ...embedded, ...key }, 'backup', file).finally(server.close);
  expect(backedUp).toMatchObject({ code: 0 });

  const postgres = { ...(await forThisTest(createTestDatabase())), ...key };
  expect(await runCommand(postgres, 'restore', file)).toMatchObject({ code: 0 });
  await expectOpensWhole(postgres, format);
});
