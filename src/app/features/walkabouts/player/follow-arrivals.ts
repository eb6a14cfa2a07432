import { createTracker } from '../../../runtime/position.ts';
import type { Session } from '../../../runtime/session.ts';
import { type Approach, approach, waitingStops } from './arrival.ts';
import { createPlayer } from './player.ts';

/**
 * Starts a stop when the walker reaches it, for as long as the current walk asks for that.
 * A locked Android phone freezes the page's timers, so each fix does all that is due.
 */
export function followArrivals(session: Session): void {
  const player = session.engine(createPlayer);
  const whereabouts = session.engine(createTracker).live;
  let state: Approach = {};
  let dwelling: number | undefined;
  /** The last approach that ended in an arrival, and its stop while that has yet to start. */
  let reached: Approach['near'];
  let dueOrder: number | undefined;
  let following: { walk: string; stop(): void } | undefined;

  /** A stop that is playing is never cut short: the one reached meanwhile follows it. */
  function startIfFree(): void {
    const now = player.listening.get();
    if (!now || now.isPlaying || dueOrder === undefined) return;
    const chapter = waitingStops(now.programme.chapters, now.started).find(({ order }) => order === dueOrder);
    dueOrder = undefined;
    if (chapter) player.play(chapter);
  }

  function arrive(near: Approach['near']): void {
    if (near === reached) return;
    [reached, dueOrder] = [near, near?.order];
    startIfFree();
  }

  function onPosition(): void {
    const [now, { fix }] = [player.listening.get(), whereabouts.get()];
    const before = state.near;
    state =
      now && fix ? approach(state, fix, waitingStops(now.programme.chapters, now.started)) : { trusted: state.trusted };
    const { near } = state;
    if (near !== before) clearTimeout(dwelling);
    if (!near || !fix) return;
    if (fix.takenAt >= near.dueAt) arrive(near);
    // In a browser, someone who stands still may get no further fix.
    else if (near !== before) dwelling = window.setTimeout(() => arrive(near), near.dueAt - fix.takenAt);
  }

  function follow(): () => void {
    const leaveBackground = session.device.location.stayInBackground?.();
    const unsubscribe = whereabouts.subscribe(() => {
      player.checkTime();
      onPosition();
    });
    return () => {
      unsubscribe();
      leaveBackground?.();
    };
  }

  function onListening(): void {
    const now = player.listening.get();
    const programme = now?.startsOnArrival && !now.isFinished ? now.programme : undefined;
    const walk = programme && `${programme.path} ${programme.edition}`;
    if (walk !== following?.walk) {
      clearTimeout(dwelling);
      [state, dueOrder] = [{}, undefined];
      // The background service cannot be started again from the background, so another edition leaves it running.
      const stop = following?.stop;
      following = walk === undefined ? undefined : { walk, stop: stop ?? follow() };
      if (!following) stop?.();
      // A frozen page cannot read files either.
      if (programme) player.prepare(programme).catch(() => undefined);
    }
    if (!following) return;
    onPosition();
    // A pause midway, as for a call or pulled headphones, is no cue for the next stop.
    if (programme?.chapters.some(({ startSec }) => startSec === now?.atSec)) startIfFree();
  }

  player.listening.subscribe(onListening);
  onListening();
}
