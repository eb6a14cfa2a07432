import { App } from '@capacitor/app';
import { Camera, CameraResultType, CameraSource, type Photo } from '@capacitor/camera';
import { t } from '../../../../contract/language/words.ts';
import { type Device, DeviceError } from '../port.ts';
import { cameraDenied } from '../refusals.ts';
import { pickPhoto as pickInWebView } from '../web/photos.ts';
import { readFile } from './files.ts';
import { stopperOf } from './listening.ts';

/** Not `takePhoto`, whose result is lost when Android ends the app to make room for the camera. */
async function takePhoto(): Promise<Blob | undefined> {
  try {
    const { path } = await Camera.getPhoto({
      source: CameraSource.Camera,
      resultType: CameraResultType.Uri,
      quality: 90,
    });
    return await readPhoto({ path });
  } catch (error) {
    // This method's failures have no codes.
    if (/cancelled/.test(String(error))) return undefined;
    if (/denied/.test(String(error))) throw cameraDenied();
    throw new DeviceError('unavailable', t('The camera could not be used. You can choose a photo instead.'));
  }
}

async function readPhoto({ path = '' }: Pick<Photo, 'path'>): Promise<Blob> {
  return new Blob([await readFile(path)], { type: 'image/jpeg' });
}

/** The web view's picker needs no access to the whole library, which the plugin would ask an iPhone for. */
export const pickPhoto: Device['pickPhoto'] = (source) => (source === 'camera' ? takePhoto() : pickInWebView(source));

/** The plugin holds the event until there is a listener. */
export const onPhotoRestored: Device['onPhotoRestored'] = (listener) =>
  stopperOf(
    App.addListener('appRestoredResult', ({ pluginId, success, data }) => {
      if (pluginId === 'Camera' && success && data) readPhoto(data).then(listener, () => undefined);
    }),
  );
