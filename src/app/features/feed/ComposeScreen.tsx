import { isEqual } from 'es-toolkit';
import { cloudOfflineOutline, earthOutline } from 'ionicons/icons';
import { type ReactNode, useMemo, useState } from 'react';
import { useParams } from 'react-router-dom';
import { v4 as uuid } from 'uuid';
import { feedApi, MAX_POST_LENGTH, type Post, PostContent } from '../../../contract/feed.ts';
import { countCharacters, fitsLength } from '../../../contract/text.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useIsOnline, useUser } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Field } from '../../ui/Form.tsx';
import { Failure, Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Confirm } from '../../ui/Sheet.tsx';
import { Loaded } from '../../ui/States.tsx';
import { showToast } from '../../ui/toast.ts';
import { EmergencyNumbers } from '../emergency/index.ts';
import { useRegion } from '../regions/index.ts';
import { SuspensionNotice } from '../safety/index.ts';
import { ComposePhoto } from './ComposePhoto.tsx';
import { ComposePlace } from './ComposePlace.tsx';
import { Draft, EMPTY_DRAFT, WaitingPhoto, waitingPhotoKey } from './drafts.ts';
import { createFeeds } from './feeds.ts';
import './compose.css';

/** A pasted book is not counted to its end at every keystroke. */
const COUNTED_AT_MOST = 9999;

function TextBox({ text, onChange }: { text: string; onChange(text: string): void }): ReactNode {
  const count = countCharacters(text.trim(), COUNTED_AT_MOST);
  const counter = `${count > COUNTED_AT_MOST ? `Over ${COUNTED_AT_MOST}` : count} / ${MAX_POST_LENGTH}`;
  const tooLong = `Too long: ${counter}. Use at most ${MAX_POST_LENGTH} characters.`;
  return (
    <Field
      label="Your experience"
      hint={
        <span className="compose-counter" aria-live="off">
          {counter}
        </span>
      }
      error={fitsLength(text.trim(), MAX_POST_LENGTH) ? undefined : tooLong}
    >
      {(control) => (
        <textarea
          {...control}
          rows={4}
          dir="auto"
          placeholder="What should others know?"
          value={text}
          onChange={({ target }) => onChange(target.value.toWellFormed())}
        />
      )}
    </Field>
  );
}

function Composer({ post }: { post?: Post }): ReactNode {
  const feeds = useEngine(createFeeds);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSuspended = useUser().suspensionReason !== null;
  const region = useRegion(post?.regionId);
  const screen = post ? `/compose/${post.id}` : '/compose';
  const untouched = useMemo(() => (post ? Draft.parse(post) : EMPTY_DRAFT), [post]);
  const [draft, setDraft] = useDraft(screen, Draft, untouched);
  const [waiting, setWaiting] = useDraft(waitingPhotoKey(screen), WaitingPhoto, null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const change = (changes: Partial<Draft>): void => draft && setDraft({ ...draft, ...changes, id: draft.id || uuid() });

  function leave(): void {
    setDraft(untouched);
    setWaiting(null);
    navigation.back('/feed');
  }

  const save = useAction(async ({ id, ...body }: Draft) => {
    const saved = await feeds.save({ params: { id }, body });
    if (!post) void feeds.of(saved.regionId).refresh();
    showToast(post ? 'Post saved' : 'Posted');
    leave();
  });
  const canSave = draft && waiting === null && isOnline && !isSuspended && PostContent.safeParse(draft).success;

  return (
    <Screen
      title={post ? 'Edit post' : 'New post'}
      subtitle={region?.name}
      back="/feed"
      footer={
        <>
          <Failure error={save.error} />
          <Button disabled={!canSave} busy={save.isBusy} onClick={() => draft && save.run(draft)}>
            {post ? 'Save' : 'Post'}
          </Button>
        </>
      }
    >
      {draft && waiting !== undefined && (
        <fieldset className="form compose" disabled={save.isBusy}>
          <SuspensionNotice />
          {!isOnline && (
            <>
              <Notice tone="caution" icon={cloudOfflineOutline}>
                You can’t post while offline. Your draft is kept on this device.
              </Notice>
              <EmergencyNumbers />
            </>
          )}
          <ComposePhoto screen={screen} draft={draft} onChange={change} waiting={waiting} setWaiting={setWaiting} />
          <TextBox text={draft.text} onChange={(text) => change({ text })} />
          <ComposePlace draft={draft} onChange={change} />
          <Notice icon={earthOutline} role="note">
            Posts are public: anyone with the link can see this one and your name.
          </Notice>
          {!isEqual(draft, untouched) && (
            <Button look="quiet" onClick={() => setIsDiscarding(true)}>
              {post ? 'Discard changes' : 'Discard draft'}
            </Button>
          )}
        </fieldset>
      )}
      <Confirm
        title="Discard what you wrote?"
        action="Discard"
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={async () => leave()}
      >
        This cannot be undone. To keep it for later, go back instead.
      </Confirm>
    </Screen>
  );
}

export function EditScreen(): ReactNode {
  const { id = '' } = useParams();
  const fetched = useApi(feedApi.get, { params: { id } });
  if (fetched.data) return <Composer post={fetched.data} />;
  return (
    <Screen title="Edit post" back="/feed">
      <Loaded from={fetched}>{() => null}</Loaded>
    </Screen>
  );
}

export default function ComposeScreen(): ReactNode {
  return <Composer />;
}
