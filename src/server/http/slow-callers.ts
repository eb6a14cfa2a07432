import type { Socket } from 'node:net';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_HELD_BYTES = 64_000_000;
/** Less than this costs no more than the connection itself. */
const SHORT_BYTES = 16_000;
/** Browsers and proxies send one request at a time on a connection. */
const MAX_PIPELINED = 16;

/** One packet can ask for a thousand replies, which would all be made before the first is sent. */
function limitPipelining(app: FastifyInstance): void {
  const unanswered = new WeakMap<Socket, number>();
  app.addHook('onRequest', ({ raw: { socket } }, reply, done) => {
    const count = (change: number): void => void unanswered.set(socket, (unanswered.get(socket) ?? 0) + change);
    if (unanswered.get(socket) === MAX_PIPELINED) {
      socket.destroy();
      reply.hijack();
    } else {
      count(1);
      reply.raw.once('close', () => count(-1));
    }
    done();
  });
}

/**
 * A JSON body is in memory while it arrives, and a reply until it is read. When they add up to too much,
 * the callers who have been quiet longest are cut off, so stalling keeps nobody else out.
 */
export function dropSlowCallers(app: FastifyInstance): void {
  limitPipelining(app);
  const held = new LRUCache<FastifyReply, { socket: Socket; bytes: number }>({
    maxSize: MAX_HELD_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
    dispose: ({ socket }, _reply, reason) => reason === 'evict' && socket.destroy(),
  });

  function hold(reply: FastifyReply, bytes: number): void {
    const { socket } = reply.request.raw;
    if (socket.destroyed) return;
    if (!held.has(reply)) reply.raw.once('close', () => held.delete(reply));
    held.set(reply, { socket, bytes });
  }

  app.addHook('preParsing', (request, reply, body, done) => {
    if (request.method !== 'GET' && /^\s*application\/json/i.test(request.headers['content-type'] ?? '')) {
      let bytes = 0;
      body.on('data', (piece: string) => {
        bytes += piece.length;
        if (bytes > SHORT_BYTES && !reply.sent) hold(reply, bytes);
      });
      body.once('end', () => held.delete(reply));
    }
    done();
  });

  app.addHook('onSend', (_request, reply, content, done) => {
    const bytes = typeof content === 'string' || Buffer.isBuffer(content) ? content.length : 0;
    if (bytes > SHORT_BYTES) hold(reply, bytes);
    done();
  });
}
