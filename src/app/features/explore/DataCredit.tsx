import type { ReactNode } from 'react';
import { formatDate } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { OSM_COPYRIGHT_URL, OSM_CREDIT } from '../../../contract/map.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';

export function DataCredit({ osmDate }: { osmDate: string | null }): ReactNode {
  const date = osmDate && formatDate(new Date(osmDate), { dateStyle: 'medium', timeZone: 'UTC' });
  const sentence = date
    ? t('Data {credit}, as of {date}', { credit: PART, date })
    : t('Data {credit}', { credit: PART });
  return (
    <p className="soft data-credit">
      {withPart(sentence, <Pressable href={OSM_COPYRIGHT_URL}>{OSM_CREDIT}</Pressable>)}
    </p>
  );
}
