import { once } from 'es-toolkit';
import type { FastifyInstance, RouteOptions } from 'fastify';
import * as z from 'zod';
import { FileReply, NoReply } from '../../contract/endpoint.ts';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/account.ts';
import { languageOfRequest } from '../language.ts';
import { admit } from './authenticate.ts';
import { readInput } from './input.ts';
import { callerOf, networkOf } from './network.ts';
import type { FileAnswer, Route } from './route.ts';
import { createUploads } from './uploads.ts';

declare module 'fastify' {
  interface FastifyRequest {
    user: UserRow | undefined;
  }
}

/** Callers with no account are counted by address, which a whole hotel may share. */
const GUESTS_PER_ADDRESS = 10;

export function mountApi(app: FastifyInstance, ctx: Context, routes: Route[]): void {
  const { RATE_LIMIT_PER_MINUTE } = ctx.settings;
  const limitRate = app.rateLimit({
    timeWindow: '1 minute',
    keyGenerator: callerOf,
    max: (request) => RATE_LIMIT_PER_MINUTE * (request.user ? 1 : GUESTS_PER_ADDRESS),
  });
  app.decorateRequest('user', undefined);

  for (const { endpoint, handle } of routes) {
    const takeUpload = endpoint.upload && createUploads(ctx.settings.DATA_DIR, endpoint.upload.maxBytes);
    const replySchema = once(() => z.compile(endpoint.reply));
    const options: RouteOptions = {
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      bodyLimit: endpoint.maxBodyBytes,
      onRequest: [
        async (request) => {
          request.user = await admit(ctx, endpoint.access, request.headers.authorization);
        },
        limitRate,
      ],
      async handler(request, reply) {
        const call = {
          user: request.user,
          params: readInput(endpoint.params, request.params),
          query: readInput(endpoint.query, request.query),
          body: readInput(endpoint.body, request.body),
          file: undefined,
          ip: networkOf(request),
          language: languageOfRequest(request),
          headers: request.headers,
        };
        const answer = await (takeUpload?.(request, (file) => handle(ctx, { ...call, file })) ?? handle(ctx, call));
        reply.header('cache-control', 'no-store');
        if (endpoint.reply === NoReply) return reply.code(204).send();
        // Parsing drops every field that the contract does not name.
        if (endpoint.reply !== FileReply) return replySchema().parse(answer);
        const { status = 200, headers, content } = answer as FileAnswer;
        return reply.code(status).headers(headers).send(content);
      },
    };
    app.route(options);
    if (endpoint.alsoAt) app.route({ ...options, url: endpoint.alsoAt });
  }
}
