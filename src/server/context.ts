import type { Demo } from '../contract/system.ts';
import type { Clock } from './clock.ts';
import type { Db } from './db/db.ts';
import type { Feature } from './feature.ts';
import type { Jobs } from './jobs/jobs.ts';
import type { Log } from './log.ts';
import type { Geocoder } from './ports/geocoder/port.ts';
import type { Identity } from './ports/identity/port.ts';
import type { Mail } from './ports/mail/port.ts';
import type { MediaStore } from './ports/media/port.ts';
import type { Provider } from './ports/provider.ts';
import type { Push } from './ports/push/port.ts';
import type { Realtime } from './ports/realtime/port.ts';
import type { Translator } from './ports/translator/port.ts';
import type { Settings } from './settings.ts';

/** What handlers, jobs and commands work with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  jobs: Jobs;
  identity: Identity;
  realtime: Realtime;
  geocoder: Geocoder;
  /** The outside services in use. */
  providers: readonly Provider[];
  media: MediaStore;
  push: Push;
  /** For the hooks by which one feature tells those that it cannot import. */
  features: readonly Feature[];
  mail: Mail | undefined;
  translator: Translator | undefined;
  demo: Demo | undefined;
}
