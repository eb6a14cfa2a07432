import { randomUUID } from 'node:crypto';
import { type AppOptions, type Credential, cert, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import * as z from 'zod';
import { msg } from '../../../contract/language/words.ts';
import { fieldProblem, Problem } from '../../../contract/problem.ts';
import { type FirebaseSettings, firebaseUrl } from '../../../contract/system/providers.ts';
import type { Clock } from '../../clock.ts';
import type { Db } from '../../db/db.ts';
import { defineJob, type Jobs } from '../../jobs/jobs.ts';
import { reasonOf, SetupError } from '../../setup-error.ts';
import type { Provider } from '../provider.ts';
import type { AppAddresses } from '../referrers.ts';
import { checkFirebase } from './firebase-check.ts';
import { createFirebaseSessions } from './firebase-sessions.ts';
import { answerOf, createVerifier, readSignIn, sessionOf } from './firebase-tokens.ts';
import type { HostedIdentity } from './port.ts';

type SdkError = Error & { code?: string };

interface Parts {
  db: Db;
  clock: Clock;
  jobs: Jobs;
  settings: AppAddresses;
}

/** Always explicit, since the SDK would otherwise go looking for a cloud's metadata server. */
export function loadCredential(keyFile: string | undefined): Credential {
  if (!keyFile) return { getAccessToken: async () => ({ access_token: 'owner', expires_in: 3600 }) };
  try {
    return cert(keyFile);
  } catch {
    throw new SetupError('GOOGLE_APPLICATION_CREDENTIALS must name the JSON key file of a Firebase service account.');
  }
}

function unlessMissing(error: SdkError): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
}

function explain(error: SdkError): never {
  if (error.code === 'auth/email-already-exists') {
    throw fieldProblem(
      409,
      'email_taken',
      'email',
      msg(
        'Firebase has an account with this address. If its owner cannot sign in here with it, delete it in the Firebase console and try again.',
      ),
    );
  }
  throw new Problem(503, 'firebase_failed', msg('Firebase did not do it: {reason}', { reason: reasonOf(error) }));
}

export function createFirebaseIdentity(
  settings: FirebaseSettings,
  access: Pick<AppOptions, 'credential' | 'httpAgent'>,
  { db, clock, jobs, settings: apps }: Parts,
): HostedIdentity & Provider {
  const auth = getAuth(initializeApp({ projectId: settings.projectId, ...access }, randomUUID()));
  const rowOf = (id: string) => db.sql.selectFrom('users').selectAll().where('id', '=', id);

  const copyRole = defineJob({
    kind: 'firebase-role',
    payload: z.string(),
    async run(_ctx, userId) {
      // Looks again after writing, since the role may have changed meanwhile.
      for (;;) {
        const account = await answerOf(auth.getUser(userId)).catch(unlessMissing);
        const user = await rowOf(userId).executeTakeFirst();
        if (!account || !user || account.customClaims?.role === user.role) return;
        await answerOf(auth.setCustomUserClaims(userId, { ...account.customClaims, role: user.role }));
      }
    },
  });

  return {
    kind: 'hosted',
    name: 'Firebase',
    publicSettings: { firebase: settings, canSendMail: true },
    origins: (['identitytoolkit', 'securetoken'] as const).map((api) => new URL(firebaseUrl(settings, api)).origin),
    jobs: [copyRole],
    check: () => checkFirebase(auth, settings, apps),

    verify: createVerifier(auth, clock),
    readSignIn: (token) => readSignIn(auth, token),
    sessionOf: (token) => sessionOf(auth, token),
    ...createFirebaseSessions(db, clock),

    shareRole: (tx, userId) => jobs.add(tx, copyRole, userId, { key: userId }),

    // An account that Firebase lacks is made with our id, so those from before the switch keep their history.
    async preparePassword(password, { id, email }) {
      const changed = await answerOf(auth.updateUser(id, { password })).catch(unlessMissing).catch(explain);
      if (!changed) await answerOf(auth.createUser({ uid: id, email, password })).catch(explain);
      return (tx) => jobs.add(tx, copyRole, id, { key: id });
    },

    async issueResetToken(userId) {
      const { email } = await rowOf(userId).executeTakeFirstOrThrow();
      const account = await answerOf(auth.getUser(userId)).catch(unlessMissing).catch(explain);
      if (!account) await answerOf(auth.createUser({ uid: userId, email, password: randomUUID() })).catch(explain);
      const link = await answerOf(auth.generatePasswordResetLink(account?.email ?? email)).catch(explain);
      return z.string().parse(new URL(link).searchParams.get('oobCode'));
    },

    remove: (userId) => answerOf(auth.deleteUser(userId)).catch(unlessMissing),
  };
}
