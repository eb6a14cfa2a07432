import { isEqual } from 'es-toolkit';
import { cloudOfflineOutline, earthOutline, locationOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useId, useState } from 'react';
import { postDeleted } from '../../../contract/feed.ts';
import { sentenceGap } from '../../../contract/language/sentences.ts';
import { t } from '../../../contract/language/words.ts';
import { useEngine, useIsOnline, useUser } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { EmergencyNumbers } from '../emergency/index.ts';
import { useRegion, useRegionId } from '../regions/index.ts';
import { SuspensionNotice } from '../safety/index.ts';
import { ComposePhoto } from './ComposePhoto.tsx';
import { ComposePlace } from './ComposePlace.tsx';
import { ComposeText } from './ComposeText.tsx';
import { type Composition, createCompositions } from './compositions.ts';
import { type Draft, isPlaceElsewhere, NEW_POST, NO_PLACE, whyNotReady, withoutPostedPhoto } from './drafts.ts';
import { createPosting } from './posting.ts';
import './compose.css';

interface ComposerProps {
  screen: string;
  composition: Composition;
  untouched: Draft;
  /** The post that was being edited. What was typed can still become a new one. */
  isDeleted?: boolean;
  onDone(): void;
}

export function Composer({ screen, composition, untouched, isDeleted, onDone }: ComposerProps): ReactNode {
  const compositions = useEngine(createCompositions);
  const posting = useEngine(createPosting);
  const isOnline = useIsOnline();
  const isSuspended = useUser().suspensionReason !== null;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reasonId = useId();

  const typed = composition.draft ?? untouched;
  const isFirstTry = screen === NEW_POST;
  const currentRegionId = useRegionId();
  const regionId = (!isFirstTry && (typed.regionId ?? untouched.regionId)) || currentRegionId;
  const region = useRegion(regionId);
  const isElsewhere = isFirstTry && region !== undefined && isPlaceElsewhere(typed, region);
  const draft = { ...(isDeleted ? withoutPostedPhoto(typed) : typed), ...(isElsewhere && NO_PLACE), regionId };
  const isNew = isFirstTry || draft.isNew;
  const reason = whyNotReady(draft, { isOnline, isSuspended, hasWaitingPhoto: composition.photo !== null });
  const change = (changes: Partial<Draft>): void => compositions.change(screen, { draft: { ...typed, ...changes } });

  function submit(): void {
    void (isFirstTry || isDeleted ? posting.publish(screen, draft) : posting.send(draft));
    onDone();
  }
  async function discard(): Promise<void> {
    compositions.clear(screen);
    onDone();
  }

  const footer = (
    <>
      {!isDeleted && <Failure error={composition.sendError} />}
      <p id={reasonId} className="compose-reason soft" hidden={!reason}>
        {reason}
      </p>
      <Button disabled={reason !== undefined} busy={composition.isSending} aria-describedby={reasonId} onClick={submit}>
        {isDeleted ? t('Post as new') : isNew ? t('Post [verb]') : t('Save')}
      </Button>
    </>
  );
  return (
    <Screen title={isNew ? t('New post') : t('Edit post')} subtitle={region?.name} back="/feed" footer={footer}>
      <fieldset className="form compose" disabled={composition.isSending}>
        <SuspensionNotice />
        {isDeleted && (
          <Notice tone="caution" icon={trashOutline} role="alert">
            <strong>{postDeleted().message}</strong>
            {sentenceGap()}
            {t('What you wrote is still here.')}
          </Notice>
        )}
        {!isOnline && (
          <>
            <Notice tone="caution" icon={cloudOfflineOutline}>
              {t('You can’t post while offline. Your draft is kept on this device.')}
            </Notice>
            <EmergencyNumbers />
          </>
        )}
        <ComposePhoto screen={screen} composition={composition} draft={draft} onChange={change} />
        <ComposeText text={draft.text} onChange={(text) => change({ text })} />
        {isElsewhere && (
          <Notice icon={locationOutline}>
            {withPart(
              t('“{place}” is left out, because this post goes to {city}.', { place: PART, city: region.name }),
              <bdi>{typed.placeName}</bdi>,
            )}
          </Notice>
        )}
        <ComposePlace draft={draft} regionId={regionId} onChange={change} />
        <Notice icon={earthOutline} role="note">
          {t('Posts are public: anyone with the link can see this one and your name.')}
        </Notice>
        {(composition.photo || !isEqual(typed, untouched)) && (
          <Button look="quiet" onClick={() => setIsDiscarding(true)}>
            {isNew ? t('Discard draft') : t('Discard changes')}
          </Button>
        )}
      </fieldset>
      <Confirm
        title={t('Discard what you wrote?')}
        action={t('Discard')}
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={discard}
      >
        {t('This cannot be undone. To keep it for later, go back instead.')}
      </Confirm>
    </Screen>
  );
}
