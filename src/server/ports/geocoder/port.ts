import type { Position } from '../../../contract/geo.ts';
import type { City } from '../../../contract/regions.ts';

export interface Geocoder {
  attribution: string;
  /** The likeliest first. */
  searchCities(query: string): Promise<City[]>;
  cityAt(position: Position): Promise<City | undefined>;
  /** A name that is safe to publish: never a house number. A failure gives no name rather than an error. */
  placeAt(position: Position): Promise<string | undefined>;
}
