import type { Generated, Selectable } from 'kysely';
import type { AssistStatus, AssistType, Outcome } from '../../../contract/assist.ts';
import type { ReturnReason } from '../../../contract/chat.ts';
import type { EmergencyLines } from '../../../contract/emergency.ts';
import type { EpochMs, Flag } from './core.ts';

export interface AssistTables {
  /** A region has a row once an administrator has confirmed its numbers. */
  serviceAreas: EmergencyLines & { regionId: string; serviceRadiusKm: number; confirmedAt: EpochMs };
  assistRequests: {
    id: string;
    travellerId: string;
    operatorId: string | null;
    regionId: string;
    type: AssistType;
    /** 0 for an accident or a medical emergency, which sorts it ahead. */
    isRoutine: Flag;
    note: string;
    phone: string;
    vehicle: string;
    plate: string;
    lat: number;
    lon: number;
    /** Null when the position was placed by hand. */
    accuracyM: number | null;
    status: AssistStatus;
    arrivalCode: string;
    helperName: string;
    outcome: Outcome | null;
    createdAt: EpochMs;
    acceptedAt: EpochMs | null;
    enRouteAt: EpochMs | null;
    arrivesAt: EpochMs | null;
    /** When it last went back to the queue. */
    returnedAt: EpochMs | null;
    returnReason: ReturnReason | null;
    /** When its operator last moved it on or took it, or their helper arrived. */
    operatorActedAt: EpochMs | null;
    remindedAt: EpochMs | null;
    isOverdue: Generated<Flag>;
    hasArrived: Flag | null;
    correctedAt: EpochMs | null;
    /** Null while the request is live. */
    endedAt: EpochMs | null;
    /** The server cancelled it, since nobody took it. */
    isLapsed: Generated<Flag>;
    version: number;
  };
  /** What the service report keeps of an erased request that nobody accepted. */
  missedRequests: { id: string; regionId: string; createdAt: EpochMs; endedAt: EpochMs };
  escalations: {
    conversationId: string;
    escalatedAt: EpochMs;
    operatorId: string | null;
    phone: string | null;
    /** When the traveller put the call card away. */
    dismissedAt: EpochMs | null;
  };
}

export type AssistRequestRow = Selectable<AssistTables['assistRequests']>;
