import { locateOutline, pinOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { areaServing } from '../../../../contract/assist.ts';
import type { ServiceArea } from '../../../../contract/emergency.ts';
import type { Position } from '../../../../contract/geo.ts';
import { joinSentences } from '../../../../contract/language/sentences.ts';
import { t } from '../../../../contract/language/words.ts';
import { centreOf } from '../../../../contract/regions.ts';
import { useUser } from '../../../runtime/context.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { OpenSettings } from '../../../ui/controls/OpenSettings.tsx';
import { Card } from '../../../ui/layout/List.tsx';
import { PositionPicker } from '../../map/index.ts';
import { Coordinates, describeSource } from '../Coordinates.tsx';
import type { Locating } from './locating.ts';

interface PositionFieldProps {
  areas: ServiceArea[];
  locating: Locating;
  pin: Position | undefined;
  onPin(pin: Position | undefined): void;
}

/** On a phone the map opens below the fold, where a pin would be placed unseen. */
function bringIntoView(picker: HTMLElement | null): void {
  picker?.scrollIntoView({ block: 'nearest' });
}

export function PositionField({ areas, locating, pin, onPin }: PositionFieldProps): ReactNode {
  const { fix, rough, trouble, isSearching } = locating;
  const browsedId = useUser().regionId;
  // Fixed when the map opens, so that a new fix does not move it under a finger.
  const [view, setView] = useState<{ centre: Position; regionId: string | undefined }>();

  function openMap(): void {
    const near = pin ?? rough;
    const area = near ? areaServing(areas, near) : areas.find(({ id }) => id === browsedId);
    setView({ centre: near ?? (area ? centreOf(area) : { lat: 0, lon: 0 }), regionId: area?.id });
  }

  function locate(): void {
    onPin(undefined);
    setView(undefined);
    locating.search();
  }

  return (
    <fieldset className="assist-group">
      <legend>{t('Where are you?')}</legend>
      <Card>
        {pin ? (
          <Coordinates of={pin} note={describeSource(null)} />
        ) : (
          <>
            {rough && (
              <Coordinates of={rough} note={fix ? describeSource(fix.accuracyM) : t('Not exact enough to send')} />
            )}
            <p role="status" className="assist-status-line">
              {isSearching && t('Finding your position…')}
              {trouble && joinSentences([trouble, t('Place a pin where you are.')])}
            </p>
            {locating.isDenied && <OpenSettings />}
          </>
        )}
        <div className="assist-pair">
          {!view && (
            <Button look={trouble && !pin ? 'main' : 'outline'} small icon={pinOutline} onClick={openMap}>
              {t('Place a pin on the map')}
            </Button>
          )}
          {(pin || !fix) && (
            <Button look="outline" small icon={locateOutline} busy={isSearching} onClick={locate}>
              {t('Use my position')}
            </Button>
          )}
        </div>
      </Card>
      {view && (
        <div ref={bringIntoView}>
          <PositionPicker {...view} value={pin} onChange={onPin} />
        </div>
      )}
    </fieldset>
  );
}
