import { randomUUID } from 'node:crypto';

// Twilio's socket protocol is private. This follows what version 3.0.1 of its client sends and reads.

const API = 'https://aim.us1.twilio.com';
const SYNC = 'https://cds.us1.twilio.com/v3/Maps';

function toFrame(header, body) {
  const payload = body === undefined ? '' : JSON.stringify(body);
  const sized = {
    id: randomUUID(),
    ...header,
    payload_size: Buffer.byteLength(payload),
    payload_type: 'application/json',
  };
  const text = JSON.stringify(sized);
  return Buffer.from(`TWILSOCK V3.0 ${Buffer.byteLength(text)}\r\n${text}\r\n${payload}`);
}

function fromFrame(frame) {
  const [, header, ...payload] = String(frame).split('\r\n');
  return { header: JSON.parse(header), payload: payload.join('\r\n') };
}

function configurationFor(identity, { info, channels }) {
  const links = {
    my_conversations: `${API}/MyConversations`,
    conversations: `${API}/Conversations`,
    typing: `${API}/Typing`,
    media_service: `${API}/Media`,
    media_set_service: `${API}/MediaSet`,
  };
  return { identity, links, options: {}, sync_objects: { my_user_info: info.sid, my_conversations: channels.sid } };
}

function describeConversation({ sid, names }) {
  const sync_objects = { conversation: names.channel, messages: names.messages, participants: names.roster };
  return { conversation_sid: sid, status: 'joined', sync_objects };
}

/** One device's socket. HTTP calls travel inside it. `identify` gives a token's identity, or nothing to refuse it. */
export function serveClient(socket, { store, clients, identify }) {
  const client = {
    identity: undefined,
    tokens: [],
    subscriptions: new Set(),
    send: (header, body) => socket.send(toFrame(header, body)),
    notify: (message_type, body) => client.send({ method: 'notification', message_type }, body),
    expire() {
      client.send({ method: 'close', status: { code: 410, status: 'TOKEN_EXPIRED' } });
      socket.close();
    },
  };

  function readable(sid) {
    const object = store.objects.get(sid);
    return object?.mayRead(client.identity) ? object : undefined;
  }

  function subscribe({ action, correlation_id, requests }) {
    for (const { object_sid, last_event_id } of requests) {
      client.subscriptions[action === 'establish' ? 'add' : 'delete'](object_sid);
      const missed =
        action === 'establish' ? readable(object_sid)?.log.filter(({ event }) => event.id > last_event_id) : [];
      for (const change of missed ?? []) client.notify('twilio.sync.event', change);
      client.notify('twilio.sync.event', {
        event_type: action === 'establish' ? 'subscription_established' : 'subscription_canceled',
        correlation_id,
        event: { object_sid, replay_status: 'completed', last_event_id: store.lastEventId() },
      });
    }
    return { estimated_delivery_in_ms: 5000, max_batch_size: 100 };
  }

  function relayTyping(channel_sid) {
    const members = store.find(channel_sid)?.members() ?? [];
    if (!members.includes(client.identity)) return undefined;
    const typing = { channel_sid, identity: client.identity, typing_timeout: 5 };
    for (const other of clients)
      if (members.includes(other.identity)) other.notify('twilio.ipmsg.typing_indicator', typing);
    return { typing_timeout: 5 };
  }

  function readObject(sid, wantsItems, { Key }) {
    const object = readable(sid);
    if (!object) return undefined;
    const items = [...object.items.values()].filter(({ key }) => !Key || key === Key);
    if (wantsItems) return { items, meta: {} };
    return { sid, data: object.data, last_event_id: store.lastEventId(), links: { items: `${SYNC}/${sid}/Items` } };
  }

  /** Nothing, for what is missing or forbidden. */
  function answer({ path, params = {} }, payload) {
    if (path === '/Client/v2/Configuration') return configurationFor(client.identity, store.userOf(client.identity));
    if (path === '/v4/Subscriptions') return subscribe(JSON.parse(payload));
    if (path === '/Typing') return relayTyping(new URLSearchParams(payload).get('ChannelSid'));
    if (path === '/MyConversations') {
      const own = store.all().filter((conversation) => conversation.members().includes(client.identity));
      return { conversations: own.map(describeConversation), meta: {} };
    }
    const [, , , sid, items] = path.split('/');
    return readObject(sid, items === 'Items', params);
  }

  socket.on('close', () => clients.delete(client));
  socket.on('error', () => socket.terminate());
  socket.on('message', async (frame) => {
    const { header, payload } = fromFrame(frame);
    const reply = (fields, body) =>
      client.send({ method: 'reply', id: header.id, status: { code: 200 }, ...fields }, body);
    if (header.method === 'init' || header.method === 'update') {
      client.identity = await identify(header.token);
      if (!client.identity) return reply({ status: { code: 401, status: 'UNAUTHORIZED', errorCode: 20101 } });
      client.tokens.push(header.token);
      if (socket.readyState === socket.OPEN) clients.add(client);
      reply({});
    } else if (header.method === 'message') {
      const body = answer(header.http_request, payload);
      reply({ http_status: { code: body ? 200 : 404 } }, body ?? { status: 404, code: 54100, message: 'Not found' });
    } else if (header.method !== 'reply') {
      reply({});
    }
  });
}
