import type { Api } from '../../../contract/client.ts';
import type { TwilioSettings } from '../../../contract/providers.ts';
import { realtimeApi } from '../../../contract/realtime.ts';
import type { Realtime } from './port.ts';
import { stayConnected } from './reconnect.ts';
import type { TwilioLine } from './twilio-client.ts';

const REFUSALS_BEFORE_SIGN_IN = 2;

export function createTwilioRealtime(settings: TwilioSettings, api: Api, onRefused: () => void): Realtime {
  // If signing in again does not help, the fault is in the server's keys, and the app carries on by polling.
  let hasAskedToSignIn = false;

  return {
    isRelayed: true,
    connect(signal, listener) {
      const getToken = async (): Promise<string> => (await api(realtimeApi.token, { signal })).token;
      let line: TwilioLine | undefined;

      // A client whose token has expired never recovers, so each connection has a new one.
      const hurry = stayConnected(signal, listener.onLost, async (refusals) => {
        if (refusals === REFUSALS_BEFORE_SIGN_IN && !hasAskedToSignIn) {
          hasAskedToSignIn = true;
          onRefused();
        }
        // The token comes first, since a browser may never retry an import that failed while offline.
        const token = await getToken();
        const { openLine } = await import('./twilio-client.ts');
        signal.throwIfAborted();
        line = openLine(settings, { token, getToken }, signal, listener);
        const ending = await line.ended;
        if (ending.wasReady) hasAskedToSignIn = false;
        return ending;
      });

      return { hurry, signalTyping: (conversationId) => line?.signalTyping(conversationId) };
    },
  };
}
