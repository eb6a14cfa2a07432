import { account } from '../features/account/index.ts';
import { admin } from '../features/admin/index.ts';
import { answers } from '../features/answers/index.ts';
import { assist } from '../features/assist/index.ts';
import { chat } from '../features/chat/index.ts';
import { demo } from '../features/demo/index.ts';
import { editing } from '../features/editing/index.ts';
import { emergency } from '../features/emergency/index.ts';
import { explore } from '../features/explore/index.ts';
import { feed } from '../features/feed/index.ts';
import { language } from '../features/language/index.ts';
import { map } from '../features/map/index.ts';
import { notifications } from '../features/notifications/index.ts';
import { phrases } from '../features/phrases/index.ts';
import { privacy } from '../features/privacy/index.ts';
import { privateWalks } from '../features/private-walks/index.ts';
import { regions } from '../features/regions/index.ts';
import { safety } from '../features/safety/index.ts';
import { staffing } from '../features/staffing/index.ts';
import { tips } from '../features/tips/index.ts';
import { walkabouts } from '../features/walkabouts/index.ts';
import { part } from '../runtime/part.tsx';
import type { AppFeature } from '../runtime/slots.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';

/** Their order is the order of their parts within a slot. */
export const features: AppFeature[] = [
  demo,
  { name: 'shell', slots: { banner: OfflineBanner } },
  { name: 'update', slots: { banner: part(() => import('./UpdateBanner.tsx')) } },
  account,
  regions,
  language,
  emergency,
  staffing,
  assist,
  chat,
  phrases,
  notifications,
  explore,
  editing,
  answers,
  privateWalks,
  tips,
  safety,
  feed,
  privacy,
  walkabouts,
  map,
  admin,
];
