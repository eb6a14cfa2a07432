import { SECOND_MS } from '../clock.ts';
import { withDeadline } from '../deadline.ts';
import type { Settings } from '../settings.ts';
import { SetupError } from '../setup-error.ts';

export type AppAddresses = Pick<Settings, 'PUBLIC_URL' | 'ANDROID_APP_ID' | 'APPLE_APP_ID'>;
/** Tries a key with these request options. It resolves with why the key was refused, if it was. */
export type TryKey = (from: RequestInit) => Promise<string | undefined>;

const TRY_DEADLINE_MS = 10 * SECOND_MS;

/** WebKit sends a Referer only from http and https pages, and the iPhone app's page is at `capacitor://localhost`. */
const PHONE_APPS = [
  {
    setting: 'APPLE_APP_ID',
    referrer: '',
    fault: 'The iPhone app sends no referrer, and is refused. To serve it, remove the key’s list of referrers.',
  },
  {
    setting: 'ANDROID_APP_ID',
    referrer: 'https://localhost',
    fault: 'The Android app is refused. To serve it, add https://localhost to the key’s referrers.',
  },
] as const;

/**
 * Tries a key that the apps use, as each of them would. A refused phone app is a failure where the settings name it,
 * and otherwise a remark, with which this resolves.
 */
export async function tryFromEachApp(apps: AppAddresses, keyName: string, tryKey: TryKey): Promise<string[]> {
  const from = (referrer = ''): Promise<string | undefined> =>
    withDeadline(TRY_DEADLINE_MS, (signal) => tryKey({ referrer, referrerPolicy: 'origin', signal }));
  const refusal = await from(apps.PUBLIC_URL);
  if (refusal) throw new SetupError(refusal);
  const remarks = [];
  for (const { setting, referrer, fault } of PHONE_APPS) {
    if (!(await from(referrer))) continue;
    if (apps[setting]) throw new SetupError(`${keyName} is restricted by referrer. ${fault}`);
    remarks.push(fault);
  }
  return remarks;
}
