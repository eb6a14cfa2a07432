import type { Tip } from '../../../contract/tips.ts';
import type { EpochMs } from './core.ts';

export interface TipTables {
  tips: {
    id: string;
    regionId: string;
    authorId: string;
    title: string;
    body: string;
    status: Tip['status'];
    writtenAt: EpochMs;
  };
}
