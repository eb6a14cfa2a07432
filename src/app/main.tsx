import './configure.ts';
import './ui/theme.css';
import { createRoot } from 'react-dom/client';
import { createClient } from '../contract/client.ts';
import { withPretendPosition } from './features/demo/index.ts';
import { webDevice } from './ports/device/web/index.ts';
import { createBuiltInIdentity } from './ports/identity/built-in.ts';
import { createFirebaseIdentity } from './ports/identity/firebase.ts';
import type { Identity } from './ports/identity/port.ts';
import { createTwilioRealtime } from './ports/realtime/twilio.ts';
import { createWebSocketRealtime } from './ports/realtime/websocket.ts';
import { createConnection } from './runtime/connection.ts';
import { loadLanguage } from './runtime/language/catalogue.ts';
import { openSaved } from './runtime/saved.ts';
import type { Services } from './runtime/services.ts';
import { createSessions } from './runtime/session.ts';
import { loadSettings } from './runtime/settings.ts';
import { registerServiceWorker } from './service-worker/register.ts';
import { App } from './shell/App.tsx';

async function start(root: HTMLElement): Promise<void> {
  // Only the phone apps' page names a server.
  const phoneApp = document.querySelector<HTMLMetaElement>('meta[name=server]');
  const serverUrl = phoneApp?.content ?? location.origin;
  const connection = createConnection(serverUrl);
  const [settings] = await Promise.all([loadSettings(serverUrl, connection), loadLanguage()]);
  const real = phoneApp ? await (await import('./ports/device/native/index.ts')).openNativeDevice(phoneApp) : webDevice;
  const device = settings.demo ? withPretendPosition(real, settings.demo.pretendPosition) : real;

  const onRefused = (): void => sessions.expire();
  const api = createClient({ serverUrl, ...connection, onRefused, getToken: (refused) => identity.getToken(refused) });
  const identity: Identity = settings.firebase
    ? createFirebaseIdentity(settings.firebase, api, device.secrets, onRefused)
    : createBuiltInIdentity(api, device.secrets, onRefused);
  const realtime = settings.twilio
    ? createTwilioRealtime(settings.twilio, api)
    : createWebSocketRealtime(serverUrl, api, identity);

  const services: Services = {
    serverUrl,
    settings,
    api,
    connection,
    identity,
    realtime,
    device,
    savedShared: openSaved('shared'),
  };
  const sessions = createSessions(services);
  createRoot(root).render(<App services={{ ...services, sessions }} />);
  registerServiceWorker();
}

void start(document.getElementById('root') ?? document.body);
