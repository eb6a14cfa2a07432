import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { listSavedStreets, planStreets, removeStreets, type SavedStreets, type StreetsPlan } from './saved-streets.ts';

export interface SavingState {
  /** Undefined until the device has been read. */
  saved?: SavedStreets[];
  running?: { regionId: string; doneBytes: number; totalBytes: number };
  failed?: { regionId: string; error: unknown };
}

export interface MapSaver {
  state: Store<SavingState>;
  plan(regionId: string): Promise<StreetsPlan>;
  /** Carries on while other screens are open. */
  save(regionId: string, plan: StreetsPlan): void;
  cancel(): void;
  remove(regionId: string): Promise<void>;
}

const ownerFor = (regionId: string): string => `region ${regionId}`;

/** Whole regions' street maps on the device. */
export function createMapSaver(session: Session): MapSaver {
  const state = createStore<SavingState>({});
  let current = new AbortController();

  async function reread(rest: SavingState = {}): Promise<void> {
    const saved = (await listSavedStreets(session)).filter(({ owner, regionId }) => owner === ownerFor(regionId));
    state.set({ ...state.get(), ...rest, saved });
  }

  async function save(regionId: string, plan: StreetsPlan): Promise<void> {
    if (state.get().running) return;
    current = new AbortController();
    const signal = AbortSignal.any([current.signal, session.ended]);
    const show = (doneBytes: number): void =>
      state.set({ saved: state.get().saved, running: { regionId, doneBytes, totalBytes: plan.sizeBytes } });
    show(0);
    const failed = await plan.save(signal, show).then(
      () => undefined,
      (error: unknown) => (signal.aborted ? undefined : { regionId, error }),
    );
    await reread({ running: undefined, failed });
  }

  void reread();
  return {
    state,
    plan: (regionId) => planStreets(session, { owner: ownerFor(regionId), regionId }),
    save: (regionId, plan) => void save(regionId, plan),
    cancel: () => current.abort(),
    remove: (regionId) => removeStreets(session, ownerFor(regionId)).then(() => reread()),
  };
}
