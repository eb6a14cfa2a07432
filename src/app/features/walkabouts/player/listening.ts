import { useEffect, useEffectEvent } from 'react';
import { useEngine, useStore } from '../../../runtime/context.ts';
import { createPlaces, type Place, placeIn } from './places.ts';
import type { Listening } from './playback.ts';
import { createPlayer } from './player.ts';
import { isSame, type Programme } from './programme.ts';

/** How far this programme has got, if it is the one in the player. An earlier edition there gives way to it. */
export function useListening(programme: Programme): Listening | undefined {
  const player = useEngine(createPlayer);
  const now = useStore(player.listening);
  const isCurrent = isSame(now?.programme, programme);
  const renew = useEffectEvent(() => player.renew(programme));
  const otherEdition = !isCurrent && now?.programme.path === programme.path ? programme.edition : undefined;
  useEffect(() => (otherEdition === undefined ? undefined : renew()), [otherEdition]);
  return isCurrent ? now : undefined;
}

/** Where it would play from. Undefined if it has never been opened. */
export function usePlace(programme: Programme): Place | undefined {
  const places = useEngine(createPlaces);
  const { path } = programme;
  const kept = useStore(places.all)[path];
  useEffect(() => void places.recall(path), [places, path]);
  return useListening(programme) ?? (kept && placeIn(programme, kept));
}
