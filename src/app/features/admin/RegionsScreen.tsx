import { add, locationOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { emergencyApi } from '../../../contract/emergency.ts';
import { t } from '../../../contract/language/words.ts';
import { countryName, type Region } from '../../../contract/regions.ts';
import { useNavigation } from '../../runtime/navigation.tsx';
import { useApi } from '../../runtime/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { Sheet } from '../../ui/layout/Sheet.tsx';
import { AddRegion } from './AddRegion.tsx';
import { AdminScreen } from './AdminScreen.tsx';

export default function RegionsScreen(): ReactNode {
  const navigation = useNavigation();
  const areas = useApi(emergencyApi.areas, {});
  const [isAdding, setIsAdding] = useState(false);
  function open({ id }: Region): void {
    setIsAdding(false);
    navigation.open(`/admin/regions/${id}`);
  }
  const footer = (
    <Button icon={add} onClick={() => setIsAdding(true)}>
      {t('Add a region')}
    </Button>
  );
  return (
    <AdminScreen title={t('Regions')} footer={footer}>
      <Loaded from={areas}>
        {({ items }) => (
          <List>
            {items.map(({ id, name, countryCode, confirmed }) => (
              <Row
                key={id}
                icon={locationOutline}
                title={name}
                detail={countryName(countryCode)}
                end={!confirmed && <Badge tone="caution">{t('Check numbers [emergency phone numbers]')}</Badge>}
                to={`/admin/regions/${id}`}
              />
            ))}
          </List>
        )}
      </Loaded>
      <Sheet title={t('Add a region')} isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <AddRegion onAdded={open} />
      </Sheet>
    </AdminScreen>
  );
}
