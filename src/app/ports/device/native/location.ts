import { Geolocation, type PermissionStatus, type Position, type PositionOptions } from '@capacitor/geolocation';
import { BackgroundGeolocation } from '@capgo/background-geolocation';
import { DeviceError, type Fix, type Locator } from '../port.ts';
import { locationDenied, noPosition } from '../refusals.ts';

const OPTIONS: PositionOptions = { enableHighAccuracy: true, timeout: 9000, maximumAge: 15_000 };
/** Android would otherwise report only once in each `timeout`. */
const PACE: PositionOptions = { interval: 2000, minimumUpdateInterval: 1000 };
const IN_BACKGROUND = {
  backgroundTitle: 'On a walkabout',
  backgroundMessage: 'Each stop starts when you reach it.',
  // It would ask an iPhone for "Always", though "While Using" covers a walk begun in the app.
  requestPermissions: false,
};
const REFUSED = /^OS-PLUG-GLOC-000[38]$/;
const SWITCHED_OFF = /^OS-PLUG-GLOC-00(07|09|17)$/;

const watchers = new Set<(fix: Fix) => void>();
/** While true, the background service feeds the watchers, so that they do not hear each fix twice. */
let isFedByService = false;
/** The service runs once, so its starts and stops take turns. */
let serviceTurn: Promise<unknown> = Promise.resolve();
let asking: Promise<void> | undefined;

function toFix({
  coords,
  timestamp,
}: {
  coords: Pick<Position['coords'], 'latitude' | 'longitude' | 'accuracy'>;
  timestamp: number;
}): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp };
}

function toDeviceError({ code = '' }: { code?: string }): DeviceError {
  if (REFUSED.test(code)) return locationDenied();
  return SWITCHED_OFF.test(code)
    ? new DeviceError('denied', 'Location is switched off on this phone. You can switch it on in your settings.')
    : noPosition();
}

/** Android 12 lets a person give only their rough position. */
const isGranted = ({ location, coarseLocation }: PermissionStatus): boolean =>
  location === 'granted' || coarseLocation === 'granted';

/** One question at a time. A check fails while the phone's location is off, which the watch itself reports. */
function ask(): Promise<void> {
  asking ??= Geolocation.checkPermissions()
    .then(async (status) => void (isGranted(status) || (await Geolocation.requestPermissions())))
    .catch(() => undefined)
    .finally(() => {
      asking = undefined;
    });
  return asking;
}

async function startService(): Promise<void> {
  await ask();
  // One may be left from before the page was reloaded.
  await BackgroundGeolocation.stop().catch(() => undefined);
  await BackgroundGeolocation.start(IN_BACKGROUND, (coords) => {
    isFedByService = Boolean(coords);
    if (coords) for (const onFix of watchers) onFix(toFix({ coords, timestamp: coords.time ?? Date.now() }));
  });
}

async function stopService(): Promise<void> {
  await BackgroundGeolocation.stop().finally(() => {
    isFedByService = false;
  });
}

function inTurn(step: () => Promise<void>): void {
  // Without the service, a walk still follows the position while the app is open.
  serviceTurn = serviceTurn.then(step).catch(() => undefined);
}

export const nativeLocation: Locator = {
  isAllowed: () => Geolocation.checkPermissions().then(isGranted, () => false),
  getFix: () => Geolocation.getCurrentPosition(OPTIONS).then(toFix, (error) => Promise.reject(toDeviceError(error))),
  watch(onFix, onError) {
    watchers.add(onFix);
    const watching = Promise.resolve(asking).then(() =>
      Geolocation.watchPosition({ ...OPTIONS, ...PACE }, (position, error) => {
        if (isFedByService || !watchers.has(onFix)) return;
        if (position) onFix(toFix(position));
        else onError(toDeviceError(error));
      }),
    );
    return () => {
      watchers.delete(onFix);
      watching.then((id) => Geolocation.clearWatch({ id })).catch(() => undefined);
    };
  },
  stayInBackground() {
    void ask();
    inTurn(startService);
    return () => inTurn(stopService);
  },
};
