import { bookOutline, footstepsOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Chip, Chips } from '../../ui/Chips.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchBox } from '../../ui/SearchBox.tsx';
import { Loaded } from '../../ui/States.tsx';
import { useRegion, useRegionId } from '../regions/index.ts';
import { CategoryChips } from './CategoryChips.tsx';
import { type Filters, NO_FILTERS } from './filters.ts';
import { Places } from './Places.tsx';
import { useCatalogue } from './queries.ts';
import { Guides, Walkabouts } from './Readings.tsx';
import './explore.css';

function Explore(): ReactNode {
  const catalogue = useCatalogue();
  const content = useRef<HTMLIonContentElement>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { q, only } = filters;
  const change = (changed: Partial<Filters>): void => setFilters((before) => ({ ...before, ...changed }));
  const isScrolled = useRef(false);
  useEffect(() => {
    void content.current?.getScrollElement().then((scroller) =>
      scroller.addEventListener('scroll', () => {
        isScrolled.current = scroller.scrollTop > 0;
      }),
    );
  }, []);

  function search(changed: Partial<Filters>): void {
    change(changed);
    // Scrolling lays the page out there and then, which a keystroke has no time for.
    if (isScrolled.current) void content.current?.scrollToTop();
  }

  const toolbar = (
    <div className="explore-toolbar">
      <SearchBox label="Search" placeholder="Places, guides and walkabouts" value={q} onChange={(q) => search({ q })} />
      <Chips label="Categories">
        <CategoryChips value={only} onChange={(only) => search({ only })} />
        <Chip
          icon={bookOutline}
          isOn={only === 'guides'}
          onChange={(isOn) => search({ only: isOn ? 'guides' : undefined })}
        >
          Guides
        </Chip>
        <Chip
          icon={footstepsOutline}
          isOn={only === 'walkabouts'}
          onChange={(isOn) => search({ only: isOn ? 'walkabouts' : undefined })}
        >
          Walkabouts
        </Chip>
      </Chips>
    </div>
  );
  return (
    <Screen title="Explore" subtitle={useRegion()?.name} toolbar={toolbar} contentRef={content}>
      <Loaded from={catalogue}>
        {(saved) => {
          if (only === 'guides') return <Guides guides={saved.guides} q={q} isAlone />;
          if (only === 'walkabouts') return <Walkabouts q={q} isAlone />;
          return (
            <>
              {only === undefined && <Guides guides={saved.guides} q={q} />}
              {only === undefined && <Walkabouts q={q} />}
              <Places catalogue={saved} filters={{ ...filters, only }} onChange={change} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

/** A search in one region means nothing in the next. */
export default function ExploreScreen(): ReactNode {
  return <Explore key={useRegionId()} />;
}
