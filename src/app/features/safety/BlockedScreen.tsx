import { banOutline, personOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { safetyApi } from '../../../contract/safety.ts';
import { useSession } from '../../runtime/context.ts';
import { refetch, usePages } from '../../runtime/queries.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Row, ShowMore } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ActionButton } from './ActionButton.tsx';

export default function BlockedScreen(): ReactNode {
  const session = useSession();
  const blocked = usePages(safetyApi.blocked, {});
  async function unblock(id: string): Promise<void> {
    await session.api(safetyApi.unblock, { params: { id } });
    await refetch(session, safetyApi.blocked);
  }
  return (
    <Screen title={t('Blocked users')} back="/profile">
      <Loaded from={blocked}>
        {(people) => (
          <>
            {people.length === 0 && (
              <Empty icon={banOutline} title={t('You have blocked nobody')}>
                {t('You can block someone from the menu of a post or a chat.')}
              </Empty>
            )}
            <List>
              {people.map(({ id, displayName }) => (
                <Row
                  key={id}
                  icon={personOutline}
                  tone="plain"
                  title={displayName}
                  action={
                    <ActionButton aria-label={t('Unblock {name}', { name: displayName })} work={() => unblock(id)}>
                      {t('Unblock')}
                    </ActionButton>
                  }
                />
              ))}
            </List>
            <ShowMore of={blocked} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
