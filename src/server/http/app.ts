import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { SERVER_TIME_HEADER } from '../../contract/client.ts';
import { msg } from '../../contract/language/words.ts';
import { forbidden } from '../../contract/problem.ts';
import { SOCKET_PATH } from '../../contract/realtime.ts';
import { MINUTE_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { mountApi } from './api.ts';
import { serveAppLinks } from './app-links.ts';
import { authenticate } from './authenticate.ts';
import { sendProblem } from './errors.ts';
import { appOrigins, isForeignToDemo, isOwnOrigin } from './origins.ts';
import type { Route } from './route.ts';
import { securityHeaders } from './security-headers.ts';
import { sharedRateStore } from './shared-rates.ts';
import { dropSlowCallers } from './slow-callers.ts';
import { serveWebApp } from './web-app.ts';

const MAX_JSON_BYTES = 1_000_000;
const COMPRESS_FROM_BYTES = 16_000;

/** Stands in for Fastify's own schema compilers, which would take memory and never be called. */
function noJsonSchema(): never {
  throw new Error('Declare the schema in the contract');
}

export async function createHttpApp(ctx: Context, routes: Route[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // An address can hold a position or a search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 10 * MINUTE_MS,
    // Silence for longer than any client of ours waits for a reply.
    connectionTimeout: 5 * MINUTE_MS,
    trustProxy: (_address, hop) => hop < ctx.settings.TRUSTED_PROXIES,
    forceCloseConnections: true,
    frameworkErrors: sendProblem,
    schemaController: { compilersFactory: { buildValidator: () => noJsonSchema, buildSerializer: () => noJsonSchema } },
  });
  app.setErrorHandler(sendProblem);
  app.removeContentTypeParser('text/plain');
  // Many clients name JSON on every request, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  dropSlowCallers(app);
  const guards = securityHeaders(ctx);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(guards).header(SERVER_TIME_HEADER, ctx.clock.now());
    done(isForeignToDemo(ctx, request.headers) ? forbidden(msg('The demo answers only its own pages.')) : undefined);
  });

  await app.register(cors, {
    origin: appOrigins(ctx),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  // Long lists only. Tokens come in short replies, where compression could give them away by length.
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    customTypes: /json/,
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false, store: sharedRateStore(ctx.db.bus, ctx.clock) });
  await app.register(multipart);
  const { METRICS_TOKEN } = ctx.settings;
  if (METRICS_TOKEN) (await import('./metrics.ts')).mountMetrics(app, ctx, METRICS_TOKEN);
  mountApi(app, ctx, routes);
  serveAppLinks(app, ctx.settings);
  await serveWebApp(app);

  app.server.on('upgrade', (request, socket, head) => {
    const { url, headers } = request;
    const isWelcome = url === SOCKET_PATH && isOwnOrigin(ctx, headers) && !isForeignToDemo(ctx, headers);
    if (isWelcome && ctx.realtime.kind === 'built-in') {
      ctx.realtime.accept(request, socket, head, (token) => authenticate(ctx, token));
    } else {
      socket.on('error', () => socket.destroy()).end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
  return app;
}
