import { footstepsOutline, listOutline, mapOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';
import { t } from '../../../contract/language/words.ts';
import { centreOf, isWithinReach, type Region } from '../../../contract/regions.ts';
import { useLivePosition } from '../../runtime/position.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Chip, Chips } from '../../ui/controls/Chips.tsx';
import { Failure, Notice } from '../../ui/feedback/Notice.tsx';
import { Loaded, Loading } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CategoryChips, useCatalogue } from '../explore/index.ts';
import { useRegion, useRegions } from '../regions/index.ts';
import { PlaceList } from './PlaceList.tsx';
import { type Filter, usePlaces } from './places.ts';
import { RegionMap } from './RegionMap.tsx';
import './map.css';

function Places({ region }: { region: Region }): ReactNode {
  const catalogue = useCatalogue();
  const all = usePlaces(region.id, catalogue.data?.listings);
  const own = useLivePosition();
  const [filter, setFilter] = useState<Filter>();
  const [isList, setIsList] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const places = useMemo(() => all.filter(({ category }) => !filter || category === filter), [all, filter]);
  const near = own.fix && isWithinReach(region, own.fix) ? own.fix : undefined;
  const from = useMemo(() => near ?? centreOf(region), [near, region]);

  const [focus, setFocus] = useState<{ id: string; key: string }>();
  const asked = focus && catalogue.data?.listing(focus.id);
  const visit = useLocation();
  const navigate = useNavigate();
  const askedId = visit.pathname === '/map' ? new URLSearchParams(visit.search).get('listing') : null;
  useEffect(() => {
    if (!askedId) return;
    setFilter(undefined);
    setIsList(false);
    setChosenIds([askedId]);
    setFocus({ id: askedId, key: visit.key });
    // The tab returns to its last address, and would ask for the listing again.
    navigate('/map', { replace: true });
  }, [askedId, visit.key, navigate]);

  const list = (note?: ReactNode): ReactNode => (
    <div className="map-list">
      <div className="screen-column">
        {note}
        <p className="soft">
          {near ? t('Nearest to you first') : t('Nearest to the centre of {city} first', { city: region.name })}
        </p>
        <Loaded from={catalogue}>{() => <PlaceList key={filter} places={places} from={from} />}</Loaded>
      </div>
    </div>
  );
  const filters = (
    <Chips label={t('Categories')}>
      <CategoryChips value={filter} onChange={setFilter} />
      <Chip
        icon={footstepsOutline}
        isOn={filter === 'walkabout'}
        onChange={(isOn) => setFilter(isOn ? 'walkabout' : undefined)}
      >
        {t('Walkabouts')}
      </Chip>
    </Chips>
  );
  const toggle = (
    <IconButton
      icon={isList ? mapOutline : listOutline}
      label={isList ? t('Show the map') : t('Show as a list')}
      onClick={() => setIsList(!isList)}
    />
  );

  return (
    <Screen title={t('Map')} subtitle={region.name} actions={toggle} toolbar={filters} fill column="whole">
      {isList && list()}
      <div className="screen-fill" hidden={isList}>
        {!catalogue.data && !catalogue.error ? (
          <Loading />
        ) : (
          <RegionMap
            region={region}
            places={places}
            chosenIds={chosenIds}
            onChoose={setChosenIds}
            focus={asked && { position: asked, key: focus.key }}
            own={own}
            near={near}
            fallback={list(<Notice>{t('The map can’t be shown, so here are the places by distance.')}</Notice>)}
          >
            {!catalogue.data && <Failure error={catalogue.error} />}
          </RegionMap>
        )}
      </div>
    </Screen>
  );
}

export default function MapScreen(): ReactNode {
  const region = useRegion();
  const regions = useRegions();
  if (region) return <Places key={region.id} region={region} />;
  return (
    <Screen title={t('Map')}>
      <Loaded from={{ ...regions, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}
