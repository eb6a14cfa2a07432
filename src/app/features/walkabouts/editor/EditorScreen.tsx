import { cloudUploadOutline, eyeOffOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router-dom';
import type { Language } from '../../../../contract/language/languages.ts';
import { joinSentences } from '../../../../contract/language/sentences.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { invalid, Problem } from '../../../../contract/problem.ts';
import type { Region } from '../../../../contract/regions.ts';
import { draftsApi, type SavedDraft, whatIsMissing } from '../../../../contract/walkabouts/drafts.ts';
import { originalLanguageOf } from '../../../../contract/walkabouts/languages.ts';
import { walkaboutsApi } from '../../../../contract/walkabouts.ts';
import { useAction } from '../../../runtime/action.ts';
import { useSession, useUser } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { refetch, useApi } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Failure, Notice } from '../../../ui/feedback/Notice.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { List, Row } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Confirm } from '../../../ui/layout/Sheet.tsx';
import { useTellIfGone } from '../../../ui/tell-if-gone.ts';
import { useRegion } from '../../regions/index.ts';
import { EDITOR_PATH, type Editing, receive, STATUS_NAMES, useEditing } from './editing.ts';
import { RouteEditor } from './RouteEditor.tsx';
import { StopsEditor } from './StopsEditor.tsx';
import { StopTranslations } from './StopTranslations.tsx';
import type { Translation } from './translating.ts';
import { WalkFields } from './WalkFields.tsx';
import './editor.css';

type Deed = 'save' | 'preview' | 'publish' | 'keepMine' | 'takeTheirs';

const NOT_PUBLISHED = msg('The walkabout was not published. Open it to try again.');
const NOT_SAVED = msg('The walkabout was not saved. Open it to try again.');

function Actions({ id, editing, translation }: { id: string; editing: Editing; translation: Translation }): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const params = { id };
  const tellIfGone = useTellIfGone();
  async function perform(what: Deed): Promise<void> {
    if (what === 'keepMine' || what === 'takeTheirs') {
      const theirs = receive(session, await session.api(draftsApi.get, { params }));
      if (what === 'takeTheirs') return editing.discard();
      // The choice stands even if this save fails for another reason.
      editing.change({ revision: theirs.revision });
    }
    const { revision, draft, leftOut } = await editing.save();
    if (leftOut)
      throw invalid(
        'stops',
        t('{stop} has an upload that failed. Open it to try again. The rest is saved.', { stop: leftOut }),
      );
    if (what === 'save' || what === 'keepMine') return showToast(t('Draft saved.'));
    if (what === 'preview')
      return navigation.open(`${EDITOR_PATH}/${id}/preview${translation ? `?language=${translation}` : ''}`);
    const missing = whatIsMissing(draft);
    if (missing) throw invalid('stops', joinSentences([missing, t('The draft is saved.')]));
    receive(session, await session.api(draftsApi.publish, { params, body: { revision } }));
    showToast(t('Published.'));
  }
  const act = useAction((what: Deed) =>
    perform(what).catch((error: unknown) => {
      tellIfGone(what === 'publish' ? NOT_PUBLISHED() : NOT_SAVED());
      throw error;
    }),
  );
  const action = (what: Deed, label: string, look: 'main' | 'outline' = 'outline'): ReactNode => (
    <Button look={look} disabled={act.isBusy} onClick={() => act.run(what)}>
      {label}
    </Button>
  );
  return (
    <>
      <Failure error={act.error} />
      {act.isBusy && editing.uploads.hasAny() && (
        <Notice icon={cloudUploadOutline}>{t('Waiting for an upload…')}</Notice>
      )}
      {act.error instanceof Problem && act.error.code === 'edited_elsewhere' ? (
        <div className="walk-actions">
          {action('takeTheirs', t('Use their version'))}
          {action('keepMine', t('Replace it with mine'))}
        </div>
      ) : (
        <div className="walk-actions">
          {action('save', t('Save draft'))}
          {action('preview', t('Preview'))}
          {action('publish', t('Publish'), 'main')}
        </div>
      )}
    </>
  );
}

function Withdraw({ saved: { id, status }, editing }: { saved: SavedDraft; editing: Editing }): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'unpublish' | 'delete'>();
  const onClose = (): void => setAsking(undefined);
  async function remove(): Promise<void> {
    await session.api(walkaboutsApi.remove, { params: { id } });
    editing.discard();
    await refetch(session, draftsApi.list, walkaboutsApi.list);
    navigation.backTo(EDITOR_PATH);
  }
  const unpublish = async (): Promise<unknown> =>
    receive(session, await session.api(draftsApi.unpublish, { params: { id } }));
  return (
    <>
      <List>
        {status !== 'draft' && (
          <Row icon={eyeOffOutline} tone="plain" title={t('Unpublish')} onClick={() => setAsking('unpublish')} />
        )}
        <Row icon={trashOutline} tone="plain" title={t('Delete this walkabout')} onClick={() => setAsking('delete')} />
      </List>
      <Confirm
        title={t('Unpublish?')}
        action={t('Unpublish it')}
        isOpen={asking === 'unpublish'}
        onClose={onClose}
        onConfirm={unpublish}
      >
        {t('Travellers will no longer find it. Your draft and their downloads stay.')}
      </Confirm>
      <Confirm
        title={t('Delete this walkabout?')}
        action={t('Delete')}
        isOpen={asking === 'delete'}
        onClose={onClose}
        onConfirm={remove}
      >
        {t('Its stops, audio and pictures are deleted for good.')}
      </Confirm>
    </>
  );
}

function Editor({ saved, region }: { saved: SavedDraft; region: Region }): ReactNode {
  const editing = useEditing(saved);
  const [openKey, setOpenKey] = useState<string>();
  const [language, setLanguage] = useState<Language>();
  if (!editing) return null;
  const { edits, isUnsaved } = editing;
  const translation = language === originalLanguageOf(edits) ? undefined : language;
  return (
    <Screen
      title={t('Edit walkabout')}
      subtitle={isUnsaved ? t('Changes kept on this device') : STATUS_NAMES[saved.status]()}
      back={EDITOR_PATH}
      footer={<Actions translation={translation} id={saved.id} editing={editing} />}
    >
      <WalkFields editing={editing} translation={translation} onLanguage={setLanguage} />
      {translation ? (
        <StopTranslations editing={editing} language={translation} openKey={openKey} onOpen={setOpenKey} />
      ) : (
        <>
          <StopsEditor region={region} editing={editing} openKey={openKey} onOpen={setOpenKey} />
          <RouteEditor region={region} editing={editing} onOpen={setOpenKey} />
          <Withdraw saved={saved} editing={editing} />
        </>
      )}
    </Screen>
  );
}

export default function EditorScreen(): ReactNode {
  const { id = '' } = useParams();
  const region = useRegion(useUser().dutyRegionId ?? '');
  const fetched = useApi(draftsApi.get, { params: { id } }, { save: 'private' });
  if (fetched.data && region) return <Editor key={id} saved={fetched.data} region={region} />;
  return (
    <Screen title={t('Edit walkabout')} back={EDITOR_PATH}>
      <Loaded from={{ ...fetched, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
