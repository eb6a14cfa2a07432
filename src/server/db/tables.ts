import type { AccountTables } from './tables/account.ts';
import type { AssistTables } from './tables/assist.ts';
import type { ChatTables } from './tables/chat.ts';
import type { CoreTables } from './tables/core.ts';
import type { EditingTables } from './tables/editing.ts';
import type { ExploreTables } from './tables/explore.ts';
import type { FeedTables } from './tables/feed.ts';
import type { MapTables } from './tables/map.ts';
import type { MediaTables } from './tables/media.ts';
import type { RegionTables } from './tables/regions.ts';
import type { ServiceTables } from './tables/services.ts';
import type { StaffingTables } from './tables/staffing.ts';
import type { TipTables } from './tables/tips.ts';
import type { TranslationTables } from './tables/translation.ts';
import type { WalkaboutTables } from './tables/walkabouts.ts';

export type Tables = CoreTables &
  RegionTables &
  AccountTables &
  MediaTables &
  ChatTables &
  ServiceTables &
  FeedTables &
  AssistTables &
  StaffingTables &
  ExploreTables &
  EditingTables &
  MapTables &
  TipTables &
  TranslationTables &
  WalkaboutTables;
