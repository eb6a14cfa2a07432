import { maxBy } from 'es-toolkit';
import { escalationApi, escalationChanged } from '../../../contract/assist/escalation.ts';
import {
  type AssistProgress,
  type AssistRequest,
  assistApi,
  isLive,
  requestChanged,
  requestQueueChanged,
  type StatusChange,
} from '../../../contract/assist.ts';
import { useEngine, useStore, useUser } from '../../runtime/context.ts';
import { type Fetched, type FetchedPages, refetch, useApi, usePages } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';

export interface Requests {
  /** The newest word on each request, which shows while the whole record is fetched. */
  progress: Store<Record<string, AssistProgress>>;
  receive(news: AssistProgress): void;
  setStatus(id: string, change: StatusChange): Promise<void>;
}

export function createRequests(session: Session): Requests {
  const { api, live } = session;
  const progress = createStore<Record<string, AssistProgress>>({});

  function receive(news: AssistProgress): void {
    if (news.version <= (progress.get()[news.id]?.version ?? 0)) return;
    progress.set({ ...progress.get(), [news.id]: news });
    void refetch(session, assistApi.get, assistApi.list);
  }

  live.on(requestChanged, receive);
  live.on(requestQueueChanged, () => void refetch(session, assistApi.queue));
  live.on(escalationChanged, () => void refetch(session, escalationApi.get, escalationApi.list));
  return {
    progress,
    receive,
    setStatus: async (id, body) => receive(await api(assistApi.setStatus, { params: { id }, body })),
  };
}

/** Those that the user made, or handles as an operator. */
export function useOwnRequests(): FetchedPages<AssistRequest> {
  const { role } = useUser();
  const enabled = role === 'traveller' || role === 'operator';
  return usePages(assistApi.list, {}, { live: true, save: 'private', enabled });
}

export function useLiveRequestOf(travellerId: string): AssistRequest | undefined {
  return useOwnRequests().data?.find((request) => request.travellerId === travellerId && isLive(request));
}

/** The list is kept fresh on every screen, so offline its copy may be the newer one. */
export function useRequest(id: string): Fetched<AssistRequest> {
  const fetched = useApi(assistApi.get, { params: { id } }, { live: true, save: 'private' });
  const listed = useOwnRequests().data?.filter((request) => request.id === id) ?? [];
  const news = useStore(useEngine(createRequests).progress)[id];
  const whole = maxBy(fetched.data ? [fetched.data, ...listed] : listed, ({ version }) => version);
  return { ...fetched, data: whole && news && news.version > whole.version ? { ...whole, ...news } : whole };
}
