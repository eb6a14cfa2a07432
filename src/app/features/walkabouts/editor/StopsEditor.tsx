import { arrowDown, arrowUp, locationOutline, searchOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { centreOf, type Region } from '../../../../contract/regions.ts';
import { MAX_STOPS, MAX_TITLE_LENGTH, TOO_MANY_STOPS } from '../../../../contract/walkabouts/drafts.ts';
import { Button, IconButton } from '../../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../../ui/layout/List.tsx';
import { Confirm, Sheet } from '../../../ui/layout/Sheet.tsx';
import { describeStop } from './describe-stop.tsx';
import { type Editing, type KeyedStop, newStop } from './editing.ts';
import { PickListing } from './PickListing.tsx';
import { PlaceStop, StopForm } from './StopForm.tsx';
import { uploadPlacesOf } from './translating.ts';

interface StopsEditorProps {
  region: Region;
  editing: Editing;
  /** The stop whose form is open. */
  openKey: string | undefined;
  onOpen(key: string | undefined): void;
}

export function StopsEditor({ region, editing, openKey, onOpen }: StopsEditorProps): ReactNode {
  const {
    edits: { stops },
    uploads,
  } = editing;
  const [sheet, setSheet] = useState<'map' | 'listing' | 'remove'>();
  const onClose = (): void => setSheet(undefined);
  const open = stops.find(({ key }) => key === openKey);
  const isFull = stops.length >= MAX_STOPS;

  function add(details: Parameters<typeof newStop>[0]): void {
    const stop = newStop(details);
    editing.change({ stops: [...stops, stop] });
    onClose();
    onOpen(stop.key);
  }

  async function removeOpen(): Promise<void> {
    for (const place of open ? uploadPlacesOf(open.key) : []) uploads.discard(place);
    editing.change({ stops: stops.filter((stop) => stop !== open) });
  }

  function mover(stop: KeyedStop, index: number, step: 1 | -1): ReactNode {
    return (
      <IconButton
        icon={step === 1 ? arrowDown : arrowUp}
        label={
          step === 1
            ? t('Move stop {number} later', { number: index + 1 })
            : t('Move stop {number} earlier', { number: index + 1 })
        }
        disabled={!stops[index + step]}
        onClick={() => editing.change({ stops: stops.toSpliced(index, 1).toSpliced(index + step, 0, stop) })}
      />
    );
  }

  return (
    <Section title={t('Stops [of a walk]')}>
      <List>
        {stops.map((stop, index) => (
          <Row
            key={stop.key}
            title={`${index + 1}. ${stop.title || t('Unnamed stop')}`}
            detail={describeStop(stop, uploads)}
            onClick={() => onOpen(stop.key)}
            action={
              <>
                {mover(stop, index, -1)}
                {mover(stop, index, 1)}
              </>
            }
          />
        ))}
      </List>
      {isFull && <p className="soft">{TOO_MANY_STOPS()}</p>}
      <div className="cluster">
        <Button look="outline" small icon={locationOutline} disabled={isFull} onClick={() => setSheet('map')}>
          {t('Add on the map')}
        </Button>
        <Button look="outline" small icon={searchOutline} disabled={isFull} onClick={() => setSheet('listing')}>
          {t('Add a listing')}
        </Button>
      </div>
      <Sheet title={t('Add a stop')} isOpen={sheet === 'map'} onClose={onClose}>
        <PlaceStop region={region} centre={stops.at(-1) ?? centreOf(region)} onPlace={add} />
      </Sheet>
      <Sheet title={t('Add a listing')} isOpen={sheet === 'listing'} onClose={onClose}>
        <PickListing
          regionId={region.id}
          near={stops.at(-1)}
          onPick={({ name, lat, lon }) => add({ title: name.slice(0, MAX_TITLE_LENGTH), lat, lon })}
        />
      </Sheet>
      {open && (
        <Sheet title={t('Stop {number}', { number: stops.indexOf(open) + 1 })} isOpen onClose={() => onOpen(undefined)}>
          <StopForm
            region={region}
            stop={open}
            audio={uploads.at(open.key, 'audio')}
            picture={uploads.at(open.key, 'picture')}
            onChange={(changes) => editing.changeStop(open.key, changes)}
            onRemove={() => setSheet('remove')}
            onDone={() => onOpen(undefined)}
          />
        </Sheet>
      )}
      <Confirm
        title={t('Remove this stop?')}
        action={t('Remove the stop')}
        isOpen={sheet === 'remove'}
        onClose={onClose}
        onConfirm={removeOpen}
      >
        {t('Its audio, transcript and picture go with it.')}
      </Confirm>
    </Section>
  );
}
