import type { Selectable } from 'kysely';
import type { Role } from '../../../contract/endpoint.ts';
import type { EpochMs, Flag } from './core.ts';

export interface AccountTables {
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
    createdAt: EpochMs;
  };
  passwords: { userId: string; hash: string };
  sessions: { id: string; userId: string; generation: number; expiresAt: EpochMs };
}

export type UserRow = Selectable<AccountTables['users']>;
