import type { ReactNode } from 'react';
import { formatClock } from '../../../../contract/audio.ts';
import { displayName } from '../../../../contract/language/formats.ts';
import { LANGUAGE_CODES } from '../../../../contract/language/languages.ts';
import { t } from '../../../../contract/language/words.ts';
import { hasVisibleText } from '../../../../contract/values/text.ts';
import { isTranslated } from '../../../../contract/walkabouts/languages.ts';
import type { FormUploads } from '../../../runtime/form-uploads.ts';
import { needsAttention, type Upload } from '../../../runtime/uploads.ts';
import { Badge } from '../../../ui/feedback/Notice.tsx';
import type { KeyedStop } from './editing.ts';
import { type Translation, uploadPlace, wordsOfStop } from './translating.ts';

/** What a stop's row says of it in one language. A failed upload shows in all of them, since it holds up publishing. */
export function describeStop(stop: KeyedStop, uploads: FormUploads, translation?: Translation): ReactNode {
  const statesIn = (language: Translation): Upload['state'][] =>
    (['audio', 'picture'] as const).flatMap(
      (kind) => uploads.at(uploadPlace(stop.key, language), kind).current?.state ?? [],
    );
  const failed = [translation, undefined, ...LANGUAGE_CODES].filter((each) => statesIn(each).some(needsAttention));
  if (failed.length > 0) {
    const [language] = failed;
    const elsewhere = language !== translation && language && ` ${displayName('language', language)}`;
    return (
      <>
        <Badge tone="caution">{t('Not uploaded')}</Badge>
        {elsewhere}
      </>
    );
  }
  if (statesIn(translation).length > 0) return t('Uploading…');
  const words = wordsOfStop(stop, translation);
  const length = words.audio ? formatClock(words.audio.durationSec) : t('No audio');
  const hasTranscript = hasVisibleText(words.transcript);
  if (translation && !isTranslated(words)) return t('Not translated');
  return hasTranscript ? length : `${length} · ${t('No transcript')}`;
}
