import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Mutex, once, partial, Semaphore } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { msg } from '../../contract/language/words.ts';
import { fieldProblem, invalid, Problem } from '../../contract/problem.ts';
import { hasRoom, whileThereIsRoom } from '../disk.ts';
import { callerOf } from './network.ts';
import type { Upload } from './route.ts';

const MULTIPART_OVERHEAD_BYTES = 16_384;
const MAX_UPLOADS_PER_CALLER = 16;
/** For each endpoint, so that long recordings hold up no photo. */
const MAX_IN_MEMORY = 4;

export type TakeUpload = <Answer>(request: FastifyRequest, use: (file: Upload) => Promise<Answer>) => Promise<Answer>;

function tooLarge(maxBytes: number): Problem {
  return fieldProblem(
    413,
    'too_large',
    'file',
    msg('The file is larger than the limit of {max} MB.', { max: maxBytes / 1e6 }),
  );
}

function incomplete(): Problem {
  return invalid('file', msg('Send the whole file as multipart form data, in the field `file`.'));
}

function full(): Problem {
  return new Problem(507, 'storage_full', msg('The server has no room for more files. Text can still be sent.'));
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
  folder: string,
): Promise<{ filename: string; sizeBytes: number }> {
  // The parser would wait for ever for a caller who has left already.
  if (request.raw.destroyed) throw incomplete();
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file' || part.file.destroyed) throw incomplete();
  const { file, filename } = part;
  let sizeBytes = 0;
  try {
    for await (const piece of whileThereIsRoom(folder, file, full)) {
      await scratch.appendFile(piece);
      sizeBytes += piece.length;
      if (file.truncated) break;
    }
  } catch (error) {
    const isOurDisk = error instanceof Problem || (error as NodeJS.ErrnoException).syscall === 'write';
    throw isOurDisk ? error : incomplete();
  }
  if (file.truncated) throw tooLarge(maxBytes);
  return { filename, sizeBytes };
}

async function moveIntoMemory(scratch: FileHandle, sizeBytes: number): Promise<Buffer> {
  const { buffer } = await scratch.read(Buffer.alloc(sizeBytes), 0, sizeBytes, 0);
  // Which makes room for the copy that is stored.
  await scratch.close();
  return buffer;
}

/**
 * A file waits on disk until it is whole and has its turn, so slow or many uploads take no memory. A caller has one
 * turn at a time, so nobody waits behind more than one file of anybody else.
 */
export function createUploads(folder: string, maxBytes: number): TakeUpload {
  const turns = new Semaphore(MAX_IN_MEMORY);
  const callers = new Map<string, { underWay: number; line: Mutex }>();

  /** Resolves with the function that ends the turn. */
  async function waitForTurn(line: Mutex): Promise<() => void> {
    await line.acquire();
    await turns.acquire();
    return once(() => {
      turns.release();
      line.release();
    });
  }

  return async (request, use) => {
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge(maxBytes);
    const name = callerOf(request);
    const caller = callers.get(name) ?? { underWay: 0, line: new Mutex() };
    callers.set(name, caller);
    let scratch: FileHandle | undefined;
    let endTurn: (() => void) | undefined;
    try {
      if (++caller.underWay > MAX_UPLOADS_PER_CALLER) {
        throw new Problem(429, 'too_many_requests', msg('Too many uploads at once. Wait for the others to finish.'));
      }
      if (!(await hasRoom({ path: folder, bytes: 0 }))) throw full();
      scratch = await openScratchFile(folder);
      const { filename, sizeBytes } = await receive(request, maxBytes, scratch, folder);
      endTurn = await waitForTurn(caller.line);
      return await use({
        fd: scratch.fd,
        filename,
        read: partial(moveIntoMemory, scratch, sizeBytes),
        release: endTurn,
      });
    } finally {
      endTurn?.();
      if (--caller.underWay === 0) callers.delete(name);
      await scratch?.close();
    }
  };
}
