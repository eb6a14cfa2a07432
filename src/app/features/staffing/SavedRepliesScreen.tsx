import { add, flashOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { t } from '../../../contract/language/words.ts';
import { SavedReply, SavedReplyText, staffingApi } from '../../../contract/staffing.ts';
import { useAction } from '../../runtime/action.ts';
import { useSession } from '../../runtime/context.ts';
import { useDraft } from '../../runtime/draft.ts';
import { refetch } from '../../runtime/queries.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { Field } from '../../ui/forms/Form.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Confirm, Sheet } from '../../ui/layout/Sheet.tsx';
import { useSavedReplies } from './queries.ts';
import './staffing.css';

const Draft = SavedReply.optional();

function ReplyForm({ reply, onDone }: { reply: SavedReply | 'new'; onDone(): void }): ReactNode {
  const session = useSession();
  const [start] = useState(() => (reply === 'new' ? { id: newId(), text: '' } : reply));
  const [draft = start, setDraft] = useDraft(`saved reply ${reply === 'new' ? reply : reply.id}`, Draft, undefined);
  const checked = SavedReplyText.safeParse(draft);
  const save = useAction(async () => {
    await session.api(staffingApi.saveReply, { params: { id: draft.id }, body: { text: draft.text.toWellFormed() } });
    setDraft(undefined);
    await refetch(session, staffingApi.savedReplies);
    onDone();
  });
  return (
    <>
      <Field label={t('Reply [noun]')} error={draft.text ? checked.error?.issues[0]?.message : undefined}>
        {(control) => (
          <textarea
            {...control}
            rows={4}
            dir="auto"
            value={draft.text}
            onChange={({ target }) => setDraft({ ...draft, text: target.value })}
          />
        )}
      </Field>
      <Failure error={save.error} />
      <Button disabled={!checked.success} busy={save.isBusy} onClick={save.run}>
        {t('Save')}
      </Button>
    </>
  );
}

export default function SavedRepliesScreen(): ReactNode {
  const session = useSession();
  const replies = useSavedReplies();
  const [editing, setEditing] = useState<SavedReply | 'new'>();
  const [removing, setRemoving] = useState<SavedReply>();
  async function remove(): Promise<void> {
    await session.api(staffingApi.removeReply, { params: { id: removing?.id ?? '' } });
    await refetch(session, staffingApi.savedReplies);
  }
  const footer = (
    <Button icon={add} onClick={() => setEditing('new')}>
      {t('Add a reply')}
    </Button>
  );
  return (
    <Screen title={t('Saved replies')} back="/staff" footer={footer}>
      <Loaded from={replies}>
        {(items) => (
          <>
            {items.length === 0 && (
              <Empty icon={flashOutline} title={t('No saved replies yet')}>
                {t('Keep what you write often, and put it into any chat with two taps.')}
              </Empty>
            )}
            <List>
              {items.map((reply) => (
                <Row
                  key={reply.id}
                  title={<span className="saved-reply">{reply.text}</span>}
                  onClick={() => setEditing(reply)}
                  action={
                    <IconButton icon={trashOutline} label={t('Remove reply')} onClick={() => setRemoving(reply)} />
                  }
                />
              ))}
            </List>
          </>
        )}
      </Loaded>
      <Sheet title={t('Saved reply')} isOpen={editing !== undefined} onClose={() => setEditing(undefined)}>
        {editing && <ReplyForm reply={editing} onDone={() => setEditing(undefined)} />}
      </Sheet>
      <Confirm
        title={t('Remove this reply?')}
        action={t('Remove')}
        isOpen={removing !== undefined}
        onClose={() => setRemoving(undefined)}
        onConfirm={remove}
      >
        <bdi>{removing?.text}</bdi>
      </Confirm>
    </Screen>
  );
}
