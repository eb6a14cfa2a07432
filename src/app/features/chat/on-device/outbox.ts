import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { chatApi, type Message, MessageContent } from '../../../../contract/chat.ts';
import { isTemporary } from '../../../../contract/client.ts';
import { mediaApi } from '../../../../contract/media.ts';
import { Problem } from '../../../../contract/problem.ts';
import { messageOf } from '../../../runtime/errors.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';

const RETRY_MS = 5000;
/** These last for hours. A message that waited for them would hold up all those after it. */
const LASTING_REFUSALS = ['daily_limit', 'storage_full'];

const Unsent = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Its place in the queue. A clock would not do, since it can be set back. */
  order: z.number(),
  /** Missing while a photo is not uploaded yet. */
  content: MessageContent.optional(),
  photo: z.instanceof(Blob).optional(),
  /** Set once the server has refused it, for good or for hours. Until then it is pending. */
  failure: z.object({ code: z.string(), message: z.string(), at: z.number().optional() }).optional(),
});
export type Unsent = z.infer<typeof Unsent>;

export interface Outbox {
  unsent: Store<Unsent[]>;
  /** Resolves once it is saved on the device. */
  add(conversationId: string, what: Pick<Unsent, 'content' | 'photo'>): Promise<void>;
  /** Queues a failed message again, in the same conversation or a new one. */
  resend(failed: Unsent, conversationId: string): Promise<void>;
  /** For a failed message, or a photo that is not uploaded yet. Any other may already be stored. */
  discard(id: string): Promise<void>;
  /** Removes the messages that failed at that time or earlier. A pending one stays, however old. */
  discardRefused(by: number): Promise<void>;
  /** Tries all that is pending, and resolves when it has. */
  flush(): Promise<void>;
}

export function createOutbox(
  { api, saved, ended }: Pick<Session, 'api' | 'saved' | 'ended'>,
  onSent: (message: Message) => void,
): Outbox {
  const unsent = createStore<Unsent[]>([]);
  const draining = new Map<string, Promise<void>>();
  const uploading = new Map<string, AbortController>();
  let lastOrder = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const inOrder = (all: Unsent[]): Unsent[] => all.sort((a, b) => a.order - b.order);
  const others = (id: string): Unsent[] => unsent.get().filter((each) => each.id !== id);
  const loading = saved.list('outbox ', Unsent).then((all) => {
    unsent.set(inOrder(all));
    lastOrder = all.at(-1)?.order ?? 0;
  });

  async function keep(message: Unsent): Promise<void> {
    await saved.set(`outbox ${message.id}`, message);
    unsent.set(inOrder([...others(message.id), message]));
  }

  async function discard(id: string): Promise<void> {
    await saved.remove(`outbox ${id}`);
    unsent.set(others(id));
    uploading.get(id)?.abort();
  }

  /** The address is saved before the message is sent, so that a retry repeats the very same message. */
  async function upload(message: Unsent): Promise<void> {
    const removed = new AbortController();
    uploading.set(message.id, removed);
    try {
      const { url } = await api(mediaApi.upload, { file: message.photo ?? new Blob(), signal: removed.signal });
      await keep({ ...message, content: { kind: 'image', body: url } });
    } catch (error) {
      if (!removed.signal.aborted) throw error;
    } finally {
      uploading.delete(message.id);
    }
  }

  async function send(message: Unsent): Promise<void> {
    const { id, conversationId, content } = message;
    try {
      if (!content) return await upload(message);
      onSent(await api(chatApi.send, { params: { id: conversationId, messageId: id }, body: content }));
    } catch (error) {
      if (!(error instanceof Problem) || (isTemporary(error) && !LASTING_REFUSALS.includes(error.code))) throw error;
      // Otherwise another window has sent this photo, from an upload of its own.
      if (error.code !== 'id_reused')
        return keep({ ...message, failure: { code: error.code, message: messageOf(error), at: Date.now() } });
    }
    await discard(id);
  }

  /** One at a time, so that they arrive in order. A slow photo holds up no other conversation. */
  async function drain(conversationId: string): Promise<void> {
    const next = (): Unsent | undefined =>
      unsent.get().find((each) => each.conversationId === conversationId && !each.failure);
    try {
      for (let message = next(); message; message = next()) await send(message);
    } catch {
      clearTimeout(retry);
      if (!ended.aborted) retry = setTimeout(() => void flush(), RETRY_MS);
    } finally {
      draining.delete(conversationId);
    }
  }

  async function flush(): Promise<void> {
    await loading;
    for (const { conversationId, failure } of unsent.get()) {
      if (!failure && !draining.has(conversationId)) draining.set(conversationId, drain(conversationId));
    }
    await Promise.all(draining.values());
  }

  async function enqueue(message: Omit<Unsent, 'order'>): Promise<void> {
    await loading;
    await keep({ ...message, order: ++lastOrder });
    void flush();
  }

  return {
    unsent,
    flush,
    discard,
    async discardRefused(by) {
      await loading;
      for (const { id, failure } of unsent.get()) if (failure?.at && failure.at <= by) await discard(id);
    },
    add: (conversationId, what) => enqueue({ id: newId(), conversationId, ...what }),
    resend: ({ id, content, photo }, conversationId) =>
      enqueue({ id, conversationId, photo, content: photo ? undefined : content }),
  };
}
