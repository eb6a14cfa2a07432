/** Something that the operator can put right. Commands print it as one line, with no stack trace. */
export class SetupError extends Error {}

export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
