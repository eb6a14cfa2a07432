import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { msg } from '../../../../contract/language/words.ts';
import { Draft, DraftStop, draftsApi, nameOfStop, type SavedDraft } from '../../../../contract/walkabouts/drafts.ts';
import { walkaboutsApi } from '../../../../contract/walkabouts.ts';
import { useSession } from '../../../runtime/context.ts';
import { useDraft } from '../../../runtime/draft.ts';
import { type FormUploads, useFormUploads } from '../../../runtime/form-uploads.ts';
import { queryKeyOf, refetch } from '../../../runtime/queries.ts';
import type { Session } from '../../../runtime/session.ts';
import { readUploadPlace, rewordStop } from './translating.ts';

export const EDITOR_PATH = '/staff/walkabouts';
export const STATUS_NAMES = { draft: msg('Draft'), published: msg('Published'), changed: msg('Changes not published') };

/** The key finds a stop again after it has moved, as when an upload ends. The server ignores it. */
const KeyedStop = DraftStop.extend({ key: z.string() });
export type KeyedStop = z.infer<typeof KeyedStop>;
const Edits = Draft.extend({ stops: z.array(KeyedStop), revision: z.number() });
type Edits = z.infer<typeof Edits>;
const Unsaved = Edits.nullable();

export function newStop(stop: Pick<DraftStop, 'lat' | 'lon'> & Partial<DraftStop>): KeyedStop {
  return { title: '', transcript: '', imageUrl: null, audio: null, ...stop, key: newId() };
}

/** Takes in the server's reply to a change. */
export function receive(session: Session, saved: SavedDraft): SavedDraft {
  session.queries.setQueryData(queryKeyOf(draftsApi.get, { params: { id: saved.id } }), saved);
  void refetch(session, draftsApi.list, draftsApi.preview, walkaboutsApi.list, walkaboutsApi.get);
  return saved;
}

export interface Editing {
  edits: Edits;
  isUnsaved: boolean;
  change(changes: Partial<Edits>): void;
  changeStop(key: string, changes: Partial<DraftStop>): void;
  /** Each stop's recordings and picture, by its `uploadPlace`. */
  uploads: FormUploads;
  /** Waits for the uploads. `leftOut` names a stop whose upload has failed, and so is not in what was saved. */
  save(): Promise<SavedDraft & { leftOut: string | undefined }>;
  discard(): void;
}

/** What is not saved yet stays on the device. Undefined while that is being read. */
export function useEditing({ id, revision, draft }: SavedDraft): Editing | undefined {
  const session = useSession();
  const [unsaved, setUnsaved] = useDraft<Edits | null>(`walkabout ${id}`, Unsaved, null);
  const keys = useRef<string[]>([]);
  const keyAt = (index: number): string => keys.current[index] ?? `saved ${index}`;
  const edits = unsaved ?? {
    ...draft,
    revision,
    stops: draft.stops.map((stop, index) => ({ ...stop, key: keyAt(index) })),
  };
  const latest = useRef(edits);
  latest.current = edits;
  const uploads = useFormUploads({
    form: `walkabout ${id}`,
    path: `${EDITOR_PATH}/${id}`,
    isReady: unsaved !== undefined,
    // The stops' keys must be on the device for as long as an upload is.
    onBegin: () => change({}),
    onUploaded({ place, kind }, stored) {
      const { key, translation } = readUploadPlace(place);
      const stop = latest.current.stops.find((each) => each.key === key);
      if (stop)
        changeStop(key, kind === 'audio' ? rewordStop(stop, translation, { audio: stored }) : { imageUrl: stored.url });
    },
  });

  function change(changes: Partial<Edits>): void {
    latest.current = { ...latest.current, ...changes };
    setUnsaved(latest.current);
  }

  function changeStop(key: string, changes: Partial<DraftStop>): void {
    change({ stops: latest.current.stops.map((stop) => (stop.key === key ? { ...stop, ...changes } : stop)) });
  }

  async function save(): ReturnType<Editing['save']> {
    const waiting = await uploads.settle();
    const sent = latest.current;
    const saved = receive(session, await session.api(draftsApi.save, { params: { id }, body: sent }));
    keys.current = sent.stops.map(({ key }) => key);
    if (isEqual(latest.current, sent) && !uploads.hasAny()) setUnsaved(null);
    else change({ revision: saved.revision });
    const [leftOut] = sent.stops.flatMap((stop, index) =>
      waiting.some(({ place }) => readUploadPlace(place).key === stop.key) ? nameOfStop(stop, index) : [],
    );
    return { ...saved, leftOut };
  }

  function discard(): void {
    uploads.discard();
    setUnsaved(null);
  }

  if (unsaved === undefined) return undefined;
  return { edits, isUnsaved: unsaved !== null, uploads, change, changeStop, save, discard };
}
