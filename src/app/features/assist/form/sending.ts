import { v4 as uuid } from 'uuid';
import {
  type AssistRequest,
  assistApi,
  isLive,
  type NewAssistRequest,
  requestChanged,
} from '../../../../contract/assist.ts';
import { Unreachable } from '../../../../contract/client.ts';
import { Problem } from '../../../../contract/problem.ts';
import { draftKeyOf, saveDraft } from '../../../runtime/draft.ts';
import { refetch } from '../../../runtime/queries.ts';
import type { Session } from '../../../runtime/session.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { createRequests } from '../queries.ts';
import { differenceOf } from './corrections.ts';
import { DRAFT_KEY, Draft, NO_DRAFT, withoutIncident } from './draft.ts';

const RETRY_MS = 4000;
/** Later than this, a request that goes out by itself would mislead. */
const KEEP_TRYING_MS = 120_000;
/** A change goes out by itself once the typing has paused this long. */
const PAUSE_MS = 2000;

export interface SendingState {
  /** Undefined while it is being read from the device. */
  draft?: Draft;
  isRetrying?: boolean;
  /** The request as the server has it, while the draft still says something else. */
  landed?: AssistRequest;
  /** A refusal that met a retry or a change. */
  error?: unknown;
  /** The latest request that has reached the server as the traveller last saw it. */
  confirmedId?: string;
}

export interface Sending {
  state: Store<SendingState>;
  edit(changes: Partial<Draft>): void;
  /** Fails only when the server has refused. */
  send(body: NewAssistRequest): Promise<void>;
  /** For a request that was changed elsewhere. An unfinished draft must not undo that, nor the next form repeat it. */
  adopt(request: AssistRequest): void;
}

const isUnanswered = (failure: unknown): boolean =>
  failure instanceof Unreachable || (failure instanceof Problem && failure.status >= 500);
const hasCode = (failure: unknown, code: string): boolean => failure instanceof Problem && failure.code === code;

/** Holds the draft until the server's request equals it, whichever attempt landed and whichever screen is open. */
export function createSending(session: Session): Sending {
  const { api, live, saved, ended } = session;
  const requests = session.engine(createRequests);
  const state = createStore<SendingState>({});
  const update = (changes: SendingState): void => state.set({ ...state.get(), ...changes });
  const isAwaited = (id: string): boolean => state.get().draft?.sentAs === id && !state.get().landed;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let editedAt = 0;
  let isCorrecting = false;

  function later(waitMs: number, work: () => Promise<void>): void {
    clearTimeout(timer);
    timer = setTimeout(() => ended.aborted || work().catch((error: unknown) => update({ error })), waitMs);
  }

  function keep(changes: Partial<Draft>): void {
    const draft = { ...NO_DRAFT, ...state.get().draft, ...changes };
    saveDraft(session, DRAFT_KEY, draft);
    update({ draft });
  }

  function finish(draft: Draft): void {
    clearTimeout(timer);
    saveDraft(session, DRAFT_KEY, withoutIncident(draft));
    state.set({ draft: withoutIncident(draft), confirmedId: draft.sentAs });
  }

  async function reconcile(): Promise<void> {
    const { draft, landed } = state.get();
    if (!draft || !landed || isCorrecting) return;
    const { corrections, isUnfinished } = differenceOf(draft, landed);
    if (!isLive(landed) || (!corrections && !isUnfinished)) return finish(draft);
    if (!corrections) return;
    const waitMs = editedAt + PAUSE_MS - Date.now();
    if (waitMs > 0) return later(waitMs, reconcile);
    isCorrecting = true;
    try {
      update({ landed: await requests.correct(landed.id, corrections) });
    } catch (failure) {
      if (hasCode(failure, 'ended')) return finish(draft);
      return isUnanswered(failure) ? later(RETRY_MS, reconcile) : update({ error: failure });
    } finally {
      isCorrecting = false;
    }
    await reconcile();
  }

  async function land(request: AssistRequest | undefined): Promise<void> {
    if (!request || !isAwaited(request.id)) return;
    clearTimeout(timer);
    requests.receive(request);
    update({ landed: request, isRetrying: false });
    await reconcile();
  }

  /** A request whose reply was lost turns up in the list. */
  async function lookFor(id = state.get().draft?.sentAs): Promise<void> {
    if (!id || !isAwaited(id)) return;
    const listed = await api(assistApi.list).catch(() => undefined);
    await land(listed?.items.find((request) => request.id === id));
  }

  async function attempt(id: string, body: NewAssistRequest, until: number): Promise<void> {
    try {
      return await land(await api(assistApi.request, { params: { id }, body }));
    } catch (failure) {
      // An earlier attempt was stored, and the form has been edited since.
      const isStored = hasCode(failure, 'id_reused');
      if (isStored) await lookFor(id);
      if (!isAwaited(id)) return;
      if (!isStored && !isUnanswered(failure)) {
        void refetch(session, assistApi.list);
        keep({ sentAs: undefined });
        update({ isRetrying: false });
        throw failure;
      }
    }
    update({ isRetrying: true });
    later(RETRY_MS, async () => (Date.now() < until ? attempt(id, body, until) : update({ isRetrying: false })));
  }

  void saved
    .get(draftKeyOf(DRAFT_KEY), Draft)
    .catch(() => undefined)
    .then((draft = NO_DRAFT) => update({ draft }))
    .then(() => lookFor());
  live.on(requestChanged, ({ id }) => void lookFor(id));
  live.onCatchUp(() => void lookFor());

  return {
    state,
    edit(changes) {
      keep(changes);
      editedAt = Date.now();
      if (!state.get().landed) return;
      update({ error: undefined });
      later(PAUSE_MS, reconcile);
    },
    adopt({ id, phone, vehicle, plate }) {
      const { draft } = state.get();
      if (draft?.sentAs === id) finish({ ...draft, phone, vehicle, plate });
      else keep({ phone, vehicle, plate });
    },
    send(body) {
      const { lat, lon, accuracyM, placedByHand, ...details } = body;
      const id = state.get().draft?.sentAs ?? uuid();
      const position = placedByHand ? {} : { pin: undefined, fix: { lat, lon, accuracyM: accuracyM ?? 0 } };
      keep({ ...details, ...position, sentAs: id });
      editedAt = 0;
      clearTimeout(timer);
      update({ error: undefined, isRetrying: false });
      return state.get().landed ? reconcile() : attempt(id, body, Date.now() + KEEP_TRYING_MS);
    },
  };
}
