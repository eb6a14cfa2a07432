import type { Transaction } from '../db/db.ts';

/** The ranks are stored. */
export const RANKS = { routine: 0, urgent: 1, emergency: 2 } as const;
export type Priority = keyof typeof RANKS;

const priorities = new WeakMap<Transaction, Priority>();

/** The same transaction. Jobs that are added through it get this priority, whichever port adds them. */
export function atPriority(tx: Transaction, priority: Priority): Transaction {
  const same = { ...tx };
  priorities.set(same, priority);
  return same;
}

export function priorityOf(tx: Transaction): Priority | undefined {
  return priorities.get(tx);
}
