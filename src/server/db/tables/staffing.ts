import type { Role } from '../../../contract/endpoint.ts';
import type { EpochMs, Flag } from './core.ts';

export interface StaffingTables {
  shifts: {
    id: string;
    userId: string | null;
    role: Role;
    regionId: string | null;
    startedAt: EpochMs;
    /** When it will lapse while it is open, and when it ended after that. */
    endsAt: EpochMs;
    isOpen: Flag;
  };
  spokenLanguages: { userId: string; language: string };
  savedReplies: { id: string; userId: string; text: string; createdAt: EpochMs };
  /** A row goes with the session that subscribed. */
  pushDevices: { id: string; userId: string; sessionId: string | null; target: string; subscribedAt: EpochMs };
  auditLog: {
    id: string;
    at: EpochMs;
    actorId: string | null;
    action: string;
    /** As JSON. Null in a row from 0.2.0 or before, which has only its English `summary`. */
    facts: string | null;
    summary: string;
    userId: string | null;
    regionId: string | null;
  };
}
