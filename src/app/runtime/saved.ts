import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type * as z from 'zod';

/** How the keys begin of what the server has too, and can be fetched again. */
export const COPIES = { chat: 'chat ', chatPhoto: 'photo of chat ', reply: 'reply ' } as const;

/** Data on the device. An older build may have written it, so it is read through a schema. */
export interface Saved {
  get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  /** The readable values whose keys start with `prefix`, in the order of their keys. */
  list<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]>;
  set(key: string, value: unknown): Promise<void>;
  /** Replaces each readable value under `prefix` in one step, or removes it if `change` returns nothing. */
  revise<Value>(prefix: string, schema: z.ZodType<Value>, change: (value: Value) => Value | undefined): Promise<void>;
  remove(key: string): Promise<void>;
  removeAll(prefix?: string): Promise<void>;
}

/** Once `until` is aborted nothing more is written, so a late reply cannot outlive a sign-out. */
export function openSaved(scope: string, until?: AbortSignal): Saved {
  const store = createStore('travel-assistant', 'saved');
  const full = (key: string): string => `${scope}/${key}`;
  const range = (prefix: string): IDBKeyRange => IDBKeyRange.bound(full(prefix), `${full(prefix)}\uffff`);
  return {
    get: async (key, schema) => schema.safeParse(await get(full(key), store)).data,
    async list(prefix, schema) {
      const values = await store('readonly', (objects) => promisifyRequest(objects.getAll(range(prefix))));
      return values.flatMap((value) => schema.safeParse(value).data ?? []);
    },
    set: async (key, value) => (until?.aborted ? undefined : set(full(key), value, store)),
    revise: (prefix, schema, change) =>
      store('readwrite', (objects) => {
        const walk = objects.openCursor(range(prefix));
        walk.onsuccess = (): void => {
          const { result: cursor } = walk;
          if (!cursor) return;
          const { data } = schema.safeParse(cursor.value);
          const changed = data && change(data);
          if (changed !== data) changed === undefined ? cursor.delete() : cursor.update(changed);
          cursor.continue();
        };
        return promisifyRequest(objects.transaction);
      }),
    remove: (key) => del(full(key), store),
    removeAll: (prefix = '') => del(range(prefix) as unknown as IDBValidKey, store),
  };
}
