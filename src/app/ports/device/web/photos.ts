import type { Device } from '../port.ts';

export const pickPhoto: Device['pickPhoto'] = (source) =>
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
