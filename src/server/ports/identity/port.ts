import type { Role } from '../../../contract/endpoint.ts';
import type { Transaction } from '../../db/db.ts';

/** One sign-in on one device, however often its tokens are renewed. */
export interface SessionRef {
  userId: string;
  sessionId: string;
}

export interface VerifiedToken extends SessionRef {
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
  /** Refuses with 401, or with 503 when it cannot tell. Whether the session still stands is for `admits`. */
  verify(token: string): Promise<VerifiedToken>;
  /** Whether the session stands, given the `expiresAt` of its row, which is null when it has none. */
  admits(session: SessionRef, expiresAt: number | null): Promise<boolean>;
  /** The session of a genuine token, even an expired one, since a sign-out may arrive days late. */
  sessionOf(token: string): Promise<SessionRef | undefined>;
  /** Call it with the user's row locked. False if the session had ended already. */
  endSession(tx: Transaction, session: SessionRef): Promise<boolean>;
  /** Ends the user's means of signing in. Call it from a job, outside a transaction. Repeating it does no harm. */
  remove(userId: string): Promise<void>;
  /** For a new account or an old one. */
  preparePassword(password: string, account: Account): Promise<SavePassword>;
  issueResetToken(userId: string): Promise<string>;
}

/** This server checks passwords and issues tokens. */
export interface BuiltInIdentity extends AnyIdentity {
  kind: 'built-in';
  /** Takes as long when there is no such user. */
  isPassword(userId: string | undefined, password: string): Promise<boolean>;
  startSession(tx: Transaction, user: { id: string; role: Role }, deviceId?: string): Promise<Tokens>;
  /** Nothing when the token is refused. */
  refreshSession(refreshToken: string): Promise<(Tokens & { userId: string }) | undefined>;
  sessionOfRefreshToken(refreshToken: string): Promise<SessionRef | undefined>;
  /** The user whose password the token may reset, if it is still good. */
  readResetToken(token: string): Promise<string | undefined>;
}

export interface HostedSignIn extends Account {
  sessionId: string;
  name: string | undefined;
  signedInAt: number;
  /** The provider refuses earlier sign-ins, as it does after a new password. */
  validFrom: number;
}

/** The app signs in with a provider, and this server never sees what people type. */
export interface HostedIdentity extends AnyIdentity {
  kind: 'hosted';
  /** Unlike `verify`, it asks the provider whether the account still stands. */
  readSignIn(token: string): Promise<HostedSignIn>;
  /** Unlike `admits`, it does not count the session as a device in use. */
  hasEnded(session: SessionRef): Promise<boolean>;
  /** Has the role in the user's row copied to their later tokens. */
  shareRole(tx: Transaction, userId: string): Promise<void>;
}

export type Identity = BuiltInIdentity | HostedIdentity;
