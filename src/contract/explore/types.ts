import { type Business, LISTING_CATEGORY_LABELS } from '../explore.ts';

/** Where an OpenStreetMap value does not read well as it is. */
const LABELS = new Map(
  Object.entries({
    alcohol: 'Wine and spirits',
    apartment: 'Holiday flat',
    art: 'Art shop',
    artwork: 'Public art',
    atm: 'Cash machine',
    beauty: 'Beauty salon',
    beverages: 'Drinks shop',
    bicycle: 'Bicycle shop',
    biergarten: 'Beer garden',
    books: 'Bookshop',
    bureau_de_change: 'Currency exchange',
    cafe: 'Café',
    camp_site: 'Campsite',
    car: 'Car dealer',
    chemist: 'Drugstore',
    clothes: 'Clothes shop',
    confectionery: 'Sweet shop',
    convenience: 'Convenience store',
    doctors: 'Doctor',
    fuel: 'Petrol station',
    gift: 'Gift shop',
    halt: 'Station',
    information: 'Tourist information',
    jewelry: 'Jeweller',
    mall: 'Shopping centre',
    marketplace: 'Market',
    mobile_phone: 'Phone shop',
    pastry: 'Pastry shop',
    shoes: 'Shoe shop',
    subway_entrance: 'Metro entrance',
    veterinary: 'Vet',
    wine: 'Wine shop',
  }),
);

/** Other words that people search a type by. */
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

type Kind = Pick<Business, 'type' | 'category'>;

/** "gluten_free" reads "Gluten free". */
export function tagLabel(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function typeLabel({ type, category }: Kind): string {
  return type === '' ? LISTING_CATEGORY_LABELS[category] : (LABELS.get(type) ?? tagLabel(type));
}

/** What to call a listing. One with no name goes by its type. */
export function listingTitle(listing: Kind & Pick<Business, 'name' | 'nameEn'>): string {
  return listing.name || listing.nameEn || typeLabel(listing);
}

export function typeWords(kind: Kind): string {
  return `${kind.type} ${typeLabel(kind)} ${ALSO_CALLED.get(kind.type) ?? ''}`;
}
