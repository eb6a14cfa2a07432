import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { Semaphore } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { fieldProblem, invalid, Problem } from '../../contract/problem.ts';
import { callerOf } from './network.ts';
import type { Upload } from './route.ts';

const MULTIPART_OVERHEAD_BYTES = 16_384;
const MAX_UPLOADS_PER_CALLER = 16;
/** For each endpoint, so that long recordings hold up no photo. */
const MAX_IN_MEMORY = 4;
const RESERVED_SHARE = 1 / 20;
const MAX_RESERVED_BYTES = 2e9;

export type TakeUpload = <Answer>(request: FastifyRequest, use: (file: Upload) => Promise<Answer>) => Promise<Answer>;

function tooLarge(maxBytes: number): Problem {
  return fieldProblem(413, 'too_large', 'file', `The file is larger than the limit of ${maxBytes / 1e6} MB.`);
}

function incomplete(): Problem {
  return invalid('file', 'Send the whole file as multipart form data, in the field `file`.');
}

/** The end of the disk is kept for the database, so that however many accounts upload, help can still be called. */
async function refuseWhenNearlyFull(folder: string): Promise<void> {
  const { bavail, blocks, bsize } = await statfs(folder);
  if (bavail * bsize >= Math.min(blocks * bsize * RESERVED_SHARE, MAX_RESERVED_BYTES)) return;
  throw new Problem(507, 'storage_full', 'The server has no room for more files. Text can still be sent.');
}

/** It has no name once it is open, so not even a crash leaves it behind. */
async function openScratchFile(folder: string): Promise<FileHandle> {
  const path = join(folder, `.upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

async function receive(
  request: FastifyRequest,
  maxBytes: number,
  scratch: FileHandle,
): Promise<{ filename: string; sizeBytes: number }> {
  // The parser would wait for ever for a caller who has left already.
  if (request.raw.destroyed) throw incomplete();
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file' || part.file.destroyed) throw incomplete();
  const { file, filename } = part;
  let sizeBytes = 0;
  try {
    for await (const piece of file) {
      await scratch.appendFile(piece);
      sizeBytes += piece.length;
      if (file.truncated) break;
    }
  } catch (error) {
    const isOurDisk = (error as NodeJS.ErrnoException).syscall === 'write';
    throw isOurDisk ? error : incomplete();
  }
  if (file.truncated) throw tooLarge(maxBytes);
  return { filename, sizeBytes };
}

/** A file waits on disk until it is whole and has its turn, so slow or many uploads take no memory. */
export function createUploads(folder: string, maxBytes: number): TakeUpload {
  const turns = new Semaphore(MAX_IN_MEMORY);
  const underWay = new Map<string, number>();

  function count(caller: string, change: number): number {
    const total = (underWay.get(caller) ?? 0) + change;
    if (total > 0) underWay.set(caller, total);
    else underWay.delete(caller);
    return total;
  }

  return async (request, use) => {
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge(maxBytes);
    const caller = callerOf(request);
    let scratch: FileHandle | undefined;
    try {
      if (count(caller, 1) > MAX_UPLOADS_PER_CALLER) {
        throw new Problem(429, 'too_many_requests', 'Too many uploads at once. Wait for the others to finish.');
      }
      await refuseWhenNearlyFull(folder);
      scratch = await openScratchFile(folder);
      const { filename, sizeBytes } = await receive(request, maxBytes, scratch);
      await turns.acquire();
      try {
        const { buffer } = await scratch.read(Buffer.alloc(sizeBytes), 0, sizeBytes, 0);
        return await use({ bytes: buffer, filename });
      } finally {
        turns.release();
      }
    } finally {
      count(caller, -1);
      await scratch?.close();
    }
  };
}
