import { Rejection } from './bridge.ts';
import { readProjectFile } from './sources.ts';

/** The audio plugin, with its platform's habits. It really plays, through an element that `speaker` can look at. */
export function fakeAudioPlayer(page, platform) {
  let source = null;
  const onElement = (act, argument) => page.locator('body > audio').evaluate(act, argument);
  const tell = (status) => source?.onStatus?.({ status });
  const play = () => onElement((audio) => audio.play().catch(() => {}));
  const pause = () => onElement((audio) => audio.pause());

  const isPlaying = () => onElement((audio) => !audio.paused);

  const onceCreated = {
    onAudioReady: (_, { reply }) => void Object.assign(source, { onReady: reply }),
    onAudioEnd: (_, { reply }) => void Object.assign(source, { onEnd: reply }),
    onPlaybackStatusChange: (_, { reply }) => void Object.assign(source, { onStatus: reply }),
    async initialize() {
      const { address, onReady, onEnd } = source;
      const element = await page.evaluateHandle((src) => {
        const audio = document.body.appendChild(new Audio(window.Capacitor.convertFileSrc(src)));
        const on = (name) => new Promise((resolve) => audio.addEventListener(name, () => resolve()));
        return { canplay: on('canplay'), ended: on('ended') };
      }, address);
      const when = (name, act) => element.evaluate((all, key) => all[key], name).then(act, () => {});
      void when('canplay', () => onReady());
      void when('ended', () => onEnd());
    },
    getDuration: async () => ({ duration: await onElement((audio) => audio.duration) }),
    getCurrentTime: async () => ({ currentTime: await onElement((audio) => audio.currentTime) }),
    async play() {
      if (!source.isPaused) source.skipHandlers++;
      source.isPaused = false;
      if (platform === 'ios') await onElement((audio) => Object.assign(audio, { playbackRate: 1 }) && undefined);
      await play();
      if (platform === 'android') await tell('playing');
    },
    isPlaying: async () => ({ isPlaying: await isPlaying() }),
    setVolume: ({ volume }) => onElement((audio, level) => void Object.assign(audio, { volume: level }), volume),
    async pause() {
      source.isPaused = true;
      if ((await page.locator('body > audio').count()) > 0) await pause();
      if (platform === 'android') await tell('paused');
    },
    async seek({ timeInSeconds }) {
      if (!Number.isInteger(timeInSeconds)) throw new Error('The plugin seeks only to whole seconds');
      source.skipHandlers = 1;
      await onElement((audio, currentTime) => void Object.assign(audio, { currentTime }), timeInSeconds);
    },
    setRate: ({ rate }) =>
      onElement(
        (audio, [playbackRate, alsoPlays]) => {
          audio.playbackRate = playbackRate;
          if (alsoPlays) audio.play().catch(() => {});
        },
        [rate, platform === 'ios'],
      ),
    changeMetadata: ({ friendlyTitle }) =>
      page.evaluate((title) => {
        navigator.mediaSession.metadata = new MediaMetadata({ title });
      }, friendlyTitle),
    async destroy() {
      source = null;
      await page.evaluate(() => document.querySelector('body > audio')?.remove());
    },
  };

  const plugin = {
    create({ audioSource }) {
      if (source) return new Rejection({ message: 'There was an issue creating the audio player [0].' });
      source = { address: audioSource, isPaused: false, skipHandlers: 0 };
    },
  };
  for (const [name, method] of Object.entries(onceCreated))
    plugin[name] = (...given) => (source ? method(...given) : new Rejection({}));

  async function press(action) {
    await onceCreated[action]();
    if (platform === 'ios') await tell(action === 'play' ? 'playing' : 'paused');
  }

  const phone = {
    /** As the lock screen does it, without asking the app. */
    press,
    /** How many times one press of an iPhone's skip button would skip. */
    skipHandlers: () => source.skipHandlers,
    /** The result hangs up. An iPhone's plugin then plays, whatever went before. Android's player sees to calls itself. */
    async takeCall() {
      const wasPlaying = await isPlaying();
      if (platform === 'ios') await press('pause');
      else await pause();
      return () => (platform === 'ios' ? press('play') : wasPlaying && play());
    },
    /** An iPhone pauses and tells nobody. Android plays on, and only the app's own activity hears of it. */
    async unplugHeadphones() {
      if (platform === 'ios') return pause();
      const activity = readProjectFile('android/app/src/main/java/org/example/travelassistant/MainActivity.java');
      const [, event] = activity.match(/triggerWindowJSEvent\("(\w+)"\)/);
      await page.evaluate((name) => window.Capacitor.triggerEvent(name, 'window'), event);
    },
  };
  return { plugin, phone };
}
