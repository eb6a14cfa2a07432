import { memo, type ReactNode } from 'react';

/**
 * Decoration: the text or label beside it carries the meaning. `icon` is one of Ionicons, a `data:` address that holds
 * its SVG. IonIcon would cost a shadow root and a parse for each, which long lists cannot afford.
 */
export const Icon = memo(function Icon({ icon }: { icon: string }): ReactNode {
  // biome-ignore lint/security/noDangerouslySetInnerHtml: icons are constants of the app's own code
  return <i className="icon" aria-hidden="true" dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<')) }} />;
});
