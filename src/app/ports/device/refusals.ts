import { t } from '../../../contract/language/words.ts';
import { DeviceError } from './port.ts';

export const locationDenied = (): DeviceError =>
  new DeviceError('denied', t('Location is switched off for this app. You can allow it in your settings.'));

export const noPosition = (): DeviceError => new DeviceError('unavailable', t('Your position could not be found.'));

export const cameraDenied = (): DeviceError =>
  new DeviceError('denied', t('The camera is switched off for this app. You can allow it in your settings.'));
