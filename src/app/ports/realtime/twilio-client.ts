import { Client, type ClientOptions, type Conversation, type Message } from '@twilio/conversations';
import { throttle } from 'es-toolkit';
import { TYPING_INTERVAL_MS, typingStarted } from '../../../contract/chat.ts';
import {
  TWILIO_AUTHOR,
  TWILIO_SESSION_EVENT,
  TwilioAttributes,
  type TwilioSettings,
} from '../../../contract/system/providers.ts';
import type { RealtimeListener } from './port.ts';
import type { Ending } from './reconnect.ts';

const START_WAIT_MS = 30_000;
const FETCH_GAP_MS = 300;

export interface TwilioLine {
  ended: Promise<Ending>;
  signalTyping(conversationId: string): void;
}

function passOn(
  { author, body, attributes }: Message,
  listener: Pick<RealtimeListener, 'onEvent' | 'onMissed'> & { end(): void },
): void {
  const parsed = TwilioAttributes.safeParse(attributes);
  if (author !== TWILIO_AUTHOR || !parsed.success) return;
  const { event, fetch, ...fields } = parsed.data;
  if (event === TWILIO_SESSION_EVENT) listener.end();
  else if (fetch) listener.onMissed();
  else listener.onEvent({ type: event, data: Object.keys(fields).length > 0 ? { body, ...fields } : null });
}

/** One Twilio client, from its start until it first loses its connection. */
export function openLine(
  { socketUrl }: TwilioSettings,
  { token, getToken }: { token: string; getToken(): Promise<string> },
  signal: AbortSignal,
  listener: RealtimeListener,
): TwilioLine {
  const options: ClientOptions = {
    Twilsock: { uri: socketUrl },
    // Nothing of a user's may outlast their session.
    Sync: { enableSessionStorage: false },
    typingIndicatorTimeoutOverride: TYPING_INTERVAL_MS / 2,
    // Has the client put its socket here. Its own `shutdown` waits for a start that may never come.
    disableDeepClone: true,
  };
  const client = new Client(token, options);
  const joined = new Map<string | null, Conversation>();
  const onMissed = throttle(listener.onMissed, FETCH_GAP_MS);
  let wasConnected = false;
  let wasReady = false;
  let hasEnded = false;

  const hangUp = (): void => void options.twilsockClient?.disconnect().catch(() => undefined);

  const ended = new Promise<Ending>((resolve) => {
    const slowStart = setTimeout(end, START_WAIT_MS);

    function end(): void {
      hasEnded = true;
      clearTimeout(slowStart);
      signal.removeEventListener('abort', end);
      client.removeAllListeners();
      joined.clear();
      resolve({ wasReady, wasRefused: !wasReady && options.twilsockClient?.state === 'denied' });
      hangUp();
      // It ignores that just after a failed renewal, and connects again by itself.
      options.twilsockClient?.on('connected', hangUp);
    }

    signal.addEventListener('abort', end);
    client.on('initFailed', end);
    client.on('tokenExpired', end);
    client.on('messageAdded', (message) => passOn(message, { onEvent: listener.onEvent, onMissed, end }));
    client.on('connectionStateChanged', (state) => {
      if (state === 'connected') wasConnected = true;
      else if (wasConnected) end();
    });
    client.on('initialized', () => {
      client.getSubscribedConversations().then(() => {
        if (hasEnded) return;
        clearTimeout(slowStart);
        wasReady = true;
        listener.onConnected();
      }, end);
    });
  });

  // If this fails the token expires, and the next client fetches its own.
  client.on('tokenAboutToExpire', () => {
    getToken()
      // A new token would revive a client that has ended.
      .then((fresh) => (hasEnded ? undefined : client.updateToken(fresh)))
      .catch(() => undefined);
  });
  client.on('typingStarted', ({ conversation, identity }) => {
    if (identity === client.user.identity) return;
    listener.onEvent({ type: typingStarted.type, data: { conversationId: conversation.uniqueName } });
  });
  // Twilio does not push what was sent before a conversation was opened here.
  client.on('conversationJoined', (conversation) => {
    joined.set(conversation.uniqueName, conversation);
    onMissed();
  });
  client.on('conversationRemoved', (conversation) => {
    joined.delete(conversation.uniqueName);
    onMissed();
  });

  return {
    ended,
    signalTyping(conversationId) {
      joined
        .get(conversationId)
        ?.typing()
        .catch(() => undefined);
    },
  };
}
