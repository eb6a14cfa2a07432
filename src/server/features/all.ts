import type { Feature } from '../feature.ts';
import { account } from './account/index.ts';
import { admin } from './admin/index.ts';
import { answers } from './answers/index.ts';
import { assist } from './assist/index.ts';
import { audio } from './audio/index.ts';
import { auditLog } from './audit/index.ts';
import { chat } from './chat/index.ts';
import { editing } from './editing/index.ts';
import { emergency } from './emergency/index.ts';
import { explore } from './explore/index.ts';
import { feed } from './feed/index.ts';
import { invitations } from './invitations/index.ts';
import { map } from './map/index.ts';
import { createMediaFeature } from './media/index.ts';
import { notifications } from './notifications/index.ts';
import { operations } from './operations/index.ts';
import { privacy } from './privacy/index.ts';
import { privateWalks } from './private-walks/index.ts';
import { realtime } from './realtime/index.ts';
import { regions } from './regions/index.ts';
import { safety } from './safety/index.ts';
import { staffing } from './staffing/index.ts';
import { createSystemFeature } from './system/index.ts';
import { tips } from './tips/index.ts';
import { translation } from './translation/index.ts';
import { walkabouts } from './walkabouts/index.ts';

const product: Feature[] = [
  account,
  realtime,
  regions,
  auditLog,
  notifications,
  // Ahead of chat, so that hooks lock a request before its conversation, as the handlers do.
  assist,
  chat,
  staffing,
  admin,
  invitations,
  emergency,
  explore,
  map,
  editing,
  audio,
  walkabouts,
  privateWalks,
  tips,
  answers,
  feed,
  translation,
  safety,
  privacy,
  operations,
];
const described: Feature[] = [...product, createMediaFeature(product)];

export const features: Feature[] = [...described, createSystemFeature(described)];
