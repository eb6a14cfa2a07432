import type { Api } from '../../../contract/client.ts';
import { realtimeApi } from '../../../contract/realtime.ts';
import type { TwilioSettings } from '../../../contract/system/providers.ts';
import type { Realtime } from './port.ts';
import { stayConnected } from './reconnect.ts';
import type { TwilioLine } from './twilio-client.ts';

/**
 * Twilio says "denied" of a mistyped API key as it does of an old token, so its refusal only brings another try.
 * A session ends when our own server refuses to give a token.
 */
export function createTwilioRealtime(settings: TwilioSettings, api: Api): Realtime {
  return {
    isRelayed: true,
    connect(signal, listener) {
      const getToken = async (): Promise<string> => (await api(realtimeApi.token, { signal })).token;
      let line: TwilioLine | undefined;

      // A client whose token has expired never recovers, so each connection has a new one.
      const hurry = stayConnected(signal, listener.onLost, async () => {
        // The token comes first, since a browser may never retry an import that failed while offline.
        const token = await getToken();
        const { openLine } = await import('./twilio-client.ts');
        signal.throwIfAborted();
        line = openLine(settings, { token, getToken }, signal, listener);
        return line.ended;
      });

      return { hurry, signalTyping: (conversationId) => line?.signalTyping(conversationId) };
    },
  };
}
