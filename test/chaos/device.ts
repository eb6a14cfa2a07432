import { setTimeout as delay } from 'node:timers/promises';
import { createOutbox } from '../../src/app/features/chat/on-device/outbox.ts';
import { createTimeline } from '../../src/app/features/chat/on-device/timeline.ts';
import { createWebSocketRealtime } from '../../src/app/ports/realtime/websocket.ts';
import { conversationChanged, messageAdded } from '../../src/contract/chat.ts';
import { createClient, isTemporary, Unreachable } from '../../src/contract/client.ts';
import { Problem } from '../../src/contract/problem.ts';
import { POLL_INTERVAL_MS } from '../../src/contract/realtime.ts';
import { createMemorySaved } from '../support/memory-saved.ts';

const RETRY_MS = 300;

function outcomeOf(endpoint, error) {
  if (error instanceof Unreachable) return 'no answer';
  if (!isTemporary(error)) return 'refused';
  if (endpoint.method === 'GET') return 'failed read';
  return endpoint.upload ? 'failed upload' : 'failed write';
}

/** A phone, made of the app's own client, socket, outbox and timelines. It counts how its calls end in `tally`. */
export function openDevice(serverUrl, { id, role, getToken }, { tally, ended }) {
  const client = createClient({ serverUrl, getToken });
  const count = (outcome) => Object.assign(tally, { [outcome]: (tally[outcome] ?? 0) + 1 });
  async function api(endpoint, input) {
    try {
      const reply = await client(endpoint, input);
      count(endpoint.method === 'GET' ? 'read' : 'acknowledged');
      return reply;
    } catch (error) {
      count(outcomeOf(endpoint, error));
      throw error;
    }
  }

  const session = { api, saved: createMemorySaved(), ended };
  const timelines = new Map();
  const typed = [];
  const acknowledged = [];
  const outbox = createOutbox(session, (message) => {
    acknowledged.push(message);
    timelines.get(message.conversationId).receiveMessage(message);
  });

  function catchUp() {
    const unsettled = [...timelines.values()].filter(({ state }) => {
      const { conversation, completeTo } = state.get();
      return conversation?.status !== 'closed' || completeTo < conversation.lastSeq;
    });
    return Promise.all([outbox.flush(), ...unsettled.map((timeline) => timeline.catchUp())]);
  }
  const poll = setInterval(catchUp, POLL_INTERVAL_MS);
  ended.addEventListener('abort', () => clearInterval(poll));
  createWebSocketRealtime(serverUrl, api, { getToken }).connect(ended, {
    onConnected: catchUp,
    onLost: () => undefined,
    onEvent({ type, data }) {
      if (type === messageAdded.type) timelines.get(data.conversationId)?.receiveMessage(data);
      if (type === conversationChanged.type) timelines.get(data.id)?.receiveConversation(data);
    },
  });

  return {
    id,
    role,
    api,
    timelines,
    typed,
    acknowledged,
    outbox,
    catchUp,
    /** Repeats a call until it is answered. A refusal gives no `reply`. */
    async insist(endpoint, input) {
      for (;;) {
        try {
          return { reply: await api(endpoint, input) };
        } catch (error) {
          if (error instanceof Problem && !isTemporary(error)) return {};
          if (!isTemporary(error) || ended.aborted) throw error;
        }
        await delay(RETRY_MS);
      }
    },
    open(conversation) {
      if (!timelines.has(conversation.id)) timelines.set(conversation.id, createTimeline(session, conversation.id));
      timelines.get(conversation.id).receiveConversation(conversation);
    },
    write(conversationId, photo = undefined) {
      const body = photo ? 'photo' : `Message ${typed.length}`;
      typed.push({ conversationId, body });
      return outbox.add(conversationId, photo ? { photo } : { content: { kind: 'text', body } });
    },
  };
}
