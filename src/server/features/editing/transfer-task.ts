import type { ImportOptions, ImportReport, RowsSaved } from '../../../contract/editing.ts';
import { openDatabase } from '../../db/open.ts';
import { createLog } from '../../log.ts';
import type { Settings } from '../../settings.ts';
import type { Task } from '../../subprocess/run.ts';
import { importListings } from './transfer.ts';

/** A reply with every row of a wrong file would stall the server and the screen. The command prints them all. */
const MAX_REMARKS = 1000;

export interface Transfer {
  settings: Settings;
  regionId: string;
  upload: { bytes: Buffer; options: ImportOptions & { importerId: string } };
}

export const run: Task<Transfer, ImportReport, RowsSaved> = async ({ settings, regionId, upload }, onSaved) => {
  const db = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  try {
    const { problems, warnings, ...report } = await importListings(db, regionId, upload.bytes, upload.options, onSaved);
    return { ...report, problems: problems.slice(0, MAX_REMARKS), warnings: warnings.slice(0, MAX_REMARKS) };
  } finally {
    await db.close();
  }
};
