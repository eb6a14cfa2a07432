import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import * as z from 'zod';
import { MIN_PASSWORD_LENGTH } from '../../../contract/account.ts';
import { type FirebaseSettings, firebaseUrl } from '../../../contract/system/providers.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import { type AppAddresses, type TryKey, tryFromEachApp } from '../referrers.ts';

const Refusal = z.object({ error: z.object({ message: z.string() }) });
/** What a working project answers to an address and a token that it has never seen. */
const UNKNOWN = /^(INVALID_LOGIN_CREDENTIALS|EMAIL_NOT_FOUND|INVALID_REFRESH_TOKEN)/;

/** The key can be barred from either of the two services that the app calls. */
function tryKey(settings: FirebaseSettings): TryKey {
  async function refusalOf(url: string, request: RequestInit): Promise<string | undefined> {
    const response = await fetch(`${url}?key=${settings.apiKey}`, { method: 'POST', ...request });
    const { message } = Refusal.parse(await response.json()).error;
    return UNKNOWN.test(message) ? undefined : message;
  }
  return async (from) => {
    const signIn = await refusalOf(`${firebaseUrl(settings, 'identitytoolkit')}/v1/accounts:signInWithPassword`, {
      ...from,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: `${randomUUID()}@example.org`, password: randomUUID() }),
    });
    if (signIn)
      return `Signing in is refused (${signIn}). Check FIREBASE_API_KEY, and enable Email/Password in the Firebase console.`;
    const renewal = await refusalOf(`${firebaseUrl(settings, 'securetoken')}/v1/token`, {
      ...from,
      body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: randomUUID() }),
    });
    return renewal && `Renewing a token is refused (${renewal}). Let FIREBASE_API_KEY use the Token Service API.`;
  };
}

export async function checkFirebase(auth: Auth, settings: FirebaseSettings, apps: AppAddresses): Promise<string> {
  await auth.listUsers(1).catch((error: unknown) => {
    throw new SetupError(
      `Accounts cannot be read: ${reasonOf(error)} Check FIREBASE_PROJECT_ID and GOOGLE_APPLICATION_CREDENTIALS.`,
    );
  });
  const remarks = await tryFromEachApp(apps, 'FIREBASE_API_KEY', tryKey(settings));
  if (settings.emulatorUrl) throw new SetupError('This is the emulator. Unset FIREBASE_AUTH_EMULATOR_HOST to serve.');
  const { passwordPolicyConfig: policy } = await auth.projectConfigManager().getProjectConfig();
  if (policy?.enforcementState !== 'ENFORCE' || (policy.constraints?.minLength ?? 0) < MIN_PASSWORD_LENGTH) {
    throw new SetupError(
      `Firebase's own reset page takes short passwords. In the console, require ${MIN_PASSWORD_LENGTH} characters in the password policy.`,
    );
  }
  return ['Accounts can be managed, and e-mail sign-in is on.', ...remarks].join(' ');
}
