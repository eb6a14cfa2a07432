import type { Proof, User } from '../../../contract/account.ts';

export interface Credentials {
  email: string;
  password: string;
}

export interface Identity {
  /** Names the user whose tokens this window uses. It never waits for the network. */
  resume(userId: string): void;
  /** Given a token that was refused, it gets a fresh one. A network failure is never a sign-out. */
  getToken(refused?: string): Promise<string | undefined>;
  signUp(details: Credentials & { displayName: string }): Promise<User>;
  signIn(credentials: Credentials): Promise<User>;
  /** Works offline too. The server is told as soon as it can be. */
  signOut(): Promise<void>;
  /** Tries those that are still waiting. It never fails. */
  sendSignOuts(): Promise<void>;
  /** Turns the typed password into the body of a call that the server guards with `confirmIdentity`. */
  prove(password: string): Promise<Proof>;
  changePassword(passwords: { currentPassword: string; password: string }): Promise<void>;
  requestReset(email: string): Promise<void>;
  /** The address of the account that the link is for. Fails with `link_expired`. */
  checkReset(token: string): Promise<string>;
  resetPassword(token: string, password: string): Promise<User>;
}
