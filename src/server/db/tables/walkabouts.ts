import type { Selectable } from 'kysely';
import type { EpochMs } from './core.ts';

export interface WalkaboutTables {
  walkabouts: {
    id: string;
    regionId: string;
    /** Set for a private walk, which its owner alone may read. */
    ownerId: string | null;
    /** Rises with every change. */
    revision: number;
    publishedRevision: number | null;
    createdAt: EpochMs;
    /** JSON, as are the two below. Lists read this alone. */
    summary: string | null;
    draft: string;
    published: string | null;
  };
}

export type WalkaboutRow = Selectable<WalkaboutTables['walkabouts']>;
