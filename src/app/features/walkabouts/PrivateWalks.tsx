import { footstepsOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { type WalkaboutSummary, walkaboutPath, walkaboutsApi } from '../../../contract/walkabouts.ts';
import { useEngine, useSession, useStore } from '../../runtime/context.ts';
import { refetch, useApi } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { useRegion } from '../regions/index.ts';
import { createDownloads } from './downloads/downloads.ts';

function PrivateWalkRow({ walk: { id, title, regionId, stopCount } }: { walk: WalkaboutSummary }): ReactNode {
  const session = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const region = useRegion(regionId);
  async function remove(): Promise<void> {
    await session.api(walkaboutsApi.remove, { params: { id } });
    await refetch(session, walkaboutsApi.listPrivate);
  }
  return (
    <>
      <Row
        icon={footstepsOutline}
        title={title}
        detail={[region?.name, t('{count, plural, one {# stop} other {# stops}}', { count: stopCount })]
          .filter(Boolean)
          .join(' · ')}
        to={walkaboutPath(id)}
        action={
          <IconButton icon={trashOutline} label={t('Delete {title}', { title })} onClick={() => setIsAsking(true)} />
        }
      />
      <Confirm
        title={t('Delete this walk?')}
        action={t('Delete')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={remove}
      >
        {t('“{title}” is deleted for good.', { title })}
      </Confirm>
    </>
  );
}

/** Those that are not among this device's downloads, as after signing in again. */
export function PrivateWalks(): ReactNode {
  const downloads = useStore(useEngine(createDownloads).all);
  const { data } = useApi(walkaboutsApi.listPrivate, {}, { save: 'private', enabled: useIsShown() });
  const walks = downloads && data?.items.filter(({ id }) => !downloads.some((each) => each.id === id));
  if (!walks?.length) return null;
  return (
    <Section title={t('Walks you made')}>
      <List>
        {walks.map((walk) => (
          <PrivateWalkRow key={walk.id} walk={walk} />
        ))}
      </List>
    </Section>
  );
}
