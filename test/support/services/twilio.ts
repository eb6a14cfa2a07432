import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { WebSocketServer } from 'ws';
import { setUpTwilio } from '../../../src/server/ports/realtime/twilio.ts';
import { twilioAccountOf } from '../../../src/server/providers.ts';
import { listenOnLoopback, openGate } from './gate.ts';
import { answerRest, defaultRoles, failure } from './twilio-rest.ts';
import { serveClient } from './twilio-socket.ts';
import { createStore, newSid } from './twilio-store.ts';

/**
 * A fake of the REST API and the socket, for Twilio's real SDKs. It agrees with our reading of them, so it shows
 * how the adapters handle success, refusal and failure, and not that the live service behaves this way.
 */
export async function startTwilio({ isSetUp = true } = {}) {
  const [accountSid, apiKey, serviceSid, apiSecret] = ['AC', 'SK', 'IS', ''].map(newSid);
  const clients = new Set();
  const store = createStore((object, change) => {
    for (const { identity, subscriptions, notify } of clients) {
      if (subscriptions.has(object.sid) && object.mayRead(identity)) notify('twilio.sync.event', change);
    }
  });
  const twilio = {
    store,
    clients,
    roles: defaultRoles(),
    /** All that the REST API was sent. */
    received: [],
    /** May answer a REST call in its own way. It is given the call and a function that carries it out. */
    intercept: (_call, carryOut) => carryOut(),
    refusesTokens: false,
    membersOf: (name) => store.find(name)?.members().sort(),
  };

  async function identify(token) {
    const verified = await jwtVerify(token, Buffer.from(apiSecret), { issuer: apiKey, subject: accountSid }).catch(
      () => undefined,
    );
    const grants = verified?.payload.grants;
    return !twilio.refusesTokens && grants?.chat.service_sid === serviceSid ? grants.identity : undefined;
  }

  function answer({ method, url, headers }, form) {
    const [, , , service, ...path] = new URL(url, 'http://127.0.0.1').pathname.split('/');
    const call = `${method} ${path.join('/')}`;
    twilio.received.push(`${call} ${[...form.values()].join(' ')}`);
    if (headers.authorization !== `Basic ${btoa(`${apiKey}:${apiSecret}`)}`) return failure(401, 20003, 'Authenticate');
    if (service !== serviceSid) return failure(404, 20404, 'The requested resource was not found');
    return twilio.intercept(call, () => answerRest(twilio, method, path, form));
  }

  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request).catch(() => ''));
    const [status, body] = await answer(request, form);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  new WebSocketServer({ server }).on('connection', (socket) => serveClient(socket, { store, clients, identify }));
  const gate = await openGate(await listenOnLoopback(server));
  const environment = {
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_API_KEY: apiKey,
    TWILIO_API_SECRET: apiSecret,
    TWILIO_SERVICE_SID: serviceSid,
    TWILIO_REST_URL: `http://${gate.host}`,
    TWILIO_SOCKET_URL: `ws://${gate.host}/v3/wsconnect`,
  };
  if (isSetUp) await setUpTwilio(twilioAccountOf(environment));
  return Object.assign(twilio, gate, { environment, close: () => gate.close().then(() => void server.close()) });
}
