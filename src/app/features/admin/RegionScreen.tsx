import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { t } from '../../../contract/language/words.ts';
import { countryName } from '../../../contract/regions.ts';
import { ConfirmNumbers } from '../emergency/index.ts';
import { useRegion } from '../regions/index.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { MapData } from './MapData.tsx';

export default function RegionScreen(): ReactNode {
  const { id = '' } = useParams();
  const region = useRegion(id);
  return (
    <AdminScreen
      title={region?.name ?? t('Region')}
      subtitle={region && `${countryName(region.countryCode)} · ${region.timezone}`}
      back="/admin/regions"
    >
      <MapData key={id} regionId={id} />
      <ConfirmNumbers regionId={id} />
    </AdminScreen>
  );
}
