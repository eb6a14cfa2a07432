import { imageOutline, locationOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import type { Position } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';
import type { Region } from '../../../../contract/regions.ts';
import { type DraftStop, whyOutside } from '../../../../contract/walkabouts/drafts.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession } from '../../../runtime/context.ts';
import type { FieldUpload } from '../../../runtime/form-uploads.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure } from '../../../ui/feedback/Notice.tsx';
import { UploadState } from '../../../ui/forms/UploadState.tsx';
import { PositionPicker } from '../../map/index.ts';
import { StopPicture } from '../StopCard.tsx';
import { StopWordsFields } from './StopWordsFields.tsx';

interface PlaceStopProps {
  region: Region;
  centre: Position;
  initial?: Position;
  onPlace(position: Position): void;
}

export function PlaceStop({ region, centre, initial, onPlace }: PlaceStopProps): ReactNode {
  const [position, setPosition] = useState(initial);
  const error = position && whyOutside(region, t('That place'), position);
  return (
    <>
      <PositionPicker regionId={region.id} centre={centre} value={position} onChange={setPosition} error={error} />
      <Button
        disabled={!position || error !== undefined}
        onClick={() => position && onPlace({ lat: position.lat, lon: position.lon })}
      >
        {t('Use this place')}
      </Button>
    </>
  );
}

interface StopFormProps {
  region: Region;
  stop: DraftStop;
  audio: FieldUpload;
  picture: FieldUpload;
  onChange(changes: Partial<DraftStop>): void;
  onRemove(): void;
  onDone(): void;
}

export function StopForm({ region, stop, audio, picture, onChange, onRemove, onDone }: StopFormProps): ReactNode {
  const { device } = useSession();
  const [isMoving, setIsMoving] = useState(false);
  const pickPicture = useAction(async () => {
    const file = await device.pickPhoto('gallery');
    if (file) picture.add(file);
  });
  function moveTo(position: Position): void {
    onChange(position);
    setIsMoving(false);
  }
  if (isMoving) return <PlaceStop region={region} centre={stop} initial={stop} onPlace={moveTo} />;
  return (
    <>
      <StopWordsFields words={stop} audio={audio} onChange={onChange} />
      {stop.imageUrl && <StopPicture url={stop.imageUrl} title={t('The stop’s picture')} />}
      <UploadState upload={picture} />
      <Failure error={pickPicture.error} />
      <div className="cluster">
        <Button
          look="quiet"
          small
          icon={imageOutline}
          busy={pickPicture.isBusy}
          onClick={stop.imageUrl ? () => onChange({ imageUrl: null }) : pickPicture.run}
        >
          {stop.imageUrl ? t('Remove the picture') : t('Add a picture')}
        </Button>
        <Button look="quiet" small icon={locationOutline} onClick={() => setIsMoving(true)}>
          {t('Move [verb: move a stop on the map]')}
        </Button>
        <Button look="quiet" small icon={trashOutline} onClick={onRemove}>
          {t('Remove')}
        </Button>
      </div>
      <Button onClick={onDone}>{t('Done')}</Button>
    </>
  );
}
