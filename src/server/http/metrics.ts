import { createHash, timingSafeEqual } from 'node:crypto';
import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { unauthorised } from '../../contract/problem.ts';
import { SECOND_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Measure } from '../feature.ts';
import { bearerOf } from './authenticate.ts';

const PREFIX = 'travel_assistant_';
/** Prometheus gives up after 10 seconds by default. */
const READ_WAIT_MS = 5 * SECOND_MS;
const DURATION_BUCKETS_SEC = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

const digestOf = (token: string): Buffer => createHash('sha256').update(token).digest();

/** Read only when it is scraped. One that fails is left empty, since the rest matter most during an outage. */
function toGauge(ctx: Context, { name, help, labelNames, read }: Measure): Gauge {
  return new Gauge({
    name: PREFIX + name,
    help,
    labelNames,
    registers: [],
    async collect() {
      const samples = await withTimeout(() => read(ctx), READ_WAIT_MS).catch((error: unknown) => {
        ctx.log.warn({ err: error, metric: name }, 'could not read a metric');
        return [];
      });
      this.reset();
      for (const { value, ...labels } of samples) this.set(labels, value);
    },
  });
}

export function mountMetrics(app: FastifyInstance, ctx: Context, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const measure of ctx.features.flatMap(({ measures = [] }) => measures)) {
    registry.registerMetric(toGauge(ctx, measure));
  }
  const durations = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: 'How long this server took to answer',
    labelNames: ['route', 'status'],
    buckets: DURATION_BUCKETS_SEC,
    registers: [registry],
  });
  // The route's pattern, never the address, which can hold an id or a position.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, url } = request.routeOptions;
    const route = url ? `${method} ${url}` : 'other';
    durations.observe({ route, status: reply.statusCode }, reply.elapsedTime / SECOND_MS);
    done();
  });

  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(digestOf(bearerOf(request.headers.authorization)), digestOf(token))) throw unauthorised();
    return reply
      .header('cache-control', 'no-store')
      .type(registry.contentType)
      .send(await registry.metrics());
  });
}
