import { request } from 'undici';
import { RawJson } from './inputs.ts';

function toJson(value) {
  if (value instanceof RawJson) return value.text;
  if (Array.isArray(value)) return `[${value.map((item) => toJson(item) ?? 'null')}]`;
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  const fields = Object.entries(value).filter(([, field]) => field !== undefined);
  return `{${fields.map(([name, field]) => `${JSON.stringify(name)}:${toJson(field)}`)}}`;
}

function toUrlPart(value) {
  // Short of Node's limit on a request's head, so that it reaches our code.
  const text = (typeof value === 'string' ? value : String(toJson(value))).slice(0, 1200);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

/** `fetch` costs more than the server's answer does, so it is used only to encode a form. */
async function statusOf(url, init) {
  if (init.body instanceof FormData) {
    const response = await fetch(url, init);
    await response.arrayBuffer();
    return response.status;
  }
  const { statusCode, body } = await request(url, { ...init, headers: { ...init.headers, 'accept-encoding': 'gzip' } });
  await body.arrayBuffer();
  return statusCode;
}

/** Sends what the typed client would refuse to. A list in the query repeats its name. */
export async function sendRaw(serverUrl, token, endpoint, { params = {}, query = {}, body, file }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => toUrlPart(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((each) => `${name}=${toUrlPart(each)}`),
  );
  const init = { method: endpoint.method, headers: token ? { authorization: `Bearer ${token}` } : {} };
  if (file) {
    init.body = new FormData();
    init.body.set('file', file);
  } else if (endpoint.body) {
    init.headers['content-type'] = 'application/json';
    init.body = toJson(body);
  }
  const address = `/api${path}?${pairs.join('&')}`;
  const status = await statusOf(serverUrl + address, init);
  return { status, request: `${init.method} ${address} ${init.body ?? ''}`.slice(0, 1500) };
}
