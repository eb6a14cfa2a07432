import { BackgroundGeolocation, type StartOptions } from '@capgo/background-geolocation';
import { t } from '../../../../contract/language/words.ts';
import type { Fix } from '../port.ts';

const options = (): StartOptions => ({
  backgroundTitle: t('On a walkabout'),
  backgroundMessage: t('Each stop starts when you reach it.'),
  // It would ask an iPhone for "Always", though "While Using" covers a walk begun in the app.
  requestPermissions: false,
  // Android would otherwise listen to GPS alone.
  networkFallback: true,
});

let isRunning = false;
/** The service runs once, so its starts and stops take turns. */
let turn: Promise<unknown> = Promise.resolve();

function inTurn(step: () => Promise<unknown>): void {
  turn = turn.then(step).catch(() => undefined);
}

/** Keeps fixes coming while the phone is locked. After a refusal or a failure, the next call starts it again. */
export function runService(onFix: (fix: Fix) => void): void {
  // Neither platform lets it start from the background.
  if (isRunning || document.hidden) return;
  isRunning = true;
  inTurn(async () => {
    // One may be left from a failure, or from before the page was reloaded.
    await BackgroundGeolocation.stop().catch(() => undefined);
    await BackgroundGeolocation.start(options(), (found) => {
      if (!found) isRunning = false;
      else
        onFix({
          lat: found.latitude,
          lon: found.longitude,
          accuracyM: found.accuracy,
          takenAt: found.time ?? Date.now(),
        });
    });
  });
}

export function stopService(): void {
  isRunning = false;
  inTurn(() => BackgroundGeolocation.stop());
}
