import { createReadStream } from 'node:fs';
import type { Command } from 'commander';
import { ImportOptions, type ImportReport, MAX_LISTING_FILE_BYTES, type RowRemark } from '../../contract/editing.ts';
import { formatPosition } from '../../contract/geo.ts';
import { parseInput } from '../../contract/problem.ts';
import { exportListings, loadTransfer } from '../features/editing/index.ts';
import { readUpTo } from '../read-up-to.ts';
import { SetupError } from '../setup-error.ts';
import {
  addCommand,
  addResultCommand,
  type DataOptions,
  printResult,
  type ResultOptions,
  toTable,
  withContext,
} from './command.ts';

/** Reads one byte past the limit at most, so a pipe is held to it too. */
async function readWithinLimit(path: string): Promise<Buffer> {
  const bytes = await readUpTo(createReadStream(path), MAX_LISTING_FILE_BYTES + 1).catch(({ code }) => {
    throw new SetupError(`Cannot read ${path} (${code === 'ENOENT' ? 'no such file' : code}).`);
  });
  if (bytes.length <= MAX_LISTING_FILE_BYTES) return bytes;
  throw new SetupError(`${path} is larger than the limit of ${MAX_LISTING_FILE_BYTES / 1e6} MB.`);
}

function describeRemarks(title: string, remarks: RowRemark[]): string[] {
  const lines = remarks.map(({ where, name, reason }) => `  ${where}${name && ` (${name})`}: ${reason}`);
  return lines.length > 0 ? [title, ...lines] : [];
}

function describe(report: ImportReport): string[] {
  const { dryRun, added, updated, unchanged, skipped, heldBack, preview } = report;
  const rows = preview.map((row) => [
    row.where,
    row.outcome === 'added' ? 'add' : `update ${row.changes.join(', ')}`,
    row.name,
    row.type ? `${row.category} (${row.type})` : row.category,
    formatPosition(row),
    row.hours,
    row.phone,
  ]);
  const table = toTable([['FROM', 'CHANGE', 'NAME', 'CATEGORY', 'POSITION', 'HOURS', 'PHONE'], ...rows]);
  const hidden = added + updated - rows.length;
  return [
    ...(dryRun && rows.length > 0 ? [...table, ...(hidden > 0 ? [`…and ${hidden} more.`] : []), ''] : []),
    ...report.notes,
    ...describeRemarks('Worth checking:', report.warnings),
    ...describeRemarks('Skipped:', report.problems),
    ...(heldBack > 0 ? [`Rows held back for editors’ changes: ${heldBack}. With --overwrite, the file wins.`] : []),
    dryRun
      ? `Dry run, nothing was saved: ${added} to add, ${updated} to update, ${unchanged} unchanged, ${skipped} skipped.`
      : `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped.`,
  ];
}

export function addListingsCommands(program: Command): void {
  const listings = program.command('listings').description('Import and export a region’s listings');

  addResultCommand(listings, 'import <file>', 'Add and update listings from CSV, XLSX, KML, KMZ, GPX or GeoJSON')
    .requiredOption('--region <id>', 'the region, as “region list” shows it')
    .option('--dry-run', 'show what would change, and save nothing')
    .option('--category <name>', 'for rows with none of their own: food, stay, shop, sight, transport or health')
    .option('--overwrite', 'let the file win over editors’ later changes, and bring deleted listings back')
    .option('--encoding <name>', 'of a CSV file that is not Unicode, such as windows-1252')
    .action(async (path: string, options: ResultOptions & { region: string }) => {
      const choices = parseInput(ImportOptions, options);
      const [bytes, { importListings }] = await Promise.all([readWithinLimit(path), loadTransfer()]);
      await withContext(options, async ({ db }) => {
        const report = await importListings(db, options.region, bytes, choices);
        printResult(options, report, describe(report));
        if (report.added + report.updated + report.unchanged === 0) process.exitCode = 1;
      });
    });

  addCommand(listings, 'export', 'Write a region’s listings to standard output, as CSV')
    .requiredOption('--region <id>', 'the region, as “region list” shows it')
    .action((options: DataOptions & { region: string }) =>
      withContext(options, async ({ db }) => {
        // A reader such as `head` may stop early.
        process.stdout.on('error', ({ code }) => process.exit(code === 'EPIPE' ? 0 : 1));
        process.stdout.write(await exportListings(db.sql, options.region));
      }),
    );
}
