import { IonSpinner } from '@ionic/react';
import { close, locationOutline, navigateOutline, storefrontOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import * as z from 'zod';
import { coarsen, feedApi, PlaceName } from '../../../contract/feed.ts';
import { formatDistance, type Position } from '../../../contract/geo.ts';
import { msg, t } from '../../../contract/language/words.ts';
import { hasVisibleText } from '../../../contract/values/text.ts';
import { useServices } from '../../runtime/context.ts';
import { useApi } from '../../runtime/queries.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Form, TextField, useCheckedForm } from '../../ui/forms/Form.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { type Draft, NO_PLACE } from './drafts.ts';

const Typed = z.object({ placeName: PlaceName.refine(hasVisibleText, { error: msg('Type the name of a place.') }) });

type OnPick = (place: Partial<Draft>) => void;

interface PickerProps {
  regionId: string;
  onPick: OnPick;
}

function Searching(): ReactNode {
  return (
    <p className="cluster soft" role="status">
      <IonSpinner name="crescent" aria-hidden="true" /> {t('Looking for places near you…')}
    </p>
  );
}

function Nearby({ at, regionId, onPick }: PickerProps & { at: Position }): ReactNode {
  const listings = useApi(feedApi.nearbyListings, { params: { id: regionId }, query: at });
  const area = useApi(feedApi.placeName, { query: at });
  const places = listings.data?.items ?? [];
  const areaName = area.data?.name;
  const isSearching = [listings, area].some(({ data, error }) => !data && !error);
  return (
    <>
      <List>
        {places.map(({ businessId, name, distanceM }) => (
          <Row
            key={businessId}
            icon={storefrontOutline}
            title={name}
            end={formatDistance(distanceM)}
            onClick={() => onPick({ businessId, placeName: name })}
          />
        ))}
        {areaName && (
          <Row
            icon={navigateOutline}
            tone="plain"
            title={areaName}
            detail={area.data?.attribution}
            onClick={() => onPick({ placeName: areaName, ...coarsen(at) })}
          />
        )}
      </List>
      {isSearching ? (
        <Searching />
      ) : (
        places.length === 0 && !areaName && <p className="soft">{t('No name was found for where you are.')}</p>
      )}
    </>
  );
}

function PlacePicker({ regionId, onPick }: PickerProps): ReactNode {
  const { device } = useServices();
  const [found, setFound] = useState<{ at?: Position; error?: unknown }>();
  const form = useCheckedForm(Typed, { placeName: '' }, async (typed) => onPick(typed));
  useEffect(() => {
    device.location.getFix().then(
      ({ lat, lon }) => setFound({ at: { lat, lon } }),
      (error: unknown) => setFound({ error }),
    );
  }, [device]);
  return (
    <>
      {found ? found.at && <Nearby at={found.at} regionId={regionId} onPick={onPick} /> : <Searching />}
      <Failure error={found?.error} />
      <Form form={form}>
        <TextField
          form={form}
          name="placeName"
          label={t('Or type a place')}
          hint={t('Leave out where you are staying.')}
        />
        <Button type="submit" look="outline">
          {t('Use this name')}
        </Button>
      </Form>
    </>
  );
}

export function ComposePlace({
  draft,
  regionId,
  onChange,
}: {
  draft: Draft;
  regionId: string;
  onChange: OnPick;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  function pick(place: Partial<Draft>): void {
    onChange({ ...NO_PLACE, ...place, regionId });
    setIsPicking(false);
  }
  return (
    <>
      <List>
        <Row
          icon={locationOutline}
          title={draft.placeName ?? t('Add a place')}
          detail={draft.placeName ? undefined : t('Optional')}
          onClick={() => setIsPicking(true)}
          action={draft.placeName && <IconButton icon={close} label={t('Remove place')} onClick={() => pick({})} />}
        />
      </List>
      <Sheet title={t('Where is it?')} isOpen={isPicking} onClose={() => setIsPicking(false)}>
        <PlacePicker regionId={regionId} onPick={pick} />
      </Sheet>
    </>
  );
}
