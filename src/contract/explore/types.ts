import { once } from 'es-toolkit';
import { type Business, LISTING_CATEGORY_LABELS } from '../explore.ts';
import { createVoice, currentVoice, inVoice } from '../language/words.ts';
import { FOOD_LABELS, TYPE_LABELS } from './labels.ts';

// untranslated: other English words that people search a type by; `search-words` has those of other languages
const ALSO_CALLED = new Map(
  Object.entries({
    alcohol: 'liquor beer',
    atm: 'cashpoint money',
    bakery: 'bread',
    bicycle: 'bike',
    bicycle_rental: 'bike hire',
    books: 'bookstore',
    bureau_de_change: 'money',
    cafe: 'coffee',
    car_rental: 'hire',
    car_repair: 'garage mechanic',
    charging_station: 'ev charger',
    convenience: 'grocery',
    doctors: 'gp',
    drinking_water: 'tap fountain',
    embassy: 'consulate',
    fuel: 'gas diesel',
    gift: 'souvenir',
    guest_house: 'guesthouse',
    ice_cream: 'gelato',
    laundry: 'launderette laundromat',
    left_luggage: 'storage locker',
    luggage_locker: 'storage',
    mobile_phone: 'sim',
    parking: 'car park',
    pharmacy: 'chemist drugstore medicine',
    place_of_worship: 'church chapel temple mosque synagogue',
    station: 'train railway metro',
    subway_entrance: 'underground',
    supermarket: 'grocery',
    taxi: 'cab',
    toilets: 'wc restroom bathroom loo',
    viewpoint: 'view lookout',
  }),
);

type Kind = Pick<Business, 'type' | 'category'> & Partial<Pick<Business, 'sourceId'>>;

/** "gluten_free" reads "Gluten free". */
export function tagLabel(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

/** A diet or a cuisine. */
export function foodLabel(value: string): string {
  return FOOD_LABELS.get(value)?.() ?? tagLabel(value);
}

/** A rare OpenStreetMap value is an English word, so other readers get something broader. What an editor typed stays. */
export function typeLabel({ type, category, sourceId }: Kind): string {
  const isForeign = Boolean(sourceId) && currentVoice().language !== 'en';
  const label = TYPE_LABELS.get(type) ?? (isForeign ? TYPE_LABELS.get(category) : undefined);
  return label?.() ?? (type === '' || isForeign ? LISTING_CATEGORY_LABELS[category]() : tagLabel(type));
}

/** What to call a listing. One with no name goes by its type. */
export function listingTitle(listing: Kind & Pick<Business, 'name' | 'nameEn'>): string {
  return listing.name || listing.nameEn || typeLabel(listing);
}

const english = once(() => createVoice('en', {}));

/** In English, and as the reader sees it. */
export function typeWords({ type, category }: Kind): string {
  const label = (): string => typeLabel({ type, category });
  return `${type} ${inVoice(english(), label)} ${label()} ${ALSO_CALLED.get(type) ?? ''}`;
}
