import { formatDistance } from '../../../../contract/geo.ts';
import { t } from '../../../../contract/language/words.ts';

// untranslated: the form that is stored, which each reader's app puts into their own language and units
const STORED = { stale: 'An earlier location', vague: 'Rough location, to about' };
const VAGUE = new RegExp(`^${STORED.vague} (\\d+(?:\\.\\d+)?)\\s(k?m)$`);

/** The body of a location message whose fix is poor. */
export function storedLabelOf(fault: keyof typeof STORED, accuracyM: number): string {
  if (fault === 'stale') return STORED.stale;
  const metres = Math.round(accuracyM / 10) * 10;
  return `${STORED.vague} ${metres < 1000 ? `${metres} m` : `${Math.round(metres / 100) / 10} km`}`;
}

/** Any other body is the name of a place. */
export function describeLocation(body: string): string {
  if (body === '') return t('Shared location');
  if (body === STORED.stale) return t('An earlier location');
  const [, amount, unit] = VAGUE.exec(body) ?? [];
  if (!amount) return body;
  return t('Rough location, to about {distance}', {
    distance: formatDistance(Number(amount) * (unit === 'km' ? 1000 : 1)),
  });
}
