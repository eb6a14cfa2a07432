import type { Device } from '../port.ts';

/** The browser reads the file some time after the click. */
const KEEP_MS = 60_000;

export const saveFile: Device['saveFile'] = async (name, content) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
