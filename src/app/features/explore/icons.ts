import {
  bagHandleOutline,
  basketOutline,
  bedOutline,
  beerOutline,
  bicycleOutline,
  boatOutline,
  bookOutline,
  busOutline,
  cafeOutline,
  cameraOutline,
  carOutline,
  cashOutline,
  colorPaletteOutline,
  iceCreamOutline,
  informationCircleOutline,
  leafOutline,
  medkitOutline,
  restaurantOutline,
  shirtOutline,
  subwayOutline,
  telescopeOutline,
  trainOutline,
  waterOutline,
  wineOutline,
} from 'ionicons/icons';
import type { Business, ListingCategory } from '../../../contract/explore.ts';

export const CATEGORY_ICONS: Record<ListingCategory, string> = {
  food: restaurantOutline,
  stay: bedOutline,
  shop: bagHandleOutline,
  sight: cameraOutline,
  transport: busOutline,
  health: medkitOutline,
};

const TYPES_BY_ICON: [icon: string, types: string][] = [
  [basketOutline, 'supermarket convenience marketplace greengrocer deli'],
  [beerOutline, 'pub biergarten'],
  [bicycleOutline, 'bicycle bicycle_rental'],
  [boatOutline, 'ferry_terminal'],
  [bookOutline, 'books library'],
  [cafeOutline, 'cafe bakery pastry coffee tea'],
  [carOutline, 'taxi parking fuel car_rental car_repair charging_station'],
  [cashOutline, 'atm bank bureau_de_change'],
  [colorPaletteOutline, 'museum gallery artwork arts_centre'],
  [iceCreamOutline, 'ice_cream'],
  [informationCircleOutline, 'information'],
  [leafOutline, 'park garden'],
  [shirtOutline, 'clothes laundry'],
  [subwayOutline, 'subway_entrance tram_stop'],
  [telescopeOutline, 'viewpoint'],
  [trainOutline, 'station halt'],
  [waterOutline, 'drinking_water fountain toilets'],
  [wineOutline, 'bar wine alcohol winery'],
];
const TYPE_ICONS = new Map(TYPES_BY_ICON.flatMap(([icon, types]) => types.split(' ').map((type) => [type, icon])));

export function iconOf({ type, category }: Pick<Business, 'type' | 'category'>): string {
  return TYPE_ICONS.get(type) ?? CATEGORY_ICONS[category];
}
