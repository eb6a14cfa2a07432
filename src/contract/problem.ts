import * as z from 'zod';
import { msg, type Words } from './language/words.ts';

export const ProblemBody = z.object({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type ProblemBody = z.infer<typeof ProblemBody>;
export type FieldError = NonNullable<ProblemBody['errors']>[number];

/** A string is in its reader's language already, as when it came from the server. */
type Said = string | Words;
type Description = Pick<ProblemBody, 'detail'> & { errors: FieldError[] };

const say = (said: Said): string => (typeof said === 'string' ? said : said());

/** A refusal with a stable `code` and a sentence that can be shown to the person as it is. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly errors: FieldError[];
  /** Its sentences again, in the language now in use. */
  describe: () => Description;

  constructor(status: number, code: string, detail: Said, errors: { field: string; message: Said }[] = []) {
    super(say(detail));
    this.status = status;
    this.code = code;
    this.describe = () => ({
      detail: say(detail),
      errors: errors.map(({ field, message }) => ({ field, message: say(message) })),
    });
    this.errors = this.describe().errors;
  }
}

export function fieldProblem(status: number, code: string, field: string, message: Said): Problem {
  return new Problem(status, code, message, [{ field, message }]);
}

export function invalid(field: string, message: Said): Problem {
  return fieldProblem(400, 'invalid_input', field, message);
}

export function forbidden(detail: Said = msg('Your account is not allowed to do that.')): Problem {
  return new Problem(403, 'forbidden', detail);
}

export function unauthorised(): Problem {
  return new Problem(401, 'unauthorised', msg('Please sign in again.'));
}

export function conflict(code: string, detail: Said): Problem {
  return new Problem(409, code, detail);
}

function describeIssues(issues: z.core.$ZodIssue[] = []): Description {
  const errors = issues
    .slice(0, 20)
    .map((issue) => ({ field: issue.path.join('.') || 'body', message: issue.message }));
  return { detail: errors.map(({ field, message }) => `${field}: ${message}`).join(' '), errors };
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { detail, errors } = describeIssues(result.error.issues);
  const problem = new Problem(400, 'invalid_input', detail, errors);
  // A schema words its complaints as it parses.
  problem.describe = () => describeIssues(schema.safeParse(input).error?.issues);
  throw problem;
}
