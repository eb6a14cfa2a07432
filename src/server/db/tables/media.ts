import type { Selectable } from 'kysely';
import type { EpochMs } from './core.ts';

export interface MediaTables {
  /** While one lasts, no stored file is removed. */
  fileHolds: { id: string; until: EpochMs };
  media: {
    id: string;
    ownerId: string | null;
    contentType: string;
    /** Set for photos alone, which are stored in several sizes. */
    width: number | null;
    height: number | null;
    colour: string | null;
    /** The kind of record that it is attached to, whose readers may read it. */
    subjectKind: string | null;
    subjectId: string | null;
    createdAt: EpochMs;
  };
}

export type MediaRow = Selectable<MediaTables['media']>;
