import {
  arrowBack,
  arrowForward,
  arrowUndoOutline,
  chevronBack,
  chevronForward,
  enterOutline,
  logOutOutline,
  send,
} from 'ionicons/icons';
import { memo, type ReactNode } from 'react';

/** These point along the line of text, so they turn round with it, except inside `dir="ltr"`. */
const POINTING = [
  arrowBack,
  arrowForward,
  arrowUndoOutline,
  chevronBack,
  chevronForward,
  enterOutline,
  logOutOutline,
  send,
];

/**
 * Decoration: the text or label beside it carries the meaning. `icon` is one of Ionicons, a `data:` address that holds
 * its SVG. IonIcon would cost a shadow root and a parse for each, which long lists cannot afford.
 */
export const Icon = memo(function Icon({ icon }: { icon: string }): ReactNode {
  const className = POINTING.includes(icon) ? 'icon icon-pointing' : 'icon';
  const drawing = { __html: icon.slice(icon.indexOf('<')) };
  // biome-ignore lint/security/noDangerouslySetInnerHtml: icons are constants of the app's own code
  return <i className={className} aria-hidden="true" dangerouslySetInnerHTML={drawing} />;
});
