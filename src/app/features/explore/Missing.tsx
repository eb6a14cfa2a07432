import { compassOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';
import { msg, t } from '../../../contract/language/words.ts';
import { useSession } from '../../runtime/context.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Empty, Loaded, Loading } from '../../ui/feedback/States.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useRegion } from '../regions/index.ts';
import { refreshCatalogue } from './catalogues.ts';
import { useCatalogue, useRegionOf } from './queries.ts';

const NAMES = {
  place: { title: msg('Place'), gone: msg('Place not found') },
  guide: { title: msg('Guide [an article]'), gone: msg('Guide not found') },
};

/** The screen for a place or guide that the saved copy lacks. A link can be newer than the copy, so it checks first. */
export function Missing({ id, what }: { id: string; what: keyof typeof NAMES }): ReactNode {
  const session = useSession();
  const { regionId, isLooking } = useRegionOf(id);
  const region = useRegion();
  const catalogue = useCatalogue(regionId);
  const [checkedId, setCheckedId] = useState<string>();
  useEffect(() => void refreshCatalogue(session, regionId).then(() => setCheckedId(regionId)), [session, regionId]);
  const explore = (
    <Button look="outline" to="/explore">
      {t('Explore {city}', { city: region?.name ?? '' })}
    </Button>
  );
  const gone = (
    <Empty icon={compassOutline} title={NAMES[what].gone()} action={explore}>
      {t('It has been removed, or belongs to another region.')}
    </Empty>
  );
  return (
    <Screen title={NAMES[what].title()} back="/explore">
      {isLooking ? (
        <Loading />
      ) : (
        <Loaded from={catalogue.error ? { ...catalogue, data: undefined } : catalogue}>
          {() => (checkedId === regionId ? gone : <Loading />)}
        </Loaded>
      )}
    </Screen>
  );
}
