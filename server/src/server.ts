import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Context } from './context';
import { openDatabase, type Database } from './database/open';
import { createApp } from './http/app';
import { createLog } from './log';
import type { Settings } from './settings';
import { subjects } from './subjects';

// This file and the bundle both lie two folders below the package's root.
const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** How long a stopping server waits for a phone that has sent half a request. */
const GRACE_MS = 5_000;

const addressOf = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

export const createContext = (settings: Settings, database: Database, log: Logger): Context => ({
  db: database.db,
  secretKey: database.secretKey,
  settings,
  log,
  publicUrl: () => settings.PUBLIC_URL ?? addressOf(settings.HOST, settings.PORT),
  signals: new EventEmitter(),
});

export async function startServer(given: Settings) {
  const settings = { ...given };
  const log = createLog(settings);
  const database = await openDatabase(settings, log, { role: 'server' });
  const context = createContext(settings, database, log);
  try {
    const { app, api } = await createApp(context, WEB_ROOT);
    for (const subject of subjects) subject.routes?.(api, context);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    settings.PORT = (app.server.address() as AddressInfo).port;
    const workers = subjects.flatMap((subject) => subject.workers?.(context) ?? []);
    return {
      url: addressOf(settings.HOST, settings.PORT),
      context,
      routes: api.routes,
      async close() {
        const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
        await app.close();
        clearTimeout(impatience);
        await Promise.all(workers.map((worker) => worker.stop()));
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
