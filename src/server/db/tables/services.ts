import type { EpochMs } from './core.ts';

export interface ServiceTables {
  /** Linked to no user. */
  geocoderReplies: { key: string; reply: string; expiresAt: EpochMs };
  /** When an outside service may next be called, by any server. */
  turns: { name: string; freeAt: EpochMs };
  /** What a Twilio conversation should become. The lists are JSON. */
  channels: {
    id: string;
    members: string;
    /** Null while Twilio's own list is unknown or being changed. */
    confirmedMembers: string | null;
    unsent: string;
    /** Names the one job that may work on it. */
    runId: string | null;
  };
}
