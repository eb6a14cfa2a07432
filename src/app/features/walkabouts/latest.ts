import { useMemo } from 'react';
import { currentVoice } from '../../../contract/language/words.ts';
import { walkIn } from '../../../contract/walkabouts/languages.ts';
import { type Walkabout, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { type Fetched, useApi } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';

/** The newest version known, checked whenever the screen comes back. Every screen asks here, so they agree about updates. */
export function useLatestWalk(id: string): Fetched<Walkabout> {
  const { data: walk, ...rest } = useApi(
    walkaboutsApi.get,
    { params: { id } },
    { save: 'private', enabled: useIsShown() },
  );
  return { ...rest, data: useMemo(() => walk && walkIn(walk, currentVoice().language), [walk]) };
}

/** The copy was downloaded before the reader changed their language, and the walk is to be had in the new one. */
export function lacksLanguage(copy: Walkabout, latest: Walkabout): boolean {
  return copy.language !== latest.language && latest.language === currentVoice().language;
}
