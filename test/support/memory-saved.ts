/** The device's storage, for engines that run outside a browser. It outlives a restart of the engine. */
export function createMemorySaved() {
  const values = new Map();
  const under = (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort();
  return {
    get: async (key, schema) => schema.safeParse(values.get(key)).data,
    list: async (prefix, schema) => under(prefix).flatMap((key) => schema.safeParse(values.get(key)).data ?? []),
    set: async (key, value) => void values.set(key, structuredClone(value)),
    remove: async (key) => void values.delete(key),
    async removeAll(prefix = '') {
      for (const key of under(prefix)) values.delete(key);
    },
  };
}
