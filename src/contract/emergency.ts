import * as z from 'zod';
import { LABELLED, SOURCES, UNLABELLED } from './emergency/table.ts';
import { ById, endpoint, pageOf, Timestamp } from './endpoint.ts';
import { formatDate, formatList } from './language/formats.ts';
import { msg, t, type Words } from './language/words.ts';
import { Region } from './regions.ts';

export const DEFAULT_SERVICE_RADIUS_KM = 100;
const SERVICES = ['police', 'ambulance', 'fire'] as const;

/** Text, since Australia's is 000. Empty where there is no such line. */
const Line = z
  .string()
  .trim()
  .regex(/^(\+?\d{2,15})?$/, { error: msg('Use digits only, such as 112.') });
export const EmergencyLines = z.object({ general: Line, police: Line, ambulance: Line, fire: Line });
export type EmergencyLines = z.infer<typeof EmergencyLines>;

const RADIUS_RULE = { error: msg('Use a whole number from 1 to 2,000.') };
export const Confirmation = EmergencyLines.extend({
  serviceRadiusKm: z.int(RADIUS_RULE).min(1, RADIUS_RULE).max(2000, RADIUS_RULE),
}).refine((lines) => lines.general !== '' || SERVICES.every((service) => lines[service] !== ''), {
  path: ['general'],
  error: msg('Give a general number, or all three of police, ambulance and fire.'),
});

/** A region with how far its operators go, and its numbers once an administrator has confirmed them. */
export const ServiceArea = Region.extend({
  serviceRadiusKm: z.number(),
  confirmed: EmergencyLines.extend({ at: Timestamp }).nullable(),
});
export type ServiceArea = z.infer<typeof ServiceArea>;

export interface EmergencyNumber {
  number: string;
  /** Who answers, such as "Ambulance and fire". Empty for a general number, and where nobody knows. */
  label: string;
}

export interface EmergencyNumbers {
  /** The one number to call, or each service's own where there is no such number. */
  first: EmergencyNumber[];
  others: EmergencyNumber[];
  standing: 'confirmed' | 'listed' | 'unconfirmed';
  source: string;
}

/** By the services that share a number. */
const WHO_ANSWERS: Record<string, Words> = {
  police: msg('Police'),
  ambulance: msg('Ambulance'),
  fire: msg('Fire [the fire brigade]'),
  'police,ambulance': msg('Police and ambulance'),
  'police,fire': msg('Police and fire'),
  'ambulance,fire': msg('Ambulance and fire'),
  'police,ambulance,fire': msg('Police, ambulance and fire'),
};

const unlabelled = new Map(
  UNLABELLED.split(',').flatMap((row) => {
    const [countries = '', numbers = ''] = row.trim().split(':');
    return countries.split(' ').map((country) => [country, numbers.split(' ')] as const);
  }),
);

export const COUNTRIES_WITH_NUMBERS = [...Object.keys(LABELLED), ...unlabelled.keys()];

export function listedLines(countryCode: string): EmergencyLines | undefined {
  const [, general, police = general, ambulance = general, fire = general] = LABELLED[countryCode]?.split(' ') ?? [];
  if (!general || !police || !ambulance || !fire) return undefined;
  return { general: general.replace('-', ''), police, ambulance, fire };
}

function labelLines(lines: EmergencyLines): Pick<EmergencyNumbers, 'first' | 'others'> {
  const own = [...new Set(SERVICES.map((service) => lines[service]))]
    .filter((number) => number !== '' && number !== lines.general)
    .map((number) => {
      const services = SERVICES.filter((service) => lines[service] === number);
      return { number, label: WHO_ANSWERS[services.join()]?.() ?? '' };
    });
  return lines.general ? { first: [{ number: lines.general, label: '' }], others: own } : { first: own, others: [] };
}

/** An administrator's numbers win over the table: those of the given region, else of another in that country. */
export function emergencyNumbersIn(
  countryCode: string,
  areas: readonly ServiceArea[] = [],
  regionId?: string | null,
): EmergencyNumbers | undefined {
  const checked = areas.filter((area) => area.countryCode === countryCode && area.confirmed);
  const area = checked.find(({ id }) => id === regionId) ?? checked[0];
  if (area?.confirmed) {
    const date = formatDate(new Date(area.confirmed.at), { dateStyle: 'medium' });
    return {
      ...labelLines(area.confirmed),
      standing: 'confirmed',
      source: t('the team in {city} ({date}) [who confirmed an emergency number]', { city: area.name, date }),
    };
  }
  const lines = listedLines(countryCode);
  if (lines) {
    const sources = Object.entries(SOURCES).filter(([letter]) => LABELLED[countryCode]?.includes(letter));
    return { ...labelLines(lines), standing: 'listed', source: formatList(sources.map(([, name]) => name())) };
  }
  const numbers = unlabelled.get(countryCode)?.map((number) => ({ number, label: '' }));
  if (!numbers) return undefined;
  // Without 112 or 911 there is no reason to put one of them above the rest.
  const leading = ['112', '911'].includes(numbers[0]?.number ?? '') ? 1 : numbers.length;
  const [first, others] = [numbers.slice(0, leading), numbers.slice(leading)];
  return { first, others, standing: 'unconfirmed', source: SOURCES.L() };
}

/** For `Region.emergencyNumber`, which holds one: the general number, else the ambulance. */
export function mainNumberOf(lines: EmergencyLines): string {
  return lines.general || lines.ambulance;
}

export function mainNumberIn(countryCode: string): string {
  const lines = listedLines(countryCode);
  return lines ? mainNumberOf(lines) : (unlabelled.get(countryCode)?.[0] ?? '');
}

export const emergencyApi = {
  areas: endpoint({
    method: 'GET',
    path: '/service-areas',
    summary: 'List each region’s service radius and confirmed emergency numbers',
    access: 'public',
    reply: pageOf(ServiceArea),
  }),
  confirm: endpoint({
    method: 'PUT',
    path: '/regions/:id/emergency',
    summary: 'Confirm or correct a region’s emergency numbers, and set its service radius',
    access: 'admin',
    params: ById,
    body: Confirmation,
    reply: ServiceArea,
  }),
};
