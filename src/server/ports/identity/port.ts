import type { Role } from '../../../contract/endpoint.ts';
import type { Transaction } from '../../db/db.ts';

export interface VerifiedToken {
  userId: string;
  issuedAt: number;
  expiresAt: number;
}

export interface Tokens {
  token: string;
  refreshToken: string;
}

/** The slow part of setting a password is done beforehand, so that no transaction waits for it. */
export type SavePassword = (tx: Transaction, userId: string) => Promise<void>;

export interface Identity {
  /** Refuses with 401, or with 503 when it cannot tell. */
  verify(token: string): Promise<VerifiedToken>;
  /** Ends the user's means of signing in. Call it from a job, outside a transaction. Repeating it does no harm. */
  remove(userId: string): Promise<void>;
  /** Saving it ends all of the user's sessions and reset links. */
  preparePassword(password: string): Promise<SavePassword>;
  /** Takes as long when there is no such user. */
  isPassword(userId: string | undefined, password: string): Promise<boolean>;
  startSession(user: { id: string; role: Role }): Promise<Tokens>;
  refreshSession(refreshToken: string): Promise<Tokens & { userId: string }>;
  endSession(refreshToken: string): Promise<void>;
  issueResetToken(userId: string): Promise<string>;
  /** The user whose password the token may reset, if it is still good. */
  readResetToken(token: string): Promise<string | undefined>;
}
