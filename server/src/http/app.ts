import { gzipSync } from 'node:zlib';
import { route } from '@carwash/core/api/route';
import { negotiate } from '@fastify/accept-negotiator';
import cors from '@fastify/cors';
import formBodies from '@fastify/formbody';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { createApi, type Api } from './api';
import { compiled } from './compiled';
import { answerError } from './errors';
import { serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 64 * 1024;
/** Lists are worth compressing for a weak signal. The answer to a charge is smaller than this. */
const COMPRESS_FROM_LENGTH = 4096;

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server can reach its database',
  access: 'public',
  answer: z.object({ ok: z.boolean() }),
});

const openApi = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  produces: 'application/json',
});

function readJsonBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label a DELETE as JSON and send nothing.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : void parse(request, text, done)),
  );
}

function logAnswers(app: FastifyInstance) {
  // The route's pattern, not its address: a query may hold a phone number and a path a secret.
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method, routeOptions, caller } = request;
    const ms = Math.round(elapsedTime);
    request.log.info({ method, route: routeOptions.url, status, staffId: caller?.staff?.id, ms });
    done();
  });
}

/** In one call, since for a page of a list a stream costs more than the compressing. */
function compressLongAnswers(app: FastifyInstance) {
  app.addHook('onSend', (request, reply, payload, done) => {
    const isLong = typeof payload === 'string' && payload.length >= COMPRESS_FROM_LENGTH;
    if (!isLong || !negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return done();
    reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    done(null, gzipSync(payload));
  });
}

export async function createApp(
  context: Context,
  webRoot: string,
): Promise<{ app: FastifyInstance; api: Api }> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  // `createApi` validates, in its own order of checks. Here the schemas only document.
  app.setValidatorCompiler(() => () => true);
  // Parsing drops every field that the answer's schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(compiled(schema).parse(answer)),
  );
  app.setErrorHandler(answerError);
  readJsonBodies(app);
  app.addContentTypeParser(
    ['text/xml', 'application/xml'],
    { parseAs: 'string' },
    (_request, text, done) => done(null, text),
  );
  logAnswers(app);
  compressLongAnswers(app);
  app.addHook('onRoute', ({ url, config }) => {
    if (url.startsWith('/api/') && !config?.access) throw new Error(`${url} declares no access`);
  });
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (request.routeOptions.config.access && !reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    // A kept-alive connection would hold up shutdown.
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });

  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(multipart);
  await app.register(formBodies);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Carwash', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await serveWebApp(app, webRoot);

  const api = createApi(app, context.db);
  api.on(health, async () => {
    await sql`select 1`.execute(context.db);
    return { ok: true };
  });
  api.on(openApi, async ({ reply }) => {
    await reply.send(app.swagger());
  });
  return { app, api };
}
