import { isTemporary } from '../../../contract/client.ts';
import { currentVoice } from '../../../contract/language/words.ts';
import {
  mayTranslate,
  readsTheSame,
  TRANSLATION_DEADLINE_MS,
  type Translation,
  translationApi,
} from '../../../contract/translation.ts';
import { createDeviceTranslator, type DeviceResult } from '../../ports/translator/on-device.ts';
import type { Session } from '../../runtime/session.ts';
import { createTurns } from './turns.ts';

/** A browser opens six connections to a server, and a slow translator must leave some for messages. */
const AT_ONCE = 2;
const TIMEOUT_MS = TRANSLATION_DEADLINE_MS + 5000;

export interface Original {
  text: string;
  /** A message has both ids, and a post only its own. */
  id: string;
  conversationId?: string;
  isSensitive: boolean;
}

export type Reading = DeviceResult | Translation;

export interface Translations {
  isOffered(original: Original): boolean;
  read(original: Original, signal: AbortSignal): Promise<Reading>;
}

export function createTranslations({ api, settings }: Session): Translations {
  const { language } = currentVoice();
  const onDevice = createDeviceTranslator(language);
  const inTurn = createTurns(AT_ONCE);

  function askServer({ id, conversationId }: Original): Promise<Translation> {
    const call = { body: { language }, timeoutMs: TIMEOUT_MS };
    return conversationId
      ? api(translationApi.ofMessage, { ...call, params: { id: conversationId, messageId: id } })
      : api(translationApi.ofPost, { ...call, params: { id } });
  }

  async function find(original: Original, signal: AbortSignal): Promise<Reading> {
    const local = await onDevice?.(original.text);
    if (local && local.outcome !== 'downloadable') return local;
    if (!mayTranslate(settings.translator, original.isSensitive)) return local ?? { outcome: 'unavailable' };
    try {
      const reply = await inTurn(() => askServer(original), signal);
      // The post has been edited since this device read it.
      return reply.outcome === 'translated' && reply.original !== original.text ? { outcome: 'unavailable' } : reply;
    } catch (error) {
      if (isTemporary(error)) throw error;
      return { outcome: 'unavailable' };
    }
  }

  return {
    isOffered: ({ isSensitive }) => onDevice !== undefined || mayTranslate(settings.translator, isSensitive),
    async read(original, signal) {
      const reading = await find(original, signal);
      const isSame = reading.outcome === 'translated' && readsTheSame(original.text, reading.text);
      return isSame ? { outcome: 'unneeded' } : reading;
    },
  };
}
