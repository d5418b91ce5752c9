import { createTestDatabase } from '../../server/test/database';
import { runCommand, spawnServer } from '../../server/test/process';

export type Env = Record<string, string>;

/** A real server process on a database of its own. It keeps its port and data across restarts. */
export async function startServer(settings: Env) {
  const database = await createTestDatabase();
  const env = { ...database.env, ...settings };
  let running = await spawnServer(env);
  const { url } = running;

  const stop = () => running.stop();
  async function restart(changes: Env = {}) {
    await stop();
    running = await spawnServer({ ...env, PORT: new URL(url).port, ...changes });
  }

  return {
    url,
    env,
    stop,
    restart,
    kill: () => running.kill(),
    command: (...args: string[]) => runCommand(env, ...args),
    async remove() {
      await stop();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
