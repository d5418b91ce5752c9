import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { createTestDatabase } from './database';

/** The real server in this process, so that `vi.setSystemTime` moves its clock. */
export async function startTestServer(extraEnv: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const env = { ...database.env, ...extraEnv };
  const server = await startServer(readSettings(env));
  const close = () => server.close().finally(database.drop);
  return { ...server, env, db: server.context.db, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
