import { mapOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { formatBytes } from '../../../contract/values/bytes.ts';
import { useEngine, useStore } from '../../runtime/context.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { List, Row, Section } from '../../ui/layout/List.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { useRegion } from '../regions/index.ts';
import type { SavedStreets } from './saved-streets.ts';
import { createMapSaver } from './saving.ts';

function SavedMap({ regionId, sizeBytes, isWhole }: SavedStreets): ReactNode {
  const saver = useEngine(createMapSaver);
  const name = useRegion(regionId)?.name ?? regionId;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Row
        icon={mapOutline}
        tone={isWhole ? 'info' : 'caution'}
        title={name}
        detail={isWhole ? formatBytes(sizeBytes) : t('Not finished. Open the map to resume.')}
        action={
          <IconButton
            icon={trashOutline}
            label={t('Remove the map of {city}', { city: name })}
            onClick={() => setIsAsking(true)}
          />
        }
      />
      <Confirm
        title={t('Remove this map?')}
        action={t('Remove')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={() => saver.remove(regionId)}
      >
        {t('The streets of {city} will need a connection again. Its places and guides stay saved.', { city: name })}
      </Confirm>
    </>
  );
}

export default function SavedMaps(): ReactNode {
  const { saved, running } = useStore(useEngine(createMapSaver).state);
  const maps = saved?.filter(({ regionId }) => regionId !== running?.regionId);
  if (!maps?.length) return null;
  return (
    <Section title={t('Saved maps')}>
      <List>
        {maps.map((each) => (
          <SavedMap key={each.owner} {...each} />
        ))}
      </List>
    </Section>
  );
}
