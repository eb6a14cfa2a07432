import { useEffect, useState } from 'react';
import type * as z from 'zod';
import { useSession } from './context.ts';

export const draftKeyOf = (key: string): string => `draft ${key}`;

/** State that survives Back and a restart. It is undefined while the saved value is being read. */
export function useDraft<Value>(
  key: string,
  schema: z.ZodType<Value>,
  empty: Value,
): [Value | undefined, (value: Value) => void] {
  const { saved } = useSession();
  const [draft, setDraft] = useState<{ key: string; value: Value | undefined }>();

  useEffect(() => {
    const restore = (value?: Value): void => setDraft((typed) => (typed?.key === key ? typed : { key, value }));
    saved.get(draftKeyOf(key), schema).then(restore, () => restore());
  }, [saved, key, schema]);

  function update(value: Value): void {
    setDraft({ key, value });
    (value === empty ? saved.remove(draftKeyOf(key)) : saved.set(draftKeyOf(key), value)).catch(() => undefined);
  }

  return [draft?.key === key ? (draft.value ?? empty) : undefined, update];
}
