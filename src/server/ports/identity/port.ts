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

export interface Account {
  id: string;
  email: string;
}

/** The slow part of setting a password is done beforehand, so that no transaction waits for it. */
export type SavePassword = (tx: Transaction, userId: string) => Promise<void>;

interface AnyIdentity {
  /** Refuses with 401, or with 503 when it cannot tell. */
  verify(token: string): Promise<VerifiedToken>;
  /** Ends the user's means of signing in. Call it from a job, outside a transaction. Repeating it does no harm. */
  remove(userId: string): Promise<void>;
  /** For a new account or an old one. Saving it ends all of the user's sessions. */
  preparePassword(password: string, account: Account): Promise<SavePassword>;
  issueResetToken(userId: string): Promise<string>;
}

/** This server checks passwords and issues tokens. */
export interface BuiltInIdentity extends AnyIdentity {
  kind: 'built-in';
  /** Takes as long when there is no such user. */
  isPassword(userId: string | undefined, password: string): Promise<boolean>;
  startSession(user: { id: string; role: Role }): Promise<Tokens>;
  refreshSession(refreshToken: string): Promise<Tokens & { userId: string }>;
  endSession(refreshToken: string): Promise<void>;
  /** The user whose password the token may reset, if it is still good. */
  readResetToken(token: string): Promise<string | undefined>;
}

/** The app signs in with a provider, and this server never sees what people type. */
export interface HostedIdentity extends AnyIdentity {
  kind: 'hosted';
  /** Unlike `verify`, it asks the provider whether the account still stands. */
  readSignIn(token: string): Promise<Account & { name: string | undefined; signedInAt: number }>;
  /** Has the role in the user's row copied to their later tokens. */
  shareRole(tx: Transaction, userId: string): Promise<void>;
}

export type Identity = BuiltInIdentity | HostedIdentity;
