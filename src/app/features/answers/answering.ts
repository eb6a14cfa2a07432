import { useQuery } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Answerer, Asking, createAnswerer as CreateAnswerer } from '../../../contract/answers/answerer.ts';
import type { createReadingIndex as CreateReadingIndex } from '../../../contract/answers/readings.ts';
import type { Answer } from '../../../contract/answers.ts';
import { MINUTE_MS } from '../../../contract/values/time.ts';
import { useServices } from '../../runtime/context.ts';
import { useNow } from '../../runtime/now.ts';
import { usePosition } from '../../runtime/position.ts';
import type { Fetched } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { type Catalogue, useCatalogue, useWalkabouts, workInSlices } from '../explore/index.ts';
import { useRegion } from '../regions/index.ts';
import { useTips } from '../tips/index.ts';

/** How long the code that reads a message may take to arrive before help is offered without it. */
const PATIENCE_MS = 2000;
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

export type Ask = (question: Pick<Asking, 'q' | 'category' | 'isFalseAlarm'>) => Answer;

export interface Answering extends Fetched<Ask> {
  /** Whether a text needs the offer of help. It does whenever that cannot be worked out. */
  needsHelp(q: string): boolean;
}

/** Answers from what is saved on the device. Its functions change as time passes or the person moves. */
export function useAnswering(regionId: string): Answering {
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
    (): Ask | undefined => answerer && readings && ((question) => answerer.answer({ ...question, near, at }, readings)),
    [answerer, readings, near, at],
  );
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const isUnread = !(engine && region) && (isSlow || code.isError);
  const needsHelp = useMemo(() => {
    // The listings may take minutes to come, and only a place's name needs them to be understood.
    const judge = answerer ?? (region && engine?.createAnswerer(region, []));
    return memoize((q: string) => (judge && readings ? judge.answer({ q, at: now() }, readings).offerHelp : isUnread));
  }, [answerer, engine, region, readings, now, isUnread]);

  function retry(): void {
    saved.retry();
    void code.refetch();
  }
  return { data, needsHelp, error: code.error ?? (catalogue ? undefined : saved.error), retry };
}
