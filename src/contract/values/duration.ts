import { t } from '../language/words.ts';

/** Such as "45 min" or "1 h 20 min". */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
  if (hours === 0) return t('{minutes, number} min', { minutes });
  return minutes === 0 ? t('{hours, number} h', { hours }) : t('{hours, number} h {minutes} min', { hours, minutes });
}
