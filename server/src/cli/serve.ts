import { startServer } from '../server';
import { readSettings } from '../settings';

type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Later signals are ignored: one Ctrl-C arrives twice, from the terminal and from npm. */
const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });

/**
 * Serves until SIGINT or SIGTERM, then finishes the requests in flight. `prepare` runs before the
 * address is printed.
 */
export async function serve(
  environment: Record<string, string | undefined>,
  prepare?: (server: RunningServer) => Promise<void>,
): Promise<void> {
  const server = await startServer(readSettings(environment));
  const stopped = stopSignal();
  try {
    await prepare?.(server);
    console.log(`Carwash is serving at ${server.url}`);
    await stopped;
  } finally {
    await server.close();
  }
}
