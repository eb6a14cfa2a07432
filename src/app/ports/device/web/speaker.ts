import type { Speaker } from '../audio.ts';

const JUMP_SEC = 15;

/** Safari lets an element play unprompted only once a tap has played it, so there is one for good. */
const element = document.createElement('audio');
document.body.append(element);
let listening = new AbortController();

function setActions(actions: Partial<Record<MediaSessionAction, MediaSessionActionHandler>>): void {
  for (const [action, handler] of Object.entries(actions))
    navigator.mediaSession?.setActionHandler(action as MediaSessionAction, handler);
}

export const webSpeaker: Speaker = {
  load(address, atSec, events) {
    listening.abort();
    listening = new AbortController();
    const on = (name: keyof HTMLMediaElementEventMap, listener: () => void): void =>
      element.addEventListener(name, listener, { signal: listening.signal });
    on('timeupdate', () => {
      if (element.readyState === element.HAVE_NOTHING || element.seeking) return;
      events.onTime(element.currentTime, Number.isFinite(element.duration) ? element.duration : 0);
    });
    on('play', () => events.onPlaying(!element.paused));
    on('pause', () => events.onPlaying(!element.paused));
    on('ended', events.onEnd);
    on('error', events.onError);
    element.src = address;
    element.currentTime = atSec;
    setActions({
      play: () => void webSpeaker.play(),
      pause: webSpeaker.pause,
      nexttrack: () => events.onSkip(1),
      previoustrack: () => events.onSkip(-1),
      seekto: ({ seekTime = 0 }) => webSpeaker.seek(seekTime),
      seekforward: ({ seekOffset = JUMP_SEC }) => webSpeaker.seek(element.currentTime + seekOffset),
      seekbackward: ({ seekOffset = JUMP_SEC }) => webSpeaker.seek(element.currentTime - seekOffset),
    });
  },
  play: () =>
    element.play().then(
      () => true,
      // Another load or a pause took over, which says nothing about the sound that is wanted now.
      (error: DOMException) => error.name === 'AbortError',
    ),
  pause: () => element.pause(),
  seek(atSec) {
    // Even a seek to where it is takes time, which the next one waits for.
    if (atSec !== element.currentTime) element.currentTime = Math.max(0, atSec);
  },
  setRate(rate) {
    element.defaultPlaybackRate = rate;
    element.playbackRate = rate;
  },
  describe({ title, album }) {
    if (navigator.mediaSession) navigator.mediaSession.metadata = new MediaMetadata({ title, artist: album });
  },
  unload() {
    listening.abort();
    element.removeAttribute('src');
    element.load();
    if (navigator.mediaSession) navigator.mediaSession.metadata = null;
  },
};
