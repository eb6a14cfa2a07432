import * as z from 'zod';

export const ProblemBody = z.object({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type ProblemBody = z.infer<typeof ProblemBody>;
export type FieldError = NonNullable<ProblemBody['errors']>[number];

/** A refusal with a stable `code` and a sentence that can be shown to the person as it is. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly errors: FieldError[];

  constructor(status: number, code: string, detail: string, errors: FieldError[] = []) {
    super(detail);
    this.status = status;
    this.code = code;
    this.errors = errors;
  }
}

export function fieldProblem(status: number, code: string, field: string, message: string): Problem {
  return new Problem(status, code, message, [{ field, message }]);
}

export function invalid(field: string, message: string): Problem {
  return fieldProblem(400, 'invalid_input', field, message);
}

/** Also the answer for a record that the caller may not see, so that its existence stays private. */
export function notFound(what: string): Problem {
  return new Problem(404, 'not_found', `That ${what} was not found.`);
}

export function forbidden(detail = 'Your account is not allowed to do that.'): Problem {
  return new Problem(403, 'forbidden', detail);
}

export function unauthorised(): Problem {
  return new Problem(401, 'unauthorised', 'Please sign in again.');
}

export function conflict(code: string, detail: string): Problem {
  return new Problem(409, code, detail);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, 20)
    .map((issue) => ({ field: issue.path.join('.') || 'body', message: issue.message }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join(' ');
  throw new Problem(400, 'invalid_input', detail, errors);
}
