import { fold } from '../../../contract/values/text.ts';
import type { Where } from './where.ts';

/** Each column's usual names, best first. `group` and `location` are hints that may hold anything. */
// untranslated: the headings that files use, whatever the editor's language
const COLUMN_NAMES = {
  id: 'id, listing id, place id, poi id, external id',
  version: 'version',
  name: 'name, title, place name, business name, listing name, place, business, venue, nome, nombre, nom, naam, titel, titulo, titre, nazwa, название, имя, 名称, 名前',
  nameEn: 'name en, english name, name english, name in english',
  category: 'category, categories, categoria, categorie, kategorie, kategoria, категория',
  type: 'type, kind, amenity, tourism, historic, subcategory, tipo, typ, тип',
  shop: 'shop',
  group: 'group, layer, folder, sym, marker icon',
  description:
    'description, desc, details, about, notes, note, comment, comments, summary, descricao, descripcion, descrizione, beschreibung, beschrijving, omschrijving, opis, описание',
  address:
    'address, street address, full address, addr full, addr, street, addr street, morada, endereco, direccion, indirizzo, adresse, adres, anschrift, адрес',
  houseNumber: 'addr housenumber, house number',
  phone:
    'phone, telephone, phone number, telephone number, tel, phone no, contact phone, mobile, telefone, telefono, telefon, telefoon, телефон',
  website: 'website, web site, url, web, link, homepage, contact website, sitio web, site web, webseite, сайт',
  hours:
    'hours, opening hours, opening times, business hours, horario, horarios, horaires, orari, offnungszeiten, openingstijden, часы работы',
  cuisine: 'cuisine, cuisines',
  diet: 'diet, diets',
  wheelchair: 'wheelchair, wheelchair access, wheelchair accessible',
  emergency: 'emergency, emergency department',
  access: 'access',
  lat: 'lat, latitude, gps lat, gps latitude, latitud, latitudine, breitengrad, breite, breedtegraad, широта, 緯度, y',
  lon: 'lon, longitude, lng, long, gps lon, gps longitude, longitud, longitudine, langengrad, lange, lengtegraad, долгота, 経度, x',
  wkt: 'wkt, geometry, geom, the geom',
  latLon:
    'lat lon, lat lng, lat long, latitude longitude, coordinates, coords, gps, position, coordenadas, koordinaten, coordonnees, координаты',
  location: 'location',
  mapLink: 'google maps url, google maps link, google maps, map link, maps link, map url, maps url',
};

export type Column = keyof typeof COLUMN_NAMES;
export type Cells = Partial<Record<Column, string>>;

/** One place as its file gives it, whatever the format. */
export interface FileRow {
  where: Where;
  cells: Cells;
  /** Why it cannot be used, where the format's reader can already tell. */
  fault?: string;
}

export interface ListingFile {
  rows: FileRow[];
  notes: string[];
}

const MAX_HEADING_LENGTH = 80;
const keyOf = (heading: string): string => fold(heading).replaceAll(' ', '');

const BY_HEADING = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([column, names]) =>
    names.split(', ').map((name, rank) => [keyOf(name), { column: column as Column, rank }] as const),
  ),
);

/** The index of each column among the headings. Case, accents, spacing and a unit in brackets do not matter. */
export function findColumns(headings: string[]): Map<Column, number> {
  const found = headings.flatMap((heading, index) => {
    if (heading === '' || heading.length > MAX_HEADING_LENGTH) return [];
    const match = BY_HEADING.get(keyOf(heading)) ?? BY_HEADING.get(keyOf(heading.replace(/[([（].*/s, '')));
    return match ? [{ ...match, index }] : [];
  });
  found.sort((one, other) => other.rank - one.rank || other.index - one.index);
  return new Map(found.map(({ column, index }) => [column, index]));
}

export function toCells(columns: Map<Column, number>, values: string[]): Cells {
  const cells: Cells = {};
  for (const [column, index] of columns) cells[column] = values[index] ?? '';
  // As OpenStreetMap's tools write a shop's type.
  if (cells.shop && !cells.type) Object.assign(cells, { type: cells.shop, group: 'shop' });
  return cells;
}
