import { add, bookOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { editingApi } from '../../../contract/editing.ts';
import { t } from '../../../contract/language/words.ts';
import type { Region } from '../../../contract/regions.ts';
import { useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { NEW } from './editor.ts';
import { ForEditors } from './ForEditors.tsx';
import { GUIDE } from './kinds.ts';

function Guides({ region }: { region: Region }): ReactNode {
  const guides = useApi(editingApi.listGuides, { params: { id: region.id } }, { live: true, save: 'private' });
  const footer = (
    <Button icon={add} to={`${GUIDE.listPath}/${NEW}`}>
      {t('New guide')}
    </Button>
  );
  return (
    <Screen title={t('Guides')} subtitle={region.name} back="/staff" footer={footer}>
      <Loaded from={guides}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={bookOutline} title={t('No guides yet')}>
              {t('Write what you would tell a friend who is visiting {city}.', { city: region.name })}
            </Empty>
          ) : (
            <List>
              {items.map(({ id, title, summary, status }) => (
                <Row
                  key={id}
                  icon={bookOutline}
                  title={title}
                  detail={summary && <bdi>{summary}</bdi>}
                  end={
                    status === 'published' ? <Badge tone="good">{t('Published')}</Badge> : <Badge>{t('Draft')}</Badge>
                  }
                  to={`${GUIDE.listPath}/${encodeURIComponent(id)}`}
                />
              ))}
            </List>
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function GuidesScreen(): ReactNode {
  return <ForEditors title={t('Guides')}>{(region) => <Guides region={region} />}</ForEditors>;
}
