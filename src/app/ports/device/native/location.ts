import { Geolocation, type Position, type PositionOptions } from '@capacitor/geolocation';
import { t } from '../../../../contract/language/words.ts';
import { DeviceError, type Fix, type Locator } from '../port.ts';
import { locationDenied, noPosition } from '../refusals.ts';
import { type Access, askForAccess, checkAccess, isGranted } from './location-access.ts';
import { runService, stopService } from './location-service.ts';

/** Android would otherwise report only once in each `timeout`. */
const PACE: PositionOptions = { interval: 2000, minimumUpdateInterval: 1000 };
/** Android's plugins say nothing when location is switched off or on, or a permission is given in the settings. */
const CHECK_EVERY_MS = 5000;
/** For this long, a fix outweighs a rougher one or a failure from the other source. */
const TRUSTED_MS = 5000;
const REFUSED = /^OS-PLUG-GLOC-000[38]$/;
const SWITCHED_OFF = /^OS-PLUG-GLOC-00(07|09|17)$/;

const watchers = new Set<(fix: Fix) => void>();
let isServiceWanted = false;

/** Android raises its prompt at every call for high accuracy from an app that has only the approximate position. */
function optionsFor(access: Access): PositionOptions {
  return { enableHighAccuracy: access !== 'approximate', timeout: 9000, maximumAge: 15_000 };
}

function toFix({ coords, timestamp }: Position): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp };
}

const switchedOff = (): DeviceError =>
  new DeviceError('denied', t('Location is switched off on this phone. You can switch it on in your settings.'));

function toDeviceError({ code = '' }: { code?: string }): DeviceError {
  if (REFUSED.test(code)) return locationDenied();
  return SWITCHED_OFF.test(code) ? switchedOff() : noPosition();
}

function tendService(access: Access): void {
  // It refuses an approximate position, and a phone whose location is off.
  if (!isServiceWanted || access !== 'precise') return;
  runService((fix) => {
    for (const watcher of watchers) watcher(fix);
  });
}

/** Hears both the ordinary watch, which works indoors, and the background service, and mends either when it can. */
function watch(onFix: (fix: Fix) => void, onError: (error: DeviceError) => void): () => void {
  let opened: Promise<string> | undefined;
  /** What the watch was last opened or refused under. */
  let known: Access | undefined;
  let last: Fix | undefined;

  function hear(fix: Fix): void {
    const sinceMs = fix.takenAt - (last?.takenAt ?? 0);
    if (last && Math.abs(sinceMs) < TRUSTED_MS && (sinceMs <= 0 || fix.accuracyM > 2 * last.accuracyM)) return;
    last = fix;
    onFix(fix);
  }

  function close(): void {
    opened?.then((id) => Geolocation.clearWatch({ id })).catch(() => undefined);
    opened = undefined;
  }

  function open(access: Access): void {
    const id = Geolocation.watchPosition({ ...optionsFor(access), ...PACE }, (position, error) => {
      if (opened !== id) return;
      if (position) return hear(toFix(position));
      // A watch may stay silent for good after an error.
      close();
      const failure = toDeviceError(error);
      // Trying again after a refusal would only raise the same question.
      if (failure.reason !== 'denied') known = undefined;
      if (Date.now() - (last?.takenAt ?? 0) > TRUSTED_MS) onError(failure);
    });
    opened = id;
  }

  function tend(access: Access): void {
    if (!watchers.has(hear)) return;
    tendService(access);
    if (access === known) return;
    known = access;
    close();
    if (isGranted(access)) open(access);
    else onError(access === 'off' ? switchedOff() : locationDenied());
  }

  const check = (): void => void checkAccess().then(tend);
  const checking = setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', check);
  watchers.add(hear);
  void askForAccess().then(tend);
  return () => {
    watchers.delete(hear);
    clearInterval(checking);
    document.removeEventListener('visibilitychange', check);
    close();
  };
}

export const nativeLocation: Locator = {
  isAllowed: () => checkAccess().then(isGranted),
  async getFix() {
    // With location off, Android's plugin offers to switch it on.
    const access = await askForAccess();
    if (access === 'none') throw locationDenied();
    return Geolocation.getCurrentPosition(optionsFor(access)).then(toFix, (error) =>
      Promise.reject(toDeviceError(error)),
    );
  },
  watch,
  askForPrecise: () => void askForAccess(true),
  stayInBackground() {
    isServiceWanted = true;
    void checkAccess().then(tendService);
    return () => {
      isServiceWanted = false;
      stopService();
    };
  },
};
