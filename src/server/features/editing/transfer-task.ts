import {
  type ImportOptions,
  type ImportReport,
  MAX_LISTING_FILE_BYTES,
  type RowsSaved,
} from '../../../contract/editing.ts';
import { openDatabase } from '../../db/open.ts';
import { createLog } from '../../log.ts';
import { readUpTo } from '../../read-up-to.ts';
import type { Settings } from '../../settings.ts';
import type { Task } from '../../subprocess/run.ts';
import { importListings } from './transfer.ts';

/** A reply with every row of a wrong file would stall the server and the screen. The command prints them all. */
const MAX_REMARKS = 1000;

export interface Transfer {
  settings: Settings;
  regionId: string;
  options: ImportOptions & { importerId: string };
}

/** The file comes on standard input. */
export const run: Task<Transfer, ImportReport, RowsSaved> = async ({ settings, regionId, options }, onSaved) => {
  const bytes = await readUpTo(process.stdin, MAX_LISTING_FILE_BYTES);
  const db = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  try {
    const { problems, warnings, ...report } = await importListings(db, regionId, bytes, options, onSaved);
    return { ...report, problems: problems.slice(0, MAX_REMARKS), warnings: warnings.slice(0, MAX_REMARKS) };
  } finally {
    await db.close();
  }
};
