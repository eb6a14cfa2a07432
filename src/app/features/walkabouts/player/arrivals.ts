import { type Approach, approach, waitingStops } from '../../../../contract/arrival.ts';
import { createTracker } from '../../../runtime/position.ts';
import type { Session } from '../../../runtime/session.ts';
import { createPlayer } from './player.ts';

/** Starts a stop when the walker reaches it, for as long as the current walk asks for that. */
export function followArrivals(session: Session): void {
  const player = session.engine(createPlayer);
  const whereabouts = session.engine(createTracker).live;
  let state: Approach = {};
  let dwelling: number | undefined;
  let arrivedAt: number | undefined;
  let following: { path: string; stop(): void } | undefined;

  /** A stop that is playing is never cut short: the one reached meanwhile follows it. */
  function startIfFree(): void {
    const now = player.listening.get();
    if (!now || now.isPlaying || arrivedAt === undefined) return;
    const chapter = waitingStops(now.programme.chapters, now.started).find(({ order }) => order === arrivedAt);
    arrivedAt = undefined;
    if (chapter) player.play(chapter);
  }

  function onPosition(): void {
    const [now, { fix }] = [player.listening.get(), whereabouts.get()];
    const before = state.near;
    state =
      now && fix ? approach(state, fix, waitingStops(now.programme.chapters, now.started)) : { trusted: state.trusted };
    const { near } = state;
    if (near === before) return;
    clearTimeout(dwelling);
    if (!near || !fix) return;
    // Someone who stands still may get no further fix.
    dwelling = window.setTimeout(() => {
      arrivedAt = near.order;
      startIfFree();
    }, near.dueAt - fix.takenAt);
  }

  function follow(): () => void {
    const leaveBackground = session.device.location.stayInBackground?.();
    const unsubscribe = whereabouts.subscribe(onPosition);
    return () => {
      unsubscribe();
      leaveBackground?.();
    };
  }

  function onListening(): void {
    const now = player.listening.get();
    const path = now?.startsOnArrival && !now.isFinished ? now.programme.path : undefined;
    if (path !== following?.path) {
      following?.stop();
      clearTimeout(dwelling);
      [state, arrivedAt] = [{}, undefined];
      following = path === undefined ? undefined : { path, stop: follow() };
    }
    if (!following) return;
    onPosition();
    startIfFree();
  }

  player.listening.subscribe(onListening);
  onListening();
}
