import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import * as z from 'zod';
import type { Table } from '../db/schema.ts';
import type { Entry } from './archive.ts';

export const MANIFEST = 'manifest.json';
export const Manifest = z.object({ version: z.string(), createdAt: z.string(), migrations: z.array(z.string()) });
export type Manifest = z.infer<typeof Manifest>;

export interface Summary extends Omit<Manifest, 'migrations'> {
  file: string;
  rows: number;
  files: number;
}

export type Row = Record<string, unknown>;

export const mediaEntry = (key: string, bytes: Buffer): Entry => ({ name: `media/${key}`, bytes });
export const keyIn = ({ name }: Entry): string | undefined => name.match(/^media\/(\w[\w.-]*)$/)?.[1];
export const tableIn = ({ name }: Entry): string | undefined => name.match(/^tables\/(\w+)\//)?.[1];

/** Rows are JSON, which both databases read alike, with bytes as base64. */
export async function rowsEntry(table: Table, part: number, rows: Row[]): Promise<Entry> {
  for (const row of rows) {
    for (const column of table.binaryColumns) row[column] &&= (row[column] as Buffer).toString('base64');
  }
  const text = JSON.stringify(rows, table.columns);
  return { name: `tables/${table.name}/${part}.json.gz`, bytes: await promisify(gzip)(text, { level: 1 }) };
}

export async function rowsIn({ bytes }: Entry, table: Table): Promise<Row[]> {
  const rows: Row[] = JSON.parse(String(await promisify(gunzip)(bytes)));
  for (const row of rows) {
    for (const column of table.binaryColumns) {
      if (typeof row[column] === 'string') row[column] = Buffer.from(row[column], 'base64');
    }
  }
  return rows;
}
