import type { Api } from '../../contract/client.ts';
import type { PublicSettings } from '../../contract/system.ts';
import type { Device } from '../ports/device/port.ts';
import type { Identity } from '../ports/identity/port.ts';
import type { Realtime } from '../ports/realtime/port.ts';
import type { Connection } from './connection.ts';
import type { Saved } from './saved.ts';

/** What the app works with, signed in or not. `main.tsx` chooses the adapters. */
export interface Services {
  /** Nothing may assume the page's own origin, which differs on a phone. */
  serverUrl: string;
  settings: PublicSettings;
  api: Api;
  connection: Connection;
  identity: Identity;
  realtime: Realtime;
  device: Device;
  /** Content that belongs to no one user, and outlasts a sign-out. */
  savedShared: Saved;
}
