import { DeviceError } from './port.ts';

export const locationDenied = (): DeviceError =>
  new DeviceError('denied', 'Location is switched off for this app. You can allow it in your settings.');

export const noPosition = (): DeviceError => new DeviceError('unavailable', 'Your position could not be found.');

export const cameraDenied = (): DeviceError =>
  new DeviceError('denied', 'The camera is switched off for this app. You can allow it in your settings.');
