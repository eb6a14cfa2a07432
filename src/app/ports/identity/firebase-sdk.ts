import { initializeApp } from 'firebase/app';
import {
  type Auth,
  confirmPasswordReset,
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  inMemoryPersistence,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
  updatePassword,
  verifyPasswordResetCode,
} from 'firebase/auth';
import type { FirebaseSettings } from '../../../contract/system/providers.ts';
import type { Credentials } from './port.ts';
import type { Tokens } from './tokens.ts';

export interface FirebaseSdk {
  signUp(credentials: Credentials): Promise<Tokens>;
  signIn(credentials: Credentials): Promise<Tokens>;
  changePassword(current: Credentials, password: string): Promise<Tokens>;
  requestReset(email: string): Promise<void>;
  checkReset(code: string): Promise<string>;
  resetPassword(code: string, password: string): Promise<Tokens>;
}

/** Not `getAuth`, whose popup support loads a script from Google and hangs under Capacitor on iOS. */
function openAuth({ projectId, apiKey, emulatorUrl }: FirebaseSettings): Auth {
  const auth = initializeAuth(initializeApp({ projectId, apiKey }), { persistence: inMemoryPersistence });
  if (emulatorUrl) connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  return auth;
}

export function openSdk(settings: FirebaseSettings): FirebaseSdk {
  const auth = openAuth(settings);

  async function takeTokens({ user }: UserCredential): Promise<Tokens> {
    const tokens = { token: await user.getIdToken(), refreshToken: user.refreshToken };
    await signOut(auth);
    return tokens;
  }

  const signIn: FirebaseSdk['signIn'] = ({ email, password }) =>
    signInWithEmailAndPassword(auth, email, password).then(takeTokens);

  return {
    signIn,
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password).then(takeTokens),
    async changePassword({ email, password: current }, password) {
      await updatePassword((await signInWithEmailAndPassword(auth, email, current)).user, password);
      return signIn({ email, password });
    },
    requestReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
        // Older projects tell who has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      }),
    checkReset: (code) => verifyPasswordResetCode(auth, code),
    async resetPassword(code, password) {
      const email = await verifyPasswordResetCode(auth, code);
      await confirmPasswordReset(auth, code, password);
      return signIn({ email, password });
    },
  };
}
