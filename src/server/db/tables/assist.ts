import type { EmergencyLines } from '../../../contract/emergency.ts';
import type { EpochMs } from './core.ts';

export interface AssistTables {
  /** A region has a row once an administrator has confirmed its numbers. */
  serviceAreas: EmergencyLines & { regionId: string; serviceRadiusKm: number; confirmedAt: EpochMs };
}
