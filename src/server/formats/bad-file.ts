import { fieldProblem, type Problem } from '../../contract/problem.ts';

/** Refuses a whole file. The message names the cause and, where there is one, the fix. */
export function badFile(message: string): Problem {
  return fieldProblem(400, 'bad_file', 'file', message);
}
