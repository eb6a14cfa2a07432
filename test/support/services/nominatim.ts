import { createServer } from 'node:http';
import { distanceM } from '../../../src/contract/geo.ts';
import { listenOnLoopback, openGate } from './gate.ts';

const town = (name, otherName, lat, lon, country_code, suburb) => ({ name, otherName, lat, lon, country_code, suburb });
const TOWNS = [
  town('Porto', 'Oporto', 41.15022, -8.61035, 'pt', 'Baixa'),
  town('Munich', 'München', 48.13711, 11.57538, 'de', 'Altstadt'),
];

function toRecord({ name, lat, lon, country_code }, address) {
  const record = { name, display_name: name, lat: String(lat), lon: String(lon), addresstype: 'city' };
  return address ? { ...record, address: { ...address, city: name, country_code } } : record;
}

/** As the real one does, a search gives addresses only when asked, and a miss of `/reverse` is a success. */
function answer({ pathname, searchParams }) {
  const { q, lat, lon, zoom = 18, addressdetails } = Object.fromEntries(searchParams);
  if (pathname === '/search') {
    const found = TOWNS.filter(({ name, otherName }) =>
      [name, otherName].some((each) => each.toLowerCase() === q.toLowerCase()),
    );
    return found.map((each) => toRecord(each, addressdetails === '1' && {}));
  }
  const near = TOWNS.find((each) => distanceM(each, { lat: Number(lat), lon: Number(lon) }) < 20_000);
  if (!near) return { error: 'Unable to geocode' };
  return toRecord(near, zoom > 10 ? { house_number: '12', road: 'Sample Street', suburb: near.suburb } : {});
}

/** A small fake that knows two cities. Put a body, or a status to refuse with, in `replies` to have it sent next. */
export async function startNominatim() {
  const requests = [];
  const replies = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requests.push({ at: Date.now(), url, userAgent: request.headers['user-agent'] });
    const reply = replies.shift() ?? answer(url);
    if (typeof reply === 'number') response.writeHead(reply).end('<html>Bandwidth limit exceeded</html>');
    else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  const gate = await openGate(await listenOnLoopback(server));
  return {
    ...gate,
    requests,
    replies,
    environment: { NOMINATIM_URL: `http://${gate.host}/`, NOMINATIM_CONTACT: 'operator@example.org' },
    close: () => gate.close().then(() => void server.close()),
  };
}
