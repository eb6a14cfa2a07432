import { IonSpinner } from '@ionic/react';
import { cameraOutline, imageOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { PhotoAlt } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { checkPhotoSize, PHOTO_SIZES_PX } from '../../../contract/media.ts';
import { DeviceError } from '../../ports/device/port.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useIsOnline, useServices, useSession } from '../../runtime/context.ts';
import { usePrivatePhoto } from '../../runtime/private-photo.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Field } from '../../ui/forms/Form.tsx';
import { type Composition, createCompositions } from './compositions.ts';
import { type Draft, NO_PHOTO, pickPhotoFor } from './drafts.ts';

interface ComposePhotoProps {
  screen: string;
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
  composition: Composition;
}

function CameraDenied(): ReactNode {
  const { device } = useServices();
  const [cannotOpen, setCannotOpen] = useState(false);
  const open = (
    <Button small look="quiet" onClick={() => void device.openSettings().then((opened) => setCannotOpen(!opened))}>
      {t('Open settings')}
    </Button>
  );
  return (
    <Notice tone="caution" icon={cameraOutline} role="alert" action={!cannotOpen && open}>
      {cannotOpen
        ? t('In your browser, tap the icon beside this page’s address, open its permissions and allow the camera.')
        : t('The camera is switched off for this app. You can still choose a photo, or post without one.')}
    </Notice>
  );
}

function Uploaded({
  url,
  draft,
  onChange,
}: Pick<ComposePhotoProps, 'draft' | 'onChange'> & { url: string }): ReactNode {
  const source = usePrivatePhoto(url, PHOTO_SIZES_PX[1]);
  return (
    <>
      <div className="compose-photo">
        {source ? <img src={source} alt={t('Attached to this post')} /> : <Icon icon={imageOutline} />}
        <Button small icon={trashOutline} onClick={() => onChange(NO_PHOTO)}>
          {t('Remove photo')}
        </Button>
      </div>
      <Field
        label={t('Describe the photo')}
        hint={t('Optional. Read aloud to people who can’t see it.')}
        error={PhotoAlt.safeParse(draft.photoAlt).error?.issues[0]?.message}
      >
        {(control) => (
          <input
            {...control}
            dir="auto"
            value={draft.photoAlt}
            onChange={({ target }) => onChange({ photoAlt: target.value })}
          />
        )}
      </Field>
    </>
  );
}

export function ComposePhoto({ screen, composition, draft, onChange }: ComposePhotoProps): ReactNode {
  const session = useSession();
  const isOnline = useIsOnline();
  const { setPhoto } = useEngine(createCompositions);
  const { photo: waiting, photoError: failure } = composition;
  const setWaiting = (photo: Blob | null): void => setPhoto(screen, photo);
  const pick = useAction(async (source: 'camera' | 'gallery') => {
    const photo = await pickPhotoFor(session, screen, source);
    if (!photo) return;
    checkPhotoSize(photo);
    setWaiting(photo);
  });

  if (waiting) {
    const isStuck = !isOnline || failure !== undefined;
    const again = (
      <Button small look="quiet" onClick={() => setWaiting(waiting)}>
        {t('Try again')}
      </Button>
    );
    return (
      <>
        <div className="compose-photo" role="status">
          {isStuck ? <Icon icon={imageOutline} /> : <IonSpinner name="crescent" aria-hidden="true" />}
          <p className="soft">{isStuck ? t('Your photo is saved on this device.') : t('Adding your photo…')}</p>
          <Button small icon={trashOutline} onClick={() => setWaiting(null)}>
            {t('Remove photo')}
          </Button>
        </div>
        {isOnline && <Failure error={failure} action={again} />}
      </>
    );
  }
  if (draft.photoUrl) return <Uploaded url={draft.photoUrl} draft={draft} onChange={onChange} />;
  const isDenied = pick.error instanceof DeviceError && pick.error.reason === 'denied';
  return (
    <>
      <div className="compose-sources">
        <Pressable className="tiled" onClick={() => pick.run('camera')}>
          <Icon icon={cameraOutline} />
          {t('Take a photo')}
        </Pressable>
        <Pressable className="tiled" onClick={() => pick.run('gallery')}>
          <Icon icon={imageOutline} />
          {t('Choose a photo')}
        </Pressable>
      </div>
      {isDenied ? <CameraDenied /> : <Failure error={pick.error ?? failure} />}
    </>
  );
}
