import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { fieldProblem, invalid, type Problem, parseInput } from '../../contract/problem.ts';
import type { Upload } from './route.ts';

/** PostgreSQL refuses a NUL, and both databases would change a lone surrogate. */
function refuseUnstorable(value: unknown, field: string): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) throw invalid(field, 'This holds a character that is not text.');
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, inner] of Object.entries(value)) refuseUnstorable(inner, field ? `${field}.${key}` : key);
  }
}

export function readInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const parsed = parseInput(schema, input ?? {});
  refuseUnstorable(parsed, '');
  return parsed;
}

const MULTIPART_OVERHEAD_BYTES = 16_384;

function tooLarge(maxBytes: number): Problem {
  const limit = maxBytes >= 1e9 ? `${maxBytes / 1e9} GB` : `${maxBytes / 1e6} MB`;
  return fieldProblem(413, 'too_large', 'file', `The file is larger than the limit of ${limit}.`);
}

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge(maxBytes);
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 } });
    if (part?.fieldname === 'file') return { bytes: await part.toBuffer(), filename: part.filename };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge(maxBytes);
  }
  throw invalid('file', 'Send the whole file as multipart form data, in the field `file`.');
}
