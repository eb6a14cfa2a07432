import { bookOutline, footstepsOutline } from 'ionicons/icons';
import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { msg, t } from '../../../../contract/language/words.ts';
import { useStore } from '../../../runtime/context.ts';
import { createStore, type Store } from '../../../runtime/store.ts';
import { Chip, Chips } from '../../../ui/controls/Chips.tsx';
import { SearchBox } from '../../../ui/controls/SearchBox.tsx';
import { Loaded } from '../../../ui/feedback/States.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useRegion, useRegionId } from '../../regions/index.ts';
import type { Catalogue } from '../catalogues.ts';
import { useCatalogue, useWalkabouts } from '../queries.ts';
import { CategoryChips } from './CategoryChips.tsx';
import { type ChangeFilters, type Filters, NO_FILTERS } from './filters.ts';
import { type PlaceSources, Places, usePlaceSources } from './Places.tsx';
import { Guides, Walkabouts } from './Readings.tsx';
import './explore.css';

const READINGS = [
  { kind: 'guides', label: msg('Guides'), icon: bookOutline },
  { kind: 'walkabouts', label: msg('Walkabouts'), icon: footstepsOutline },
] as const;

const Kinds = memo(function Kinds({ only, onChange }: Pick<Filters, 'only'> & { onChange: ChangeFilters }): ReactNode {
  return (
    <Chips label={t('Categories')}>
      <CategoryChips value={only} onChange={(category) => onChange({ only: category })} />
      {READINGS.map(({ kind, label, icon }) => (
        <Chip
          key={kind}
          icon={icon}
          isOn={only === kind}
          onChange={(isOn) => onChange({ only: isOn ? kind : undefined })}
        >
          {label()}
        </Chip>
      ))}
    </Chips>
  );
});

interface PartProps {
  store: Store<Filters>;
  onChange: ChangeFilters;
}

function Toolbar({ store, onChange }: PartProps): ReactNode {
  const { q, only } = useStore(store);
  return (
    <div className="explore-toolbar">
      <SearchBox
        label={t('Search [verb]')}
        placeholder={t('Places, guides and walkabouts')}
        value={q}
        onChange={(text) => onChange({ q: text })}
      />
      <Kinds only={only} onChange={onChange} />
    </div>
  );
}

interface MatchesProps extends PartProps {
  sources: PlaceSources;
  walkabouts: ReturnType<typeof useWalkabouts>;
}

function Matches({ store, onChange, sources, walkabouts }: MatchesProps): ReactNode {
  const filters = useStore(store);
  const { q, only } = filters;
  const { guides } = sources.catalogue;
  if (only === 'guides') return <Guides guides={guides} q={q} isAlone />;
  if (only === 'walkabouts') return <Walkabouts walkabouts={walkabouts} q={q} isAlone />;
  return (
    <>
      {only === undefined && <Guides guides={guides} q={q} onSeeAll={() => onChange({ only: 'guides' })} />}
      {only === undefined && (
        <Walkabouts walkabouts={walkabouts} q={q} onSeeAll={() => onChange({ only: 'walkabouts' })} />
      )}
      <Places sources={sources} filters={{ ...filters, only }} onChange={onChange} />
    </>
  );
}

/** Holds the queries, so that a keystroke runs none of their hooks. */
function Results({ catalogue, ...parts }: PartProps & { catalogue: Catalogue }): ReactNode {
  return <Matches {...parts} sources={usePlaceSources(catalogue)} walkabouts={useWalkabouts()} />;
}

/** The filters live in a store, so that a keystroke does not draw the whole screen again. */
export default function ExploreScreen(): ReactNode {
  const regionId = useRegionId();
  const catalogue = useCatalogue();
  const store = useMemo(() => createStore(NO_FILTERS), []);
  const content = useRef<HTMLIonContentElement>(null);
  const isScrolled = useRef(false);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a search in one region means nothing in the next
  useEffect(() => store.set(NO_FILTERS), [regionId]);
  useEffect(() => {
    void content.current?.getScrollElement().then((scroller) =>
      scroller.addEventListener('scroll', () => {
        isScrolled.current = scroller.scrollTop > 0;
      }),
    );
  }, []);

  const change = useCallback<ChangeFilters>((changed) => store.set({ ...store.get(), ...changed }), [store]);
  function changeFromTop(changed: Partial<Filters>): void {
    change(changed);
    // Scrolling lays the page out there and then, which a keystroke has no time for.
    if (isScrolled.current) void content.current?.scrollToTop();
  }

  const toolbar = <Toolbar store={store} onChange={changeFromTop} />;
  return (
    <Screen
      title={t('Explore [a tab, keep it short]')}
      subtitle={useRegion()?.name}
      toolbar={toolbar}
      contentRef={content}
    >
      <Loaded from={catalogue}>{(data) => <Results catalogue={data} store={store} onChange={change} />}</Loaded>
    </Screen>
  );
}
