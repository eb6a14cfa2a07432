import { add, footstepsOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { currentVoice, msg, t } from '../../../../contract/language/words.ts';
import { requiredText } from '../../../../contract/values/text.ts';
import { draftsApi, MAX_TITLE_LENGTH } from '../../../../contract/walkabouts/drafts.ts';
import { useSession } from '../../../runtime/context.ts';
import { useNavigation } from '../../../runtime/navigation.tsx';
import { useApi } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Badge } from '../../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../../ui/feedback/States.tsx';
import { Form, TextField, useCheckedForm } from '../../../ui/forms/Form.tsx';
import { List, Row } from '../../../ui/layout/List.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { EDITOR_PATH, receive, STATUS_NAMES } from './editing.ts';

const NewWalk = z.object({ title: requiredText(MAX_TITLE_LENGTH, msg('Give the walkabout a title.')) });

function NewWalkForm({ onDone }: { onDone(): void }): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const [id] = useState(() => newId());
  const form = useCheckedForm(NewWalk, { title: '' }, async ({ title }) => {
    const body = { title, language: currentVoice().language, stops: [], revision: 0 };
    receive(session, await session.api(draftsApi.save, { params: { id }, body }));
    onDone();
    navigation.open(`${EDITOR_PATH}/${id}`);
  });
  return (
    <Form form={form}>
      <TextField form={form} name="title" label={t('Title')} />
      <Button type="submit" busy={form.isBusy}>
        {t('Start the draft')}
      </Button>
    </Form>
  );
}

export default function DraftsScreen(): ReactNode {
  const drafts = useApi(draftsApi.list, {}, { save: 'private' });
  const [isAdding, setIsAdding] = useState(false);
  const footer = (
    <Button icon={add} onClick={() => setIsAdding(true)}>
      {t('New walkabout')}
    </Button>
  );
  return (
    <Screen title={t('Walkabouts')} back="/staff" footer={footer}>
      <Loaded from={drafts}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={footstepsOutline} title={t('No walkabouts yet')}>
              {t('Place some stops and tell their stories. The route is worked out for you.')}
            </Empty>
          ) : (
            <List>
              {items.map(({ id, title, status, stopCount }) => (
                <Row
                  key={id}
                  icon={footstepsOutline}
                  tone="caution"
                  title={title || t('Untitled')}
                  detail={[
                    t('{count, plural, one {# stop} other {# stops}}', { count: stopCount }),
                    status === 'changed' && STATUS_NAMES.changed(),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  end={status === 'draft' ? <Badge>{t('Draft')}</Badge> : <Badge tone="good">{t('Published')}</Badge>}
                  to={`${EDITOR_PATH}/${id}`}
                />
              ))}
            </List>
          )
        }
      </Loaded>
      <Sheet title={t('New walkabout')} isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <NewWalkForm onDone={() => setIsAdding(false)} />
      </Sheet>
    </Screen>
  );
}
