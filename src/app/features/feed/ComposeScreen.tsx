import { trashOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { useParams } from 'react-router-dom';
import { feedApi, isPostDeleted, postDeleted } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { useApi } from '../../runtime/queries.ts';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Composer } from './Composer.tsx';
import { type Composition, createCompositions } from './compositions.ts';
import { Draft, EMPTY_DRAFT, NEW_POST, screenOf } from './drafts.ts';

function useComposition(screen: string): Composition | undefined {
  const { all, load } = useEngine(createCompositions);
  useEffect(() => void load(screen), [load, screen]);
  return useStore(all)[screen];
}

export function EditScreen(): ReactNode {
  const { id = '' } = useParams();
  const navigation = useNavigation();
  const screen = screenOf(id);
  const composition = useComposition(screen);
  const fetched = useApi(feedApi.get, { params: { id } });
  const [isDone, setIsDone] = useState(false);
  const isMissing = fetched.error instanceof Problem && fetched.error.status === 404;
  function leave(): void {
    setIsDone(true);
    navigation.back('/feed');
  }

  if (composition && (composition.draft || fetched.data)) {
    return (
      <Composer
        screen={screen}
        composition={composition}
        untouched={fetched.data ? Draft.parse(fetched.data) : EMPTY_DRAFT}
        isDeleted={isPostDeleted(composition.sendError) || (isMissing && !composition.draft?.isNew)}
        onDone={leave}
      />
    );
  }
  return (
    <Screen title={t('Edit post')} back="/feed">
      {isMissing ? (
        composition && !isDone && <Empty icon={trashOutline} title={postDeleted().message} />
      ) : (
        <Loaded from={fetched}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

export default function ComposeScreen(): ReactNode {
  const navigation = useNavigation();
  const composition = useComposition(NEW_POST);
  if (!composition)
    return (
      <Screen title={t('New post')} back="/feed">
        {null}
      </Screen>
    );
  return (
    <Composer
      screen={NEW_POST}
      composition={composition}
      untouched={EMPTY_DRAFT}
      onDone={() => navigation.back('/feed')}
    />
  );
}
