import type { Selectable } from 'kysely';
import type { Report } from '../../../contract/safety.ts';
import type { EpochMs, Flag } from './core.ts';

interface Content {
  text: string;
  photoUrl: string | null;
  photoAlt: string;
  placeName: string | null;
}

export interface FeedTables {
  posts: Content & {
    id: string;
    authorId: string;
    regionId: string;
    /** Copied from the upload, so that a page of the feed needs no join for them. */
    photoWidth: number | null;
    photoHeight: number | null;
    photoColour: string | null;
    lat: number | null;
    lon: number | null;
    businessId: string | null;
    smileCount: number;
    hidden: Flag;
    removed: Flag;
    edited: Flag;
    sample: Flag;
    /** The time of its first open report. */
    reportedAt: EpochMs | null;
    /** By its author. The row is then empty and hidden. */
    deletedAt: EpochMs | null;
    createdAt: EpochMs;
  };
  smiles: { postId: string; userId: string };
  /** With the post's content as it was reported. */
  reports: Content & {
    id: string;
    postId: string;
    /** Null once that account is deleted. */
    reporterId: string | null;
    reason: string;
    status: Report['status'];
    createdAt: EpochMs;
  };
  userReports: {
    id: string;
    userId: string;
    reporterId: string;
    regionId: string;
    about: 'user' | 'chat';
    reason: string;
    /** A JSON list of texts. */
    quotes: string;
    createdAt: EpochMs;
  };
  /** Deleted accounts with open reports or a suspension, which the stand-in holds. */
  formerAccounts: { addressHash: string; standInId: string; deletedAt: EpochMs };
}

export type PostRow = Selectable<FeedTables['posts']>;
