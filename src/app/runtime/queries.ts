import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type * as z from 'zod';
import { type AnyInput, addressOf, type Input, isTemporary, type Reply } from '../../contract/client.ts';
import type { Endpoint, Page } from '../../contract/endpoint.ts';
import { useSession } from './context.ts';
import { COPIES, type Saved } from './saved.ts';
import type { Session } from './session.ts';

export interface FetchOptions {
  enabled?: boolean;
  /** Fetched again at every catch-up, because events announce its changes and may be lost. */
  live?: boolean;
  /** Keeps the last reply on the device, to show at once and offline. */
  save?: 'private' | 'shared';
}

export interface Fetched<Data> {
  data: Data | undefined;
  error: unknown;
  retry(): void;
}

export interface FetchedPages<Item> extends Fetched<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

export function queryKeyOf<E extends Endpoint>(endpoint: E, input: Input<E>): [path: string, address: string] {
  return [endpoint.path, addressOf(endpoint, input as AnyInput)];
}

/** Fetches again whatever is on screen from these endpoints, and the rest when it is next shown. */
export async function refetch({ queries }: Session, ...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(async ({ path }) => {
      // A first fetch that is under way would otherwise be kept, though it may predate the change.
      await queries.cancelQueries({ queryKey: [path] });
      await queries.invalidateQueries({ queryKey: [path] });
    }),
  );
}

const savedKeyOf = <E extends Endpoint>(endpoint: E, input: Input<E>): string =>
  COPIES.reply + queryKeyOf(endpoint, input)[1];

/** The last reply that a query with `save` kept on the device. */
export async function readSavedReply<E extends Endpoint>(
  place: Saved,
  endpoint: E,
  input: Input<E>,
): Promise<Reply<E> | undefined> {
  return (await place.get(savedKeyOf(endpoint, input), endpoint.reply)) as Reply<E> | undefined;
}

/** Changes or removes the private copies of an endpoint's replies, whatever was asked for. */
export async function reviseSavedReplies<E extends Endpoint>(
  { saved, queries }: Session,
  endpoint: E,
  change: (reply: Reply<E>) => Reply<E> | undefined,
): Promise<void> {
  const prefix = `${COPIES.reply}/api${endpoint.path.split(':')[0]}`;
  await saved.revise(prefix, endpoint.reply as z.ZodType<Reply<E>>, change);
  await queries.invalidateQueries({ predicate: ({ queryKey }) => String(queryKey[1]).startsWith(prefix) });
}

function useSavedReply<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { save, enabled = true }: FetchOptions,
): { copy: Reply<E> | undefined; isReading: boolean; fetchAndSave(): Promise<Reply<E>> } {
  const session = useSession();
  const place = save && (save === 'private' ? session.saved : session.savedShared);
  const key = savedKeyOf(endpoint, input);
  const { data, isLoading } = useQuery({
    queryKey: ['saved', key],
    queryFn: async () => (await place?.get(key, endpoint.reply)) ?? null,
    enabled: enabled && place !== undefined,
    staleTime: Number.POSITIVE_INFINITY,
  });
  async function fetchAndSave(): Promise<Reply<E>> {
    try {
      const reply = await session.api<Endpoint>(endpoint, input);
      place?.set(key, reply).catch(() => undefined);
      return reply as Reply<E>;
    } catch (error) {
      if (!isTemporary(error) && !session.ended.aborted) await place?.remove(key);
      throw error;
    }
  }
  return { copy: (data ?? undefined) as Reply<E> | undefined, isReading: isLoading, fetchAndSave };
}

/** An old copy stands in for a server that is away, never for one that has refused. */
function unlessRefused<Data>(data: Data, error: unknown): Data | undefined {
  return error && !isTemporary(error) ? undefined : data;
}

export function useApi<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: FetchOptions = {},
): Fetched<Reply<E>> {
  const { copy, isReading, fetchAndSave } = useSavedReply(endpoint, input, options);
  const {
    data,
    error,
    refetch: again,
  } = useQuery<Reply<E>>({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: fetchAndSave,
    enabled: options.enabled,
    meta: { live: options.live },
  });
  return { data: unlessRefused(data ?? copy, error), error: isReading ? null : error, retry: () => void again() };
}

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

/** A list that continues with `cursor`. Only its first page is saved. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: FetchOptions = {},
): FetchedPages<ItemOf<E>> {
  const { api } = useSession();
  const { copy, isReading, fetchAndSave } = useSavedReply(endpoint, input, options);
  const pages = useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    queryFn({ pageParam: cursor }) {
      const next: AnyInput = { ...input, query: { ...(input as AnyInput).query, cursor } };
      return (cursor === null ? fetchAndSave() : api<Endpoint>(endpoint, next)) as Promise<Page<ItemOf<E>>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    enabled: options.enabled,
    meta: { live: options.live },
  });
  const items = useMemo(
    () => pages.data?.pages.flatMap((page) => page.items) ?? (copy as Page<ItemOf<E>> | undefined)?.items,
    [pages.data, copy],
  );
  return {
    data: unlessRefused(items, pages.error),
    error: isReading ? null : pages.error,
    retry: () => void pages.refetch(),
    hasMore: pages.hasNextPage,
    isLoadingMore: pages.isFetchingNextPage,
    loadMore: () => void pages.fetchNextPage(),
  };
}
