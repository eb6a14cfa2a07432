import { fstatSync, readSync } from 'node:fs';
import type { ImportOptions, ImportReport, RowsSaved } from '../../../contract/editing.ts';
import { openDatabase } from '../../db/open.ts';
import { createLog } from '../../log.ts';
import type { Settings } from '../../settings.ts';
import type { Task } from '../../subprocess/run.ts';
import { importListings } from './transfer.ts';

/** A reply with every row of a wrong file would stall the server and the screen. The command prints them all. */
const MAX_REMARKS = 1000;
const STANDARD_INPUT = 0;

export interface Transfer {
  settings: Settings;
  regionId: string;
  options: ImportOptions & { importerId: string };
}

/** From its start, since the server has left the file's position at its end. */
function readStandardInput(): Buffer {
  const bytes = Buffer.alloc(fstatSync(STANDARD_INPUT).size);
  readSync(STANDARD_INPUT, bytes, 0, bytes.length, 0);
  return bytes;
}

export const run: Task<Transfer, ImportReport, RowsSaved> = async ({ settings, regionId, options }, onSaved) => {
  const bytes = readStandardInput();
  const db = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  try {
    const { problems, warnings, ...report } = await importListings(db, regionId, bytes, options, onSaved);
    return { ...report, problems: problems.slice(0, MAX_REMARKS), warnings: warnings.slice(0, MAX_REMARKS) };
  } finally {
    await db.close();
  }
};
