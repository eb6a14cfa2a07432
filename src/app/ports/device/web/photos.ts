import type { Device } from '../port.ts';
import { cameraDenied } from '../refusals.ts';

const chooseFile: Device['pickPhoto'] = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*,.heic,.heif',
      hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    function finish(): void {
      resolve(input.files?.[0]);
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the events of an input that is not in the page.
    document.body.append(input);
    input.click();
  });

async function isCameraDenied(): Promise<boolean> {
  // Some browsers do not know this permission by name.
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'denied';
}

export const pickPhoto: Device['pickPhoto'] = async (source) => {
  if (source === 'camera' && (await isCameraDenied())) throw cameraDenied();
  return chooseFile(source);
};
