import { useEffect, useState } from 'react';
import * as z from 'zod';
import { retentionCutoff } from '../../contract/privacy/retention.ts';
import { useSession } from './context.ts';
import type { Session } from './session.ts';

export const draftKeyOf = (key: string): string => `draft ${key}`;

/** When a draft was last changed, kept beside it. */
const DraftStamp = z.object({ key: z.string(), at: z.number() });
const stampKeyOf = (key: string): string => `changed ${key}`;

/** With no value, the draft is removed. */
export function saveDraft(
  { saved, connection }: Pick<Session, 'saved' | 'connection'>,
  key: string,
  value: unknown,
): void {
  const keep = (under: string, what: unknown): void =>
    void (value === undefined ? saved.remove(under) : saved.set(under, what)).catch(() => undefined);
  keep(draftKeyOf(key), value);
  keep(stampKeyOf(key), { key, at: connection.now() });
}

/** State that survives Back and a restart. It is undefined while the saved value is being read. */
export function useDraft<Value>(
  key: string,
  schema: z.ZodType<Value>,
  empty: Value,
): [Value | undefined, (value: Value) => void] {
  const session = useSession();
  const { saved } = session;
  const [draft, setDraft] = useState<{ key: string; value: Value | undefined }>();

  useEffect(() => {
    const restore = (value?: Value): void => setDraft((typed) => (typed?.key === key ? typed : { key, value }));
    saved.get(draftKeyOf(key), schema).then(restore, () => restore());
  }, [saved, key, schema]);

  function update(value: Value): void {
    setDraft({ key, value });
    saveDraft(session, key, value === empty ? undefined : value);
  }

  return [draft?.key === key ? (draft.value ?? empty) : undefined, update];
}

/** For drafts that can hold an ailment or a position: erases those under `prefix` that were left for the retention period. */
export async function expireDrafts(
  { saved, settings, connection }: Session,
  prefix: string,
  erase: (savedKey: string) => Promise<void> = saved.remove,
): Promise<void> {
  for (const { key, at } of await saved.list(stampKeyOf(prefix), DraftStamp)) {
    if (at > retentionCutoff(settings.retentionDays, connection.now())) continue;
    await erase(draftKeyOf(key));
    await saved.remove(stampKeyOf(key));
  }
}
