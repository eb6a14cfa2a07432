import { difference } from 'es-toolkit';
import twilio from 'twilio';
import type RequestClient from 'twilio/lib/base/RequestClient.js';
import type Response from 'twilio/lib/http/response.js';
import type { ServiceContext } from 'twilio/lib/rest/conversations/v1/service.js';
import { TWILIO_AUTHOR, type TwilioAttributes } from '../../../contract/system/providers.ts';
import { SECOND_MS } from '../../clock.ts';
import { DeadlineError, withDeadline } from '../../deadline.ts';

const TIMEOUT_MS = 5 * SECOND_MS;
/** Twilio advises 20 minutes or more. No longer, since a token outlives signing out. */
const TOKEN_LIFE_S = 20 * 60;
const UNIQUE_NAME_TAKEN = 50353;
const CONVERSATION_CLOSED = 50377;
const ALREADY_A_PARTICIPANT = 50433;

export interface TwilioAccount {
  accountSid: string;
  apiKey: string;
  apiSecret: string;
  serviceSid: string;
  restUrl: string;
  socketUrl: string;
}

export interface TwilioMessage {
  body: string;
  attributes: TwilioAttributes;
}

/** Conversations go by their unique names. Repeating a call does no harm, though `post` then delivers twice. */
export interface TwilioApi {
  service: ServiceContext;
  issueToken(identity: string): string;
  /** Creates the conversation if need be, and deletes it, with its messages, when there are no members. */
  setMembers(name: string, identities: string[]): Promise<void>;
  /** False if there is no such conversation. */
  post(name: string, message: TwilioMessage): Promise<boolean>;
  removeUser(identity: string): Promise<void>;
}

type RestError = Error & { status?: number; code?: number };

function unlessMissing(error: RestError): undefined {
  if (error.status !== 404) throw error;
}

function unlessDone(error: RestError): undefined {
  if (error.code !== UNIQUE_NAME_TAKEN && error.code !== ALREADY_A_PARTICIPANT) throw error;
}

/** After a timeout it fails at once for a while, so that jobs do not pile up behind a silent Twilio. */
class WaryClient extends twilio.RequestClient {
  private restUntil = 0;

  override async request<Data>(options: RequestClient.RequestOptions<Data>): Promise<Response<Data>> {
    if (performance.now() < this.restUntil) throw new Error('it did not answer a moment ago');
    // The SDK's own timeout starts afresh with every byte of the reply.
    return withDeadline(TIMEOUT_MS, () => super.request(options)).catch((error: NodeJS.ErrnoException) => {
      if (error instanceof DeadlineError || error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT')
        this.restUntil = performance.now() + 2 * TIMEOUT_MS;
      throw error;
    });
  }
}

export function connectTwilio({ accountSid, apiKey, apiSecret, serviceSid, restUrl }: TwilioAccount): TwilioApi {
  const client = twilio(apiKey, apiSecret, { accountSid, httpClient: new WaryClient({ timeout: TIMEOUT_MS }) });
  client.conversations.baseUrl = restUrl;
  const service = client.conversations.v1.services(serviceSid);
  const { AccessToken } = twilio.jwt;

  return {
    service,

    issueToken(identity) {
      const token = new AccessToken(accountSid, apiKey, apiSecret, { identity, ttl: TOKEN_LIFE_S });
      token.addGrant(new AccessToken.ChatGrant({ serviceSid }));
      return token.toJwt();
    },

    async setMembers(name, identities) {
      const conversation = service.conversations(name);
      if (identities.length === 0) return void (await conversation.remove().catch(unlessMissing));
      const listed = await conversation.participants.list().catch(unlessMissing);
      if (!listed) await service.conversations.create({ uniqueName: name }).catch(unlessDone);
      for (const { sid, identity } of listed ?? []) {
        if (!identities.includes(identity)) await conversation.participants(sid).remove().catch(unlessMissing);
      }
      for (const identity of difference(identities, listed?.map((each) => each.identity) ?? [])) {
        await conversation.participants.create({ identity }).catch(unlessDone);
      }
    },

    async post(name, { body, attributes }) {
      const message = { author: TWILIO_AUTHOR, body, attributes: JSON.stringify(attributes) };
      const conversation = service.conversations(name);
      const posted = await conversation.messages.create(message).catch(async (error: RestError) => {
        // An account's own timers may close it, which cannot be undone. It is made again.
        if (error.code !== CONVERSATION_CLOSED) return unlessMissing(error);
        await conversation.remove();
      });
      return posted !== undefined;
    },

    removeUser: async (identity) => void (await service.users(identity).remove().catch(unlessMissing)),
  };
}
