import { AppLauncher } from '@capacitor/app-launcher';
import { Share, type ShareOptions } from '@capacitor/share';
import { AndroidSettings, IOSSettings, NativeSettings } from 'capacitor-native-settings';
import { t } from '../../../../contract/language/words.ts';
import { showToast } from '../../../ui/feedback/toast.ts';
import { directionsUrl } from '../directions.ts';
import { type Device, DeviceError } from '../port.ts';
import { writePassingFile } from './files.ts';

async function openOrSay(url: string, advice: string): Promise<void> {
  const { completed } = await AppLauncher.openUrl({ url }).catch(() => ({ completed: false }));
  if (!completed) showToast(advice);
}

/** A tablet may have no dialler, and its web view would then do nothing. */
export function dial(telUrl: string): void {
  void openOrSay(
    telUrl,
    t('This device can’t make calls. Dial {number} on a phone.', { number: telUrl.replace('tel:', '') }),
  );
}

export const openDirections: Device['openDirections'] = (to, name) =>
  void openOrSay(
    directionsUrl(to, name),
    t('No maps app opened. The place is at {coordinates}.', { coordinates: `${to.lat}, ${to.lon}` }),
  );

async function openSheet(options: ShareOptions, failure: string): Promise<'shared' | 'cancelled'> {
  try {
    await Share.share(options);
    return 'shared';
  } catch (error) {
    if (/canceled/.test(String(error))) return 'cancelled';
    throw new DeviceError('unavailable', failure);
  }
}

export const share: Device['share'] = (link) =>
  openSheet(link, t('It could not be shared. The link is {url}', { url: link.url }));

/** The share sheet offers the phone's files and drives. The other app may read the file long after it closes. */
export const saveFile: Device['saveFile'] = async (name, content) => {
  const { url } = await writePassingFile(name, content);
  await openSheet({ files: [url] }, t('No app could take the file.'));
};

export const openSettings: Device['openSettings'] = () =>
  NativeSettings.open({ optionAndroid: AndroidSettings.ApplicationDetails, optionIOS: IOSSettings.App }).then(
    () => true,
    () => false,
  );
