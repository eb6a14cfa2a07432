import { createServer, request as forward } from 'node:http';
import { listenOnLoopback } from './gate.ts';

/** A key with a list of referrers refuses a request that has none. */
export const isAllowedReferrer = (referrers, { headers }) =>
  referrers?.some((allowed) => headers.referer?.startsWith(allowed)) ?? true;

/** The emulator takes any key. This stands before it as Google's gateway does, with a key's restrictions. */
export async function restrictFirebaseKey(emulatorHost) {
  const key = { referrers: undefined, barredService: undefined };
  function refusalOf(request) {
    if (!request.url.includes('key=')) return undefined;
    if (!isAllowedReferrer(key.referrers, request))
      return `Requests from referer ${request.headers.referer ?? '<empty>'} are blocked.`;
    return request.url.startsWith(`/${key.barredService}`) && `Requests to this API ${key.barredService} are blocked.`;
  }
  const server = createServer((request, response) => {
    const message = refusalOf(request);
    if (message) {
      const error = { code: 403, message, status: 'PERMISSION_DENIED' };
      return response.writeHead(403, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));
    }
    const { method, headers, url } = request;
    const pass = (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    request.pipe(forward(`http://${emulatorHost}${url}`, { method, headers }, pass));
  });
  const host = `127.0.0.1:${await listenOnLoopback(server)}`;
  return Object.assign(key, { host, close: () => void server.close().closeAllConnections() });
}
