import * as z from 'zod';
import { msg, type Words } from '../language/words.ts';

/** OpenStreetMap's tags of the same names. Empty means not known, which is never taken for a yes. */
export const Facilities = z.object({
  wheelchair: z
    .enum(['', 'yes', 'limited', 'no'], {
      error: msg('Use yes, limited or no, or leave it empty. [the values stay in English]'),
    })
    .default(''),
  /** Whether a hospital or clinic takes emergencies. */
  emergency: z
    .enum(['', 'yes', 'no'], { error: msg('Use yes or no, or leave it empty. [the values stay in English]') })
    .default(''),
  /** Who may go in. */
  access: z
    .enum(['', 'yes', 'customers', 'private'], {
      error: msg('Use yes, customers or private, or leave it empty. [the values stay in English]'),
    })
    .default(''),
});
export type Facilities = z.output<typeof Facilities>;
export type Facility = keyof Facilities;
export const FACILITIES = Facilities.keyof().options;

export const FACILITY_LABELS: { [Name in Facility]: Record<Exclude<Facilities[Name], ''>, Words> } = {
  emergency: { yes: msg('Emergency department'), no: msg('No emergency department') },
  access: { yes: msg('Open to the public'), customers: msg('Customers only'), private: msg('Not open to the public') },
  wheelchair: {
    yes: msg('Wheelchair access'),
    limited: msg('Limited wheelchair access'),
    no: msg('No wheelchair access'),
  },
};

const SAME_AS: Record<Facility, [words: RegExp, value: string][]> = {
  wheelchair: [[/^designated$/, 'yes']],
  emergency: [],
  access: [
    [/^(?:public|permissive|designated)$/, 'yes'],
    [/^(?:customer|guests)$/, 'customers'],
    [/^(?:no|members|residents|employees|staff|students|military|permit|delivery)$/, 'private'],
  ],
};

/** What a tag or a cell says, or undefined where it says something else. Of several values the first counts. */
export function readFacility<Name extends Facility>(name: Name, text = ''): Facilities[Name] | undefined {
  const given = text.split(';')[0]?.trim().toLowerCase() ?? '';
  const value = SAME_AS[name].find(([words]) => words.test(given))?.[1] ?? given;
  return Facilities.shape[name].safeParse(value).data as Facilities[Name] | undefined;
}

export interface FacilityNote {
  name: Facility;
  label: string;
  isGood: boolean;
}

/** What is known of a place, the most important first. */
export function facilitiesOf(place: Facilities): FacilityNote[] {
  return (['emergency', 'access', 'wheelchair'] as const).flatMap((name) => {
    const label = (FACILITY_LABELS[name] as Record<string, Words>)[place[name]]?.();
    return label ? { name, label, isGood: place[name] === 'yes' } : [];
  });
}

/** Those that matter to anyone who goes there, for a row of a list. */
export function mainFacilitiesOf(place: Facilities): FacilityNote[] {
  return facilitiesOf(place).filter(({ name, isGood }) => name === 'emergency' || (name === 'access' && !isGood));
}
