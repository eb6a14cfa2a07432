import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../not-found.ts';
import { packagePath } from '../paths.ts';

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = packagePath('dist/app');
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isNamedByContent = ['assets', 'languages'].some((folder) => path.startsWith(root + sep + folder + sep));
      reply.header('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|assets)\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isScreen) throw notFound('address');
    void reply.sendFile('index.html');
  });
}
