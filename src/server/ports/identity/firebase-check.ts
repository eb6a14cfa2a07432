import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import * as z from 'zod';
import { MIN_PASSWORD_LENGTH } from '../../../contract/account.ts';
import { type FirebaseSettings, firebaseUrl } from '../../../contract/providers.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';

const Refusal = z.object({ error: z.object({ message: z.string() }) });
/** What a working project answers to an address that it has never seen. */
const UNKNOWN_ACCOUNT = ['INVALID_LOGIN_CREDENTIALS', 'EMAIL_NOT_FOUND'];

async function checkSignIn(settings: FirebaseSettings, publicUrl: string | undefined): Promise<void> {
  const response = await fetch(
    `${firebaseUrl(settings, 'identitytoolkit')}/v1/accounts:signInWithPassword?key=${settings.apiKey}`,
    {
      method: 'POST',
      // A key may be restricted to the app's own site.
      referrer: publicUrl,
      referrerPolicy: 'origin',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: `${randomUUID()}@example.org`, password: randomUUID() }),
    },
  );
  const { message } = Refusal.parse(await response.json()).error;
  if (UNKNOWN_ACCOUNT.includes(message)) return;
  throw new SetupError(
    `Signing in is refused (${message}). Check FIREBASE_API_KEY, and enable Email/Password in the Firebase console.`,
  );
}

export async function checkFirebase(
  auth: Auth,
  settings: FirebaseSettings,
  publicUrl: string | undefined,
): Promise<string> {
  await auth.listUsers(1).catch((error: unknown) => {
    throw new SetupError(
      `Accounts cannot be read: ${reasonOf(error)} Check FIREBASE_PROJECT_ID and GOOGLE_APPLICATION_CREDENTIALS.`,
    );
  });
  await checkSignIn(settings, publicUrl);
  if (settings.emulatorUrl) throw new SetupError('This is the emulator. Unset FIREBASE_AUTH_EMULATOR_HOST to serve.');
  const { passwordPolicyConfig: policy } = await auth.projectConfigManager().getProjectConfig();
  if (policy?.enforcementState !== 'ENFORCE' || (policy.constraints?.minLength ?? 0) < MIN_PASSWORD_LENGTH) {
    throw new SetupError(
      `Firebase's own reset page takes short passwords. In the console, require ${MIN_PASSWORD_LENGTH} characters in the password policy.`,
    );
  }
  return 'Accounts can be managed, and e-mail sign-in is on.';
}
