import type { Context } from './context.ts';
import { createEsri } from './ports/basemap/esri.ts';
import { gazetteer } from './ports/geocoder/gazetteer.ts';
import type { Geocoder } from './ports/geocoder/port.ts';
import type { HostedIdentity } from './ports/identity/port.ts';
import type { Provider } from './ports/provider.ts';
import { createFcm, type Fcm, readKeyFile } from './ports/push/fcm.ts';
import type { HostedRealtime } from './ports/realtime/port.ts';
import type { TwilioAccount } from './ports/realtime/twilio-api.ts';
import { createDeepL } from './ports/translator/deepl.ts';
import { createLibreTranslate } from './ports/translator/libretranslate.ts';
import { createOpenAi } from './ports/translator/openai.ts';
import type { Translator, TranslatorAdapter } from './ports/translator/port.ts';
import { createTranslator } from './ports/translator/translator.ts';
import type { Settings } from './settings.ts';

type Parts = Pick<Context, 'db' | 'clock' | 'jobs' | 'log'>;
type Optional<Port> = Promise<(Port & Provider) | undefined>;

export async function openFirebase(settings: Settings, parts: Parts): Optional<HostedIdentity> {
  const { FIREBASE_PROJECT_ID: projectId, FIREBASE_API_KEY: apiKey, FIREBASE_AUTH_EMULATOR_HOST: emulator } = settings;
  if (!projectId || !apiKey) return undefined;
  const { createFirebaseIdentity, loadCredential } = await import('./ports/identity/firebase.ts');
  const credential = loadCredential(emulator ? undefined : settings.GOOGLE_APPLICATION_CREDENTIALS);
  const emulatorUrl = emulator && `http://${emulator}`;
  return createFirebaseIdentity({ projectId, apiKey, emulatorUrl }, { credential }, { ...parts, settings });
}

export function twilioAccountOf(settings: Settings): TwilioAccount | undefined {
  const { TWILIO_ACCOUNT_SID: accountSid, TWILIO_SERVICE_SID: serviceSid } = settings;
  const { TWILIO_API_KEY: apiKey, TWILIO_API_SECRET: apiSecret } = settings;
  if (!accountSid || !serviceSid || !apiKey || !apiSecret) return undefined;
  const { TWILIO_REST_URL: restUrl, TWILIO_SOCKET_URL: socketUrl } = settings;
  return { accountSid, serviceSid, apiKey, apiSecret, restUrl, socketUrl };
}

export async function openTwilio(settings: Settings, parts: Parts): Optional<HostedRealtime> {
  const account = twilioAccountOf(settings);
  return account && (await import('./ports/realtime/twilio.ts')).createTwilioRealtime(account, parts);
}

export async function openNominatim({ NOMINATIM_URL, NOMINATIM_CONTACT }: Settings, parts: Parts): Optional<Geocoder> {
  if (!NOMINATIM_URL || !NOMINATIM_CONTACT) return undefined;
  const { createNominatim } = await import('./ports/geocoder/nominatim.ts');
  return createNominatim(NOMINATIM_URL, NOMINATIM_CONTACT, { ...parts, fallback: gazetteer });
}

export function openEsri(settings: Settings): Provider | undefined {
  const { ESRI_API_KEY, ESRI_URL } = settings;
  return ESRI_API_KEY ? createEsri({ origin: ESRI_URL, apiKey: ESRI_API_KEY }, settings) : undefined;
}

export function translatorAdapterOf(settings: Settings): TranslatorAdapter | undefined {
  const { TRANSLATOR: kind, TRANSLATOR_URL: url, TRANSLATOR_KEY: key, TRANSLATOR_MODEL: model } = settings;
  if (kind === 'libretranslate' && url) return createLibreTranslate(url, key);
  if (kind === 'deepl' && key) return createDeepL(key, url);
  return kind === 'openai' && url && model ? createOpenAi(url, model, key) : undefined;
}

export function openTranslator(settings: Settings, { clock }: Parts): (Translator & Provider) | undefined {
  const adapter = translatorAdapterOf(settings);
  return adapter && createTranslator(adapter, { isOwn: settings.TRANSLATOR_IS_OWN === true, clock });
}

export function openFcm({ FCM_KEY_FILE }: Settings, { clock }: Parts): Fcm | undefined {
  return FCM_KEY_FILE ? createFcm(readKeyFile(FCM_KEY_FILE), clock) : undefined;
}
