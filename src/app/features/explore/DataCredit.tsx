import type { ReactNode } from 'react';
import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '../../../contract/map.ts';
import { Pressable } from '../../ui/controls/Pressable.tsx';

const dates = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export function DataCredit({ osmDate }: { osmDate: string | null }): ReactNode {
  return (
    <p className="soft data-credit">
      Data <Pressable href={OSM_COPYRIGHT_URL}>{OSM_CREDIT}</Pressable>
      {osmDate && `, as of ${dates.format(new Date(osmDate))}`}
    </p>
  );
}
