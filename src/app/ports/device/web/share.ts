import { t } from '../../../../contract/language/words.ts';
import { type Device, DeviceError } from '../port.ts';

export const share: Device['share'] = async (link) => {
  try {
    await navigator.share(link);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
  }
  try {
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  } catch {
    throw new DeviceError('unavailable', t('This browser cannot share or copy. The link is {url}', { url: link.url }));
  }
};
