import type { DeviceError, Fix, Locator } from '../port.ts';
import { locationDenied, noPosition } from '../refusals.ts';

const OPTIONS: PositionOptions = { enableHighAccuracy: true, timeout: 9000, maximumAge: 15_000 };

function toFix({ coords, timestamp }: GeolocationPosition): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp };
}

function toDeviceError(error: GeolocationPositionError): DeviceError {
  return error.code === error.PERMISSION_DENIED ? locationDenied() : noPosition();
}

export const webLocation: Locator = {
  isAllowed: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  getFix: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        (position) => resolve(toFix(position)),
        (error) => reject(toDeviceError(error)),
        OPTIONS,
      ),
    ),
  watch(onFix, onError) {
    const id = navigator.geolocation.watchPosition(
      (position) => onFix(toFix(position)),
      (error) => onError(toDeviceError(error)),
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
