import { createStore, del, get, getMany, keys, set } from 'idb-keyval';
import type { Files } from '../audio.ts';

const store = createStore('travel-assistant-files', 'files');

export const webFiles: Files = {
  names: () => keys<string>(store),
  async write(name, content) {
    // Otherwise the browser may clear them when space runs short.
    void navigator.storage?.persist();
    await set(name, content, store);
  },
  read: (name) => get<Blob>(name, store),
  remove: (name) => del(name, store),
  async join(names, type) {
    const parts = await getMany<Blob | undefined>(names, store);
    if (!parts.every((part) => part !== undefined)) return undefined;
    const url = URL.createObjectURL(new Blob(parts, { type }));
    return { url, release: () => URL.revokeObjectURL(url) };
  },
};
