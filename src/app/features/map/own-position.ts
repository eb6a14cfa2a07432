import { useEffect, useState } from 'react';
import type { Fix } from '../../ports/device/port.ts';
import { useServices } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';

export interface OwnPosition {
  fix: Fix | undefined;
  /** Asks for permission if need be. Fails with a DeviceError. */
  locate(): Promise<Fix>;
}

/** Follows the device while the map is on screen. It never prompts by itself. */
export function useOwnPosition(): OwnPosition {
  const { location } = useServices().device;
  const isShown = useIsShown();
  const [isAllowed, setIsAllowed] = useState(false);
  const [fix, setFix] = useState<Fix>();

  useEffect(() => {
    if (isShown && isAllowed) return location.watch(setFix, () => setFix(undefined));
    if (isShown) void location.isAllowed().then((isGiven) => isGiven && setIsAllowed(true));
  }, [location, isShown, isAllowed]);

  async function locate(): Promise<Fix> {
    const found = fix ?? (await location.getFix());
    setFix(found);
    setIsAllowed(true);
    return found;
  }
  return { fix, locate };
}
