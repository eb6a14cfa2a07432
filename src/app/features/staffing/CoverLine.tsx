import { type ReactNode, useEffect } from 'react';
import type { ChatCategory } from '../../../contract/chat.ts';
import { formatList } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { type Cover, describeDuration } from '../../../contract/staffing.ts';
import { useRegionId } from '../regions/index.ts';
import { inReadingOrder, nameOfLanguage } from './language-names.ts';
import { useCover } from './queries.ts';
import './staffing.css';

function describe({ isOnDuty, usualWaitMs }: Cover): string {
  if (!isOnDuty) return t('Nobody on duty now');
  return usualWaitMs === null
    ? t('On duty now')
    : t('On duty · usual wait {duration}', { duration: describeDuration(usualWaitMs) });
}

function describeLanguages({ languages }: Cover): string {
  if (languages.length === 0) return '';
  return t('Languages spoken: {languages}', { languages: formatList(inReadingOrder(languages).map(nameOfLanguage)) });
}

export default function CoverLine({ category }: { category: ChatCategory }): ReactNode {
  const cover = useCover(useRegionId(), category);
  const key = `languages on duty ${category}`;
  const languages = cover ? describeLanguages(cover) : (localStorage.getItem(key) ?? '');
  useEffect(() => (languages ? localStorage.setItem(key, languages) : localStorage.removeItem(key)), [key, languages]);
  // It keeps its height while unknown, so that the buttons do not move under a thumb.
  return (
    <>
      <span className="cover-line" data-on-duty={cover?.isOnDuty}>
        {cover && describe(cover)}
      </span>
      {languages && (
        <span className="cover-languages" data-is-known={cover !== undefined}>
          {languages}
        </span>
      )}
    </>
  );
}
