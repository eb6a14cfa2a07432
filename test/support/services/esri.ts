import { createServer } from 'node:http';
import sharp from 'sharp';
import { listenOnLoopback, openGate } from './gate.ts';
import { isAllowedReferrer } from './restricted-key.ts';

export const ESRI_CREDIT = 'Sources: the sample basemap';
export const ESRI_COLOUR = [200, 0, 200];
const ROUTE =
  /^\/arcgis\/rest\/services\/static-basemap-tiles-service\/v1\/arcgis\/([\w-]+)\/static(?:\/tile\/(\d+\/\d+\/\d+))?$/;

/** A fake of the static basemap tiles service, whose tiles are all one colour and ask to be cached. */
export async function startEsri() {
  const [r, g, b] = ESRI_COLOUR;
  const picture = await sharp({ create: { width: 512, height: 512, channels: 3, background: { r, g, b } } })
    .png()
    .toBuffer();
  const esri = { key: 'sample-key', requests: [], referrers: undefined };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const [, style, tile] = pathname.match(ROUTE) ?? [];
    esri.requests.push({ style, tile, referrer: request.headers.referer });
    response.setHeader('access-control-allow-origin', '*');
    if (!style) response.writeHead(404).end();
    else if (searchParams.get('token') !== esri.key || !isAllowedReferrer(esri.referrers, request))
      response.writeHead(401).end(JSON.stringify({ error: { code: 498, message: 'Token invalid.' } }));
    else
      response
        .writeHead(200, { 'cache-control': 'max-age=86400' })
        .end(tile ? picture : JSON.stringify({ copyrightText: ESRI_CREDIT }));
  });
  const gate = await openGate(await listenOnLoopback(server));
  const environment = { ESRI_API_KEY: esri.key, ESRI_URL: `http://${gate.host}` };
  return Object.assign(esri, gate, { environment, close: () => gate.close().then(() => void server.close()) });
}
