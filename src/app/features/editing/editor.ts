import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { editingApi } from '../../../contract/editing.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { conflict, type FieldError, Problem } from '../../../contract/problem.ts';
import { useSession } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { type FieldUpload, useFormUploads } from '../../runtime/form-uploads.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { type Fetched, refetch } from '../../runtime/queries.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { useTellIfGone } from '../../ui/tell-if-gone.ts';
import { refreshCatalogue } from '../explore/index.ts';
import type { Kind, Stored } from './kinds.ts';
import { type Choice, type Clash, mergeEdits } from './merge.ts';

export const NEW = 'new';

/** The typed values, with the record as it was when typing began. */
interface Draft<Values> {
  id: string;
  version: number | null;
  base: Values;
  values: Values;
}

/** What another editor did meanwhile, which this one must decide on. */
export type Obstacle<Values> =
  | { type: 'clash'; clashes: Clash<Values>[]; settle(choices: Partial<Record<keyof Values, Choice>>): void }
  | { type: 'deleted'; saveAsNew(): void };

export interface Editor<Values> extends Fetched<Values> {
  kind: Kind<Values>;
  isNew: boolean;
  isChanged: boolean;
  isSaving: boolean;
  /** Why the last save failed. */
  failure: unknown;
  obstacle: Obstacle<Values> | undefined;
  audio: FieldUpload;
  /** The next of a guide's images. */
  picture: FieldUpload;
  errorOf(field: string): string | undefined;
  change(update: Partial<Values> | ((values: Values) => Partial<Values>)): void;
  /** `extra` is for this save alone, such as a new status. */
  save(extra?: Partial<Values>): void;
  dismiss(): void;
  discard(): void;
  remove(): Promise<void>;
}

interface SaveState<Values> {
  isSaving?: boolean;
  failure?: unknown;
  errors?: FieldError[];
  obstacle?: Obstacle<Values>;
}

const isWithin = (field: string, name: string): boolean => `${field}.`.startsWith(`${name}.`);
const isCode = (error: unknown, code: string): boolean => error instanceof Problem && error.code === code;

/** Keeps what is typed on the device until it is saved, and joins it with what others saved meanwhile. */
export function useEditor<Values extends object>(kind: Kind<Values>, regionId: string, id: string): Editor<Values> {
  const session = useSession();
  const navigation = useNavigation();
  const tellIfGone = useTellIfGone();
  const schema = useMemo(
    () => z.object({ id: z.string(), version: z.number().nullable(), base: kind.schema, values: kind.schema }),
    [kind],
  );
  const key = `${kind.name} ${regionId} ${id}`;
  const [typed, setTyped] = useDraft<Draft<Values> | null>(key, schema as z.ZodType<Draft<Values>>, null);
  const stored = useQuery<Pick<Draft<Values>, 'version' | 'values'>>({
    queryKey: ['editor', key],
    queryFn: () => (id === NEW ? { version: null, values: kind.empty } : kind.read(session.api, id)),
    gcTime: 0,
  });
  const [newId, setNewId] = useState(() => uuid());
  const [state, setState] = useState<SaveState<Values>>({});
  const untouched = stored.data && { id: id === NEW ? newId : id, ...stored.data, base: stored.data.values };
  const draft = typed === undefined ? undefined : (typed ?? untouched);
  // An upload ends after later typing, and must add to that.
  const latest = useRef(draft);
  latest.current = draft;

  const uploads = useFormUploads({
    form: key,
    path: `${kind.listPath}/${id}`,
    isReady: draft !== undefined,
    onUploaded(target, { url }) {
      const now = latest.current;
      if (!now) return;
      const added = target.kind === 'audio' ? { audioUrl: url } : kind.withPicture?.(now.values, url);
      keep({ ...now, values: { ...now.values, ...added } });
    },
  });

  function keep(next: Draft<Values>): void {
    latest.current = next;
    setTyped(isEqual(next.values, next.base) ? null : next);
  }

  async function leave(message: string): Promise<void> {
    await Promise.all([refreshCatalogue(session, regionId), refetch(session, editingApi.listGuides)]);
    setTyped(null);
    uploads.discard();
    setNewId(uuid());
    setState({});
    showToast(message);
    navigation.back(kind.listPath);
  }

  async function joinWith(theirs: Stored<Values>, mine: Draft<Values>, extra: Partial<Values>): Promise<void> {
    function rebase(choices = {}): Promise<void> {
      const { merged } = mergeEdits(mine.base, mine.values, theirs.values, choices);
      return send({ id: mine.id, version: theirs.version, base: theirs.values, values: merged }, extra, true);
    }
    const { clashes } = mergeEdits(mine.base, mine.values, theirs.values);
    if (clashes.length === 0) return rebase();
    tellIfGone(kind.texts.notSaved());
    setState({ obstacle: { type: 'clash', clashes, settle: (choices) => run(() => rebase(choices)) } });
  }

  async function send(mine: Draft<Values>, extra: Partial<Values>, isJoined = false): Promise<void> {
    if (isJoined || mine.version === null) keep(mine);
    try {
      await kind.save(session.api, { id: mine.id, regionId, version: mine.version }, { ...mine.values, ...extra });
    } catch (error) {
      if (isCode(error, 'changed_elsewhere')) return joinWith(await kind.read(session.api, mine.id), mine, extra);
      if (!isCode(error, 'deleted_elsewhere')) throw error;
      const copy = { id: uuid(), version: null, base: kind.empty, values: { ...mine.values, ...kind.noFiles } };
      tellIfGone(kind.texts.notSaved());
      return setState({ obstacle: { type: 'deleted', saveAsNew: () => run(() => send(copy, extra)) } });
    }
    await leave(isJoined ? t('Saved, together with another editor’s changes.') : t('Saved.'));
  }

  async function save(extra: Partial<Values>): Promise<void> {
    if ((await uploads.settle()).length > 0)
      throw conflict(
        'not_uploaded',
        msg('Not saved yet, as a recording or an image has not been uploaded. Try it again, or discard it.'),
      );
    if (latest.current) await send(latest.current, extra);
  }

  function run(work: () => Promise<void>): void {
    setState({ isSaving: true });
    work().catch((failure: unknown) => {
      setState({ failure, errors: failure instanceof Problem ? failure.errors : [] });
      tellIfGone(kind.texts.notSaved());
    });
  }

  async function remove(): Promise<void> {
    if (!draft || draft.version === null) return;
    const version = Math.max(draft.version, stored.data?.version ?? 0);
    await kind.remove(session.api, draft.id, version).catch(async (error: unknown) => {
      // The form then shows their change, and asking again deletes it.
      if (isCode(error, 'changed_elsewhere')) await stored.refetch();
      throw error;
    });
    await leave(t('Deleted.'));
  }

  const { errors = [] } = state;
  return {
    kind,
    data: draft?.values,
    error: typed === undefined ? undefined : stored.error,
    retry: () => void stored.refetch(),
    isNew: id === NEW || draft?.version === null,
    isChanged: Boolean(typed) || uploads.hasAny(),
    isSaving: state.isSaving ?? false,
    failure: state.failure,
    obstacle: state.obstacle,
    audio: uploads.at('guide', 'audio'),
    picture: uploads.at('guide', 'picture'),
    errorOf: (name) => errors.find(({ field }) => isWithin(field, name))?.message,
    change(update) {
      const now = latest.current;
      if (!now) return;
      const changes = typeof update === 'function' ? update(now.values) : update;
      keep({ ...now, values: { ...now.values, ...changes } });
      const fixed = 'position' in changes ? ['lat', 'lon'] : Object.keys(changes);
      const left = errors.filter(({ field }) => !fixed.some((name) => isWithin(field, name)));
      if (left.length < errors.length) setState({ errors: left });
    },
    save: (extra = {}) => draft && run(() => save(extra)),
    dismiss: () => setState({}),
    discard() {
      uploads.discard();
      setTyped(null);
      setState({});
    },
    remove,
  };
}
