import { Refusal } from '@carwash/core/refusals';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the app's web build, and its one page for the address of any screen. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(async (web) => {
    // The shop's own network is plain HTTP, and the sign-in screen may name another server.
    const directives = {
      upgradeInsecureRequests: null,
      connectSrc: ['*', 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
    };
    await web.register(helmet, { contentSecurityPolicy: { directives }, hsts: false });
    await web.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const lasting = NAMED_BY_CONTENT.test(file);
        response.setHeader('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-store');
        response.setHeader('vary', 'accept-encoding');
      },
    });
    web.setNotFoundHandler((request, reply) => {
      const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
      const isOwnFallback = request.url === '/' || reply.getHeader('vary') === 'accept';
      if (!isScreen || isOwnFallback) throw new Refusal('not_found');
      return reply.header('vary', 'accept').sendFile('index.html');
    });
  });
}
