import { difference, isEqual, union } from 'es-toolkit';
import { diff3Merge } from 'node-diff3';

export type Choice = 'mine' | 'theirs' | 'both';

/** A field that both editors changed, and the parts of it that differ. */
export interface Clash<Values> {
  field: keyof Values;
  mine: unknown;
  theirs: unknown;
}

function mergeLists(base: unknown[], mine: unknown[], theirs: unknown[]): unknown[] {
  return difference(union(mine, difference(theirs, base)), difference(base, theirs));
}

/** Changes to different lines are both kept. */
function mergeLines(
  base: string,
  mine: string,
  theirs: string,
  choice: Choice,
): Record<'text' | 'mine' | 'theirs', string> & { isClean: boolean } {
  const parts = diff3Merge(mine.split('\n'), base.split('\n'), theirs.split('\n'), { excludeFalseConflicts: true });
  const clashes = parts.flatMap(({ conflict }) => conflict ?? []);
  const lines = parts.flatMap(({ ok, conflict }) =>
    conflict ? [...(choice === 'theirs' ? [] : conflict.a), ...(choice === 'mine' ? [] : conflict.b)] : ok,
  );
  return {
    text: lines.join('\n'),
    mine: clashes.flatMap(({ a }) => a).join('\n'),
    theirs: clashes.flatMap(({ b }) => b).join('\n'),
    isClean: clashes.length === 0,
  };
}

/** Joins two editors' changes to `base`. A clash is settled by its entry in `choices`, or else left as mine. */
export function mergeEdits<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
  choices: Partial<Record<keyof Values, Choice>> = {},
): { merged: Values; clashes: Clash<Values>[] } {
  const clashes: Clash<Values>[] = [];

  function mergeField(field: keyof Values): unknown {
    const [was, my, their] = [base[field], mine[field], theirs[field]];
    const choice = choices[field] ?? 'mine';
    if (isEqual(my, was)) return their;
    if (isEqual(their, was) || isEqual(their, my)) return my;
    if (Array.isArray(was) && Array.isArray(my) && Array.isArray(their)) return mergeLists(was, my, their);
    if (typeof was === 'string' && typeof my === 'string' && typeof their === 'string') {
      const { text, isClean, ...sides } = mergeLines(was, my, their, choice);
      if (!isClean) clashes.push({ field, ...sides });
      return text;
    }
    clashes.push({ field, mine: my, theirs: their });
    return choice === 'theirs' ? their : my;
  }

  const fields = Object.keys(mine) as (keyof Values)[];
  return { merged: Object.fromEntries(fields.map((field) => [field, mergeField(field)])) as Values, clashes };
}
