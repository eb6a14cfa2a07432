import type { Generated, Selectable } from 'kysely';
import type { Role } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import type { EpochMs, Flag } from './core.ts';

export interface AccountTables {
  blocks: { userId: string; blockedId: string };
  users: {
    id: string;
    email: string;
    displayName: string;
    role: Role;
    admin: Flag;
    regionId: string | null;
    dutyRegionId: string | null;
    available: Flag;
    /** Tokens issued earlier are refused. */
    tokensValidFrom: EpochMs;
    /** The region whose editor suspended the account. */
    suspendedIn: string | null;
    suspensionReason: string | null;
    language: Language | null;
    languageChosen: Generated<Flag>;
    createdAt: EpochMs;
  };
  passwords: { userId: string; hash: string };
  /** One for each device that is signed in. */
  sessions: {
    id: string;
    userId: string;
    generation: number;
    expiresAt: EpochMs;
    /** For a provider's sessions alone. */
    signedInAt: EpochMs | null;
    /** As in `knownDevices`, for a sign-in that came with a device's key. */
    deviceId: string | null;
  };
  /** A provider's sessions that were signed out. It goes on renewing their tokens, so they stay listed. */
  endedSessions: { id: string; userId: string };
  /** Devices that have signed in before, by a hash of the user's id and the device's key. */
  knownDevices: { id: string; userId: string; addedAt: EpochMs };
  invitations: {
    id: string;
    tokenHash: string;
    note: string;
    role: Role;
    dutyRegionId: string | null;
    admin: Flag;
    /** Null for the command line. */
    invitedBy: string | null;
    acceptedBy: string | null;
    expiresAt: EpochMs;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
