import * as z from 'zod';

/** Firebase's web API key names a project. It is no secret. */
export const FirebaseSettings = z.object({
  projectId: z.string(),
  apiKey: z.string(),
  emulatorUrl: z.string().optional(),
});
export type FirebaseSettings = z.infer<typeof FirebaseSettings>;

export function firebaseUrl(
  { emulatorUrl }: Partial<FirebaseSettings>,
  api: 'identitytoolkit' | 'securetoken',
): string {
  return `${emulatorUrl ?? 'https:/'}/${api}.googleapis.com`;
}

export const TwilioSettings = z.object({ socketUrl: z.string() });
export type TwilioSettings = z.infer<typeof TwilioSettings>;

/** Twilio names a device's user as the author of all that it sends, so only our server writes as this. */
export const TWILIO_AUTHOR = 'system';

/**
 * The attributes of a Twilio message. The event's own fields stand beside `event`, such as `kind`, `lat` and `lon`,
 * and its text is the message's body. With `fetch`, it only says that something has changed.
 */
export const TwilioAttributes = z.looseObject({ event: z.string(), fetch: z.boolean().optional() });
export type TwilioAttributes = z.infer<typeof TwilioAttributes>;

/** The event that has a user's devices get a new token, which is refused to one that was signed out. */
export const TWILIO_SESSION_EVENT = 'session';

/** Esri's key travels in every tile's address, so it is no secret either. */
export const EsriSettings = z.object({ origin: z.string(), apiKey: z.string() });
export type EsriSettings = z.infer<typeof EsriSettings>;
export const EsriMetadata = z.object({ copyrightText: z.string() });

/** The address of a style's metadata in the static basemap tiles service, or of its `tile`, given as `z/y/x`. */
export function esriUrl(
  { origin, apiKey }: EsriSettings,
  { isDark, tile }: { isDark: boolean; tile?: string },
): string {
  const style = `${origin}/arcgis/rest/services/static-basemap-tiles-service/v1/arcgis/navigation${isDark ? '-night' : ''}/static`;
  return `${style}${tile ? `/tile/${tile}` : ''}?${new URLSearchParams({ token: apiKey })}`;
}
