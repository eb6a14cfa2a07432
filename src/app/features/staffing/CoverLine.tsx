import type { ReactNode } from 'react';
import type { ChatCategory } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { type Cover, describeDuration } from '../../../contract/staffing.ts';
import { useRegionId } from '../regions/index.ts';
import { useCover } from './queries.ts';
import './staffing.css';

function describe({ isOnDuty, usualWaitMs }: Cover): string {
  if (!isOnDuty) return t('Nobody on duty now');
  return usualWaitMs === null
    ? t('On duty now')
    : t('On duty · usual wait {duration}', { duration: describeDuration(usualWaitMs) });
}

export default function CoverLine({ category }: { category: ChatCategory }): ReactNode {
  const cover = useCover(useRegionId(), category);
  // It keeps its height while unknown, so that the buttons do not move under a thumb.
  return (
    <span className="cover-line" data-on-duty={cover?.isOnDuty}>
      {cover && describe(cover)}
    </span>
  );
}
