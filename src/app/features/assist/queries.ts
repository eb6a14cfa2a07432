import { maxBy } from 'es-toolkit';
import { escalationApi, escalationChanged } from '../../../contract/assist/escalation.ts';
import {
  type AssistProgress,
  type AssistRequest,
  assistApi,
  type Corrections,
  isLive,
  requestChanged,
  requestQueueChanged,
  type StatusChange,
} from '../../../contract/assist.ts';
import { coverChanged } from '../../../contract/staffing.ts';
import { nextCallOrder } from '../../runtime/call-order.ts';
import { useEngine, useStore, useUser } from '../../runtime/context.ts';
import { type Fetched, refetch, useApi } from '../../runtime/queries.ts';
import type { Session } from '../../runtime/session.ts';
import { createStore, type Store } from '../../runtime/store.ts';
import { useOwnRequests } from './own-requests.ts';

export interface Requests {
  /** The newest word on each request, which shows while the whole record is fetched. */
  progress: Store<Record<string, AssistProgress>>;
  receive(news: AssistProgress): void;
  setStatus(id: string, change: StatusChange): Promise<void>;
  correct(id: string, corrections: Corrections): Promise<AssistRequest>;
  reportArrival(id: string, hasArrived: boolean): Promise<void>;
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
  live.on(escalationChanged, () => void refetch(session, escalationApi.get, escalationApi.list, escalationApi.advice));
  // These two say whether an operator is on duty.
  live.on(coverChanged, () => void refetch(session, assistApi.get, escalationApi.get));
  return {
    progress,
    receive,
    setStatus: async (id, body) => receive(await api(assistApi.setStatus, { params: { id }, body })),
    async correct(id, body) {
      const corrected = await api(assistApi.correct, { params: { id }, query: nextCallOrder(), body });
      receive(corrected);
      return corrected;
    },
    reportArrival: async (id, hasArrived) =>
      receive(await api(assistApi.reportArrival, { params: { id }, body: { hasArrived } })),
  };
}

/** The chat in which an expert has told the traveller to call, until they put that advice away. */
export function useCallAdvice(): string | undefined {
  const enabled = useUser().role === 'traveller';
  const { data } = useApi(escalationApi.advice, {}, { live: true, save: 'private', enabled });
  return data?.advice?.conversationId;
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
