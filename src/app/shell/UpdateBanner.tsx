import { sparklesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { SERVER_TIME_HEADER } from '../../contract/client.ts';
import { t } from '../../contract/language/words.ts';
import { useOptionalSession, useStore } from '../runtime/context.ts';
import type { Session } from '../runtime/session.ts';
import { createStore, type Store } from '../runtime/store.ts';
import { Button } from '../ui/controls/Button.tsx';
import { Notice } from '../ui/feedback/Notice.tsx';

/** Whether the server's page names other code than this page runs. */
async function findIfOutdated(): Promise<boolean> {
  // The query takes it past the service worker's copy.
  const page = await fetch('/index.html?latest', { cache: 'no-cache' });
  // A Wi-Fi login page or a proxy's error page lacks this header.
  if (!page.ok || !page.headers.has(SERVER_TIME_HEADER)) return false;
  const html = await page.text();
  const scripts = document.querySelectorAll<HTMLScriptElement>('script[src*="/assets/"]');
  return [...scripts].some(({ src }) => !html.includes(new URL(src).pathname));
}

/** A deployment cuts the connection, so it looks when that is back, and when the app returns to the front. */
function watchVersion({ live, ended, serverUrl }: Session): Store<boolean> {
  const isOutdated = createStore(false);
  // The phone apps carry their own files.
  if (serverUrl !== location.origin) return isOutdated;
  const look = (): void => void findIfOutdated().then(isOutdated.set, () => undefined);
  live.isConnected.subscribe(() => live.isConnected.get() && look());
  document.addEventListener('visibilitychange', () => document.hidden || look(), { signal: ended });
  return isOutdated;
}

function Offer({ session }: { session: Session }): ReactNode {
  if (!useStore(session.engine(watchVersion))) return null;
  const update = (
    <Button look="quiet" small onClick={() => location.reload()}>
      {t('Update [the app]')}
    </Button>
  );
  return (
    <Notice banner icon={sparklesOutline} action={update}>
      {t('A new version is ready.')}
    </Notice>
  );
}

/** A desk can stay open for weeks. It is offered only on a tab, so that it interrupts no chat, form or walk. */
export default function UpdateBanner({ isTab }: { isTab: boolean }): ReactNode {
  const session = useOptionalSession();
  return session && isTab && <Offer session={session} />;
}
