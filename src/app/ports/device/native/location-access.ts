import { Geolocation, type PermissionStatus } from '@capacitor/geolocation';

/** Android 12 lets a person give only their `approximate` position. `off` is the switch for the whole phone. */
export type Access = 'precise' | 'approximate' | 'none' | 'off';

let asking: Promise<Access> | undefined;

function accessOf({ location, coarseLocation }: PermissionStatus): Access {
  if (location === 'granted') return 'precise';
  return coarseLocation === 'granted' ? 'approximate' : 'none';
}

export const isGranted = (access: Access): boolean => access === 'precise' || access === 'approximate';

/** Never prompts, but waits for a prompt that is showing. */
export function checkAccess(): Promise<Access> {
  return asking ?? Geolocation.checkPermissions().then(accessOf, () => 'off');
}

/** One question at a time. Someone who chose approximate is asked again only if `needsPrecise`. */
export function askForAccess(needsPrecise = false): Promise<Access> {
  asking ??= checkAccess()
    .then((access) =>
      access === 'none' || (access === 'approximate' && needsPrecise)
        ? Geolocation.requestPermissions().then(accessOf, () => access)
        : access,
    )
    .finally(() => {
      asking = undefined;
    });
  return asking;
}
