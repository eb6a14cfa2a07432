import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Answerer, createAnswerer as CreateAnswerer } from '../../../contract/answers/answerer.ts';
import type { createReadingIndex as CreateReadingIndex } from '../../../contract/answers/readings.ts';
import type { Answer } from '../../../contract/answers.ts';
import type { ChatCategory } from '../../../contract/chat.ts';
import { MINUTE_MS } from '../../../contract/time.ts';
import { useServices } from '../../runtime/context.ts';
import { useNow } from '../../runtime/now.ts';
import { usePosition } from '../../runtime/position.ts';
import type { Fetched } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { type Catalogue, useCatalogue, useWalkabouts, workInSlices } from '../explore/index.ts';
import { useRegion } from '../regions/index.ts';
import { useTips } from '../tips/index.ts';

const answerers = new WeakMap<Catalogue, Answerer>();

async function loadEngine(): Promise<{
  createAnswerer: typeof CreateAnswerer;
  createReadingIndex: typeof CreateReadingIndex;
}> {
  const [{ createAnswerer }, { createReadingIndex }] = await Promise.all([
    import('../../../contract/answers/answerer.ts'),
    import('../../../contract/answers/readings.ts'),
  ]);
  return { createAnswerer, createReadingIndex };
}

/** Answers from what is saved on the device, and again as time passes or the person moves. With no question, it gets ready. */
export function useAnswer(regionId: string, q: string, category?: ChatCategory): Fetched<Answer> {
  const { now } = useServices().connection;
  const region = useRegion(regionId);
  const saved = useCatalogue(regionId);
  const catalogue = saved.data;
  const walkabouts = useWalkabouts(regionId).data;
  const tips = useTips(regionId).data;
  const isShown = useIsShown();
  const near = usePosition(MINUTE_MS, isShown).fix;
  const at = Math.floor(useNow(MINUTE_MS / 4) / MINUTE_MS) * MINUTE_MS;
  const code = useQuery({ queryKey: ['answer-engine'], queryFn: loadEngine, staleTime: Number.POSITIVE_INFINITY });
  const engine = code.data;

  if (engine && catalogue && region && !answerers.has(catalogue))
    answerers.set(catalogue, engine.createAnswerer(region, catalogue.listings));
  const answerer = catalogue && answerers.get(catalogue);
  const readings = useMemo(
    () =>
      engine?.createReadingIndex({
        guides: catalogue?.guides ?? [],
        walkabouts: walkabouts?.items ?? [],
        tips: tips?.items ?? [],
      }),
    [engine, catalogue, walkabouts, tips],
  );
  useEffect(
    () =>
      answerer && readings && isShown ? workInSlices(() => readings.prepare() || answerer.prepare(now())) : undefined,
    [answerer, readings, now, isShown],
  );
  const data = useMemo(
    () => (q !== '' && readings ? answerer?.answer({ q, near, at, category }, readings) : undefined),
    [answerer, readings, q, near, at, category],
  );

  function retry(): void {
    saved.retry();
    void code.refetch();
  }
  return { data, error: code.error ?? (catalogue ? undefined : saved.error), retry };
}
