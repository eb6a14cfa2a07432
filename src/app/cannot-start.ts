import { msg, type Words } from '../contract/language/words.ts';

/** Each text of `cannot-start.html`, word for word. The phone apps' build adds their translations to that page. */
export const CANNOT_START_TEXTS: Words[] = [
  msg('Travel Assistant could not start'),
  msg('It needs version 119 or later of Android System WebView. Update that, then open this app again.'),
  msg('Update Android System WebView'),
  msg('Try to open the app anyway'),
  msg('In an emergency'),
  msg('Call the local emergency number. If you do not know it, most mobile networks connect one of these.'),
  msg('Call 112'),
  msg('Call 911'),
];
