import { useEffect, useState } from 'react';
import { faultOfFix } from '../../../../contract/assist.ts';
import { formatDistance } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import { DeviceError, type Fix } from '../../../ports/device/port.ts';
import { useServices } from '../../../runtime/context.ts';
import { messageOf } from '../../../runtime/errors.ts';
import { useNow } from '../../../runtime/now.ts';
import { useIsShown } from '../../../runtime/shown.ts';
import { followPosition } from '../../emergency/index.ts';

const AGAIN_MS = 10_000;

export interface Locating {
  /** Only a fix that a request may be sent with. */
  fix: Fix | undefined;
  /** The best there is, to aim a map or read out. */
  rough: Fix | undefined;
  /** Why there is no usable fix, once that is known. */
  trouble: string | undefined;
  isDenied: boolean;
  isSearching: boolean;
  /** Asks for the permission if need be. */
  search(): void;
}

function describeFault(fix: Fix): string | undefined {
  const fault = faultOfFix(fix, Date.now());
  if (fault === 'vague')
    return t('Your position is only known to about {distance}.', {
      distance: formatDistance(Math.ceil(fix.accuracyM / 10) * 10),
    });
  return fault && t('Your phone’s last position is too old.');
}

/** Never asks for the permission unprompted, since that question would cover the call button. */
export function useLocating(): Locating {
  const { location } = useServices().device;
  const isShown = useIsShown();
  const [searches, setSearches] = useState(0);
  const [{ rough, error, isSearching }, setState] = useState<{ rough?: Fix; error?: unknown; isSearching?: boolean }>(
    {},
  );
  useNow(AGAIN_MS);

  useEffect(() => {
    if (!isShown) return;
    let isOver = false;
    let timer: number | undefined;
    async function look(): Promise<void> {
      try {
        const found = await location.getFix();
        followPosition(found).catch(() => undefined);
        // A good fix is kept over a poor one for as long as it is fresh.
        setState((last) => ({
          rough: last.rough && !describeFault(last.rough) && describeFault(found) ? last.rough : found,
        }));
      } catch (failure) {
        setState((last) => ({ rough: last.rough, error: failure }));
        if (failure instanceof DeviceError && failure.reason === 'denied') return;
      }
      if (!isOver) timer = window.setTimeout(look, AGAIN_MS);
    }
    async function begin(): Promise<void> {
      if ((searches === 0 && !(await location.isAllowed())) || isOver) return;
      setState((last) => ({ rough: last.rough, isSearching: true }));
      await look();
    }
    begin().catch(() => undefined);
    return () => {
      isOver = true;
      clearTimeout(timer);
    };
  }, [location, isShown, searches]);

  const fault = rough && describeFault(rough);
  const fix = fault ? undefined : rough;
  const trouble = fix || isSearching ? undefined : error ? messageOf(error) : fault;
  const isDenied = error instanceof DeviceError && error.reason === 'denied';
  return {
    fix,
    rough,
    trouble,
    isDenied,
    isSearching: isSearching === true && !fix,
    search() {
      location.askForPrecise?.();
      setSearches(searches + 1);
    },
  };
}
