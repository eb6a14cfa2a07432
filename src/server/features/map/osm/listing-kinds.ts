import { readFacility } from '../../../../contract/explore/facilities.ts';
import type { ListingCategory } from '../../../../contract/explore.ts';
import type { Tags } from './items.ts';

export interface ListingKind {
  category: ListingCategory;
  type: string;
}

/** By key, in order of precedence. `*` takes every other value of the key. */
const KINDS: Record<string, Partial<Record<ListingCategory, string>>> = {
  amenity: {
    food: 'restaurant cafe fast_food bar pub biergarten food_court ice_cream juice_bar',
    health: `pharmacy hospital clinic doctors dentist veterinary toilets drinking_water water_point shower police
      fire_station embassy first_aid`,
    transport: `bus_station ferry_terminal taxi fuel charging_station parking bicycle_rental bicycle_repair_station
      car_rental car_sharing car_wash motorcycle_rental boat_rental luggage_locker left_luggage`,
    shop: 'atm bank bureau_de_change money_transfer post_office marketplace internet_cafe coworking_space lost_property',
    sight: `place_of_worship monastery theatre cinema arts_centre library fountain nightclub casino planetarium
      public_bath music_venue concert_hall events_venue exhibition_centre townhall`,
  },
  tourism: {
    stay: 'hotel hostel guest_house motel apartment chalet camp_site caravan_site alpine_hut wilderness_hut resort',
    sight: 'museum gallery artwork viewpoint zoo aquarium theme_park picnic_site information wine_cellar',
  },
  shop: {
    food: 'bakery pastry',
    health: 'optician medical_supply hearing_aids',
    transport: 'car_repair tyres',
    shop: '*',
  },
  healthcare: { health: '*' },
  railway: { transport: 'station halt tram_stop subway_entrance' },
  highway: { transport: 'bus_stop' },
  aeroway: { transport: 'aerodrome terminal' },
  aerialway: { transport: 'station' },
  historic: { sight: '*' },
  leisure: {
    sight: `park garden nature_reserve beach_resort water_park marina stadium swimming_pool sports_centre
      fitness_centre sauna playground ice_rink golf_course`,
  },
  natural: { sight: 'beach peak cave_entrance hot_spring' },
  man_made: { sight: 'lighthouse observatory' },
  office: { health: 'diplomatic', shop: 'travel_agent guide' },
  craft: {
    food: 'brewery winery distillery',
    shop: 'shoemaker tailor locksmith key_cutter electronics_repair watchmaker',
  },
  emergency: { health: 'defibrillator' },
};

/** Worth finding even with no name. */
const USEFUL_UNNAMED = new Set(
  `atm bank bureau_de_change post_office toilets drinking_water water_point shower pharmacy hospital police defibrillator
  taxi fuel charging_station bicycle_rental luggage_locker left_luggage ferry_terminal viewpoint laundry supermarket`.split(
    /\s+/,
  ),
);
const SAME_AS = new Map(Object.entries({ doctor: 'doctors', diplomatic: 'embassy', aerodrome: 'airport' }));
const WATER = new Set(['drinking_water', 'water_point']);
const NOT_IN_USE = new Set(['no', 'vacant', 'disused', 'closed']);

const CATEGORIES = Object.entries(KINDS).map(([key, groups]) => {
  const pairs = Object.entries(groups).flatMap(([category, values]) =>
    values.split(/\s+/).map((value) => [value, category as ListingCategory] as const),
  );
  return { key, byValue: new Map(pairs) };
});

export const LISTING_KEYS = Object.keys(KINDS);

export function nameOf(tags: Tags): string {
  return (tags.name ?? tags['name:en'] ?? tags.brand ?? '').trim();
}

function kindOf(tags: Tags): ListingKind | undefined {
  for (const { key, byValue } of CATEGORIES) {
    const value = tags[key]?.split(';')[0]?.trim();
    const category = value && !NOT_IN_USE.has(value) && (byValue.get(value) ?? byValue.get('*'));
    if (category) return { category, type: value === 'yes' ? key : (SAME_AS.get(value) ?? value) };
  }
  return tags.tourism === 'attraction' ? { category: 'sight', type: 'attraction' } : undefined;
}

/** On a square or in a park, `access` is about vehicles wherever `foot` is given too. */
export function accessOf(tags: Tags, { category, type }: ListingKind): string | undefined {
  if (category === 'sight') return tags.foot ?? tags.access;
  return tags.access ?? (type === 'toilets' ? tags['toilets:access'] : undefined);
}

export function listingKindOf(tags: Tags): ListingKind | undefined {
  const kind = kindOf(tags);
  if (!kind || tags.disused === 'yes') return undefined;
  if (kind.type === 'information' && !['office', 'visitor_centre', undefined].includes(tags.information))
    return undefined;
  // A palace that is not open is still a sight. A private car park or toilet is nothing to a traveller.
  if (kind.category !== 'sight' && readFacility('access', accessOf(tags, kind)) === 'private') return undefined;
  if (WATER.has(kind.type) && (tags.drinking_water === 'no' || tags['drinking_water:legal'] === 'no')) return undefined;
  return nameOf(tags) || USEFUL_UNNAMED.has(kind.type) ? kind : undefined;
}
