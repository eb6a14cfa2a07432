import type { EpochMs } from './core.ts';

export interface StaffingTables {
  pushDevices: { id: string; userId: string; target: string; subscribedAt: EpochMs };
  auditLog: {
    id: string;
    at: EpochMs;
    actorId: string | null;
    action: string;
    summary: string;
    userId: string | null;
    regionId: string | null;
  };
}
