import { Capacitor } from '@capacitor/core';
import { AudioPlayer } from '@mediagrid/capacitor-native-audio';
import type { Speaker, SpeakerEvents } from '../audio.ts';

/** Always the same, so that a player left from before the page was reloaded can be found and ended. */
const ID = { audioId: 'speaker' };
const JUMP_SEC = 15;
const TICK_MS = 250;
/** The plugin has no event for a file that cannot be played. It only never becomes ready. */
const READY_WAIT_MS = 20_000;

const IS_IPHONE = Capacitor.getPlatform() === 'ios';

interface Track {
  events: SpeakerEvents;
  isPlaying: boolean;
  /** A call or Siri came in while it was paused. */
  isInterrupted?: boolean;
  durationSec: number;
  soughtSec: number;
  /** How many are still to be made. The time that the plugin gives meanwhile is stale. */
  seeks: number;
  /** Ends the wait for the file. */
  giveUp(): void;
}

let current: Track | undefined;
let rate = 1;
let ticker: number | undefined;
/** The plugin's calls run in the order in which they were asked for. */
let turn: Promise<unknown> = Promise.resolve();

/** Resolves to whether the step was done. One for a track that has been replaced is skipped. */
function inTurn(step: (track: Track) => Promise<unknown>): Promise<boolean> {
  const track = current;
  const done = turn.then(async () => {
    if (!track || track !== current) return false;
    await step(track);
    return true;
  });
  const outcome = done.catch(() => false);
  turn = outcome;
  return outcome;
}

async function reportTime(track: Track): Promise<void> {
  if (!track.isPlaying) return;
  // An iPhone pauses by itself when headphones are pulled out, and the plugin does not say so.
  if (IS_IPHONE && !(await AudioPlayer.isPlaying(ID)).isPlaying) onStatus(track, 'paused');
  const { currentTime } = await AudioPlayer.getCurrentTime(ID);
  if (track !== current || track.seeks > 0) return;
  // A seek lands on the whole second before its aim, which may be the end of the stop before.
  const isLeadIn = currentTime < track.soughtSec && currentTime > Math.floor(track.soughtSec) - 0.5;
  if (!isLeadIn) track.soughtSec = 0;
  track.events.onTime(isLeadIn ? track.soughtSec : currentTime, track.durationSec);
}

function setPlaying(track: Track, isPlaying: boolean): void {
  track.isPlaying = isPlaying;
  clearInterval(ticker);
  if (isPlaying) ticker = window.setInterval(() => inTurn(reportTime), TICK_MS);
}

/** On an iPhone, playing resets the rate, and setting a rate starts playing. */
async function applyRate({ isPlaying }: Track): Promise<void> {
  if (isPlaying) await AudioPlayer.setRate({ ...ID, rate });
}

function onStatus(track: Track, status: string): void {
  const isPlaying = status === 'playing';
  if (track !== current || status === 'stopped' || isPlaying === track.isPlaying) return;
  setPlaying(track, isPlaying);
  track.events.onPlaying(isPlaying);
  void inTurn(applyRate);
}

/**
 * On an iPhone the plugin plays whenever an interruption ends, even what was paused. Only the start of an interruption
 * makes it report a pause while paused, so the sound is turned down then, and the playing is undone when it comes.
 */
function onIphoneStatus(track: Track, status: string): void {
  if (track !== current) return;
  if (status === 'paused' && !track.isPlaying) {
    track.isInterrupted = true;
    void inTurn(() => AudioPlayer.setVolume({ ...ID, volume: 0 }));
  } else if (status === 'playing' && track.isInterrupted) {
    void inTurn(async () => {
      if (!track.isInterrupted) return;
      await AudioPlayer.pause(ID);
      await endInterruption(track);
    });
  } else onStatus(track, status);
}

async function endInterruption(track: Track): Promise<void> {
  if (!track.isInterrupted) return;
  track.isInterrupted = false;
  await AudioPlayer.setVolume({ ...ID, volume: 1 });
}

async function prepare(track: Track, audioSource: string): Promise<void> {
  const seeking = { seekBackwardTime: JUMP_SEC, seekForwardTime: JUMP_SEC };
  await AudioPlayer.create({ ...ID, ...seeking, audioSource, friendlyTitle: '', useForNotification: true });
  await AudioPlayer.onAudioEnd(ID, () => track === current && track.events.onEnd());
  await AudioPlayer.onPlaybackStatusChange(ID, ({ status }) => (IS_IPHONE ? onIphoneStatus : onStatus)(track, status));
  await new Promise<void>((resolve, reject) => {
    track.giveUp = reject;
    if (track !== current) reject();
    setTimeout(reject, READY_WAIT_MS);
    AudioPlayer.onAudioReady(ID, () => resolve())
      .then(() => AudioPlayer.initialize(ID))
      .catch(reject);
  });
  track.durationSec = Math.max(0, (await AudioPlayer.getDuration(ID)).duration);
}

export const nativeSpeaker: Speaker = {
  load(address, atSec, events) {
    nativeSpeaker.unload();
    current = { events, isPlaying: false, durationSec: 0, soughtSec: 0, seeks: 0, giveUp: () => undefined };
    void inTurn((track) => prepare(track, address).catch(() => track === current && events.onError()));
    nativeSpeaker.seek(atSec);
  },
  async play() {
    const wanted = current;
    const hasBegun = await inTurn(async (track) => {
      await endInterruption(track);
      // Unless it is paused, playing adds the lock screen's handlers to those that the first seek added.
      if (IS_IPHONE) await AudioPlayer.pause(ID);
      await AudioPlayer.play(ID);
      if (track !== current) return;
      setPlaying(track, true);
      await applyRate(track);
    });
    // If another load took over, this says nothing about the sound that is wanted now.
    return hasBegun || wanted !== current;
  },
  pause: () =>
    void inTurn(async (track) => {
      setPlaying(track, false);
      await AudioPlayer.pause(ID);
    }),
  seek(atSec) {
    if (!current) return;
    current.seeks++;
    void inTurn(async (track) => {
      track.soughtSec = Math.max(0, atSec);
      // Both platforms read a whole number, and Android fails on a fraction.
      await AudioPlayer.seek({ ...ID, timeInSeconds: Math.floor(track.soughtSec) }).finally(() => track.seeks--);
    });
  },
  checkTime: () => void inTurn(reportTime),
  setRate(wanted) {
    rate = wanted;
    void inTurn(applyRate);
  },
  describe: ({ title, album }) =>
    void inTurn(() => AudioPlayer.changeMetadata({ ...ID, friendlyTitle: title, artistName: album })),
  unload() {
    current?.giveUp();
    current = undefined;
    clearInterval(ticker);
    // An iPhone cannot give up its audio session while it is sounding.
    turn = turn.then(() => AudioPlayer.pause(ID).finally(() => AudioPlayer.destroy(ID))).catch(() => undefined);
  },
};

// MainActivity sends this, since Android's player would go on through the loudspeaker.
addEventListener('headphonesUnplugged', () => {
  if (!current?.isPlaying) return;
  onStatus(current, 'paused');
  nativeSpeaker.pause();
});
