import { maxBy, pick } from 'es-toolkit';
import { FACILITIES, readFacility } from '../../../../contract/explore/facilities.ts';
import { ListingFields } from '../../../../contract/explore.ts';
import { distanceM } from '../../../../contract/geo.ts';
import type { OsmListing } from '../../explore/index.ts';
import { middleOf, type Point, signedArea } from '../geometry.ts';
import { isClosed, polygonsOf } from './areas.ts';
import type { Extract } from './extract.ts';
import type { Tags } from './items.ts';
import { accessOf, listingKindOf, nameOf } from './listing-kinds.ts';
import { namesOf } from './names.ts';

const SAME_PLACE_M = 60;
const TREATING = new Set(['hospital', 'clinic', 'doctors']);
const TWINS_SHARE = ['nameEn', 'names', 'description', 'address', 'phone', 'website', 'hours', ...FACILITIES] as const;
const NUMBER_FIRST = new Set('US CA GB IE AU NZ FR LU ZA IN SG MY PH TH VN HK MA TN'.split(' '));

function listOf(value = ''): string[] {
  return value
    .split(/[;,]/)
    .map((each) => each.trim())
    .filter(Boolean);
}

function addressOf(tags: Tags, countryCode: string): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const number = tags['addr:housenumber'];
  // Japanese addresses name areas and blocks, and no street.
  const block = [
    tags['addr:quarter'],
    tags['addr:neighbourhood'],
    [tags['addr:block_number'], number].filter(Boolean).join('-'),
  ];
  const parts = street
    ? NUMBER_FIRST.has(countryCode)
      ? [number, street]
      : [street, number]
    : tags['addr:block_number']
      ? block
      : [];
  const line = parts.filter(Boolean).join(' ');
  if (!line) return tags['addr:full'] ?? '';
  return [line, [tags['addr:postcode'], tags['addr:city']].filter(Boolean).join(' ')].filter(Boolean).join(', ');
}

function toListing(sourceId: string, tags: Tags, locate: () => Point | undefined, countryCode: string): OsmListing[] {
  const kind = listingKindOf(tags);
  const point = kind && locate();
  if (!point) return [];
  const first = (...keys: string[]): string =>
    keys
      .map((key) => tags[key])
      .find(Boolean)
      ?.split(';')[0]
      ?.trim() ?? '';
  const name = nameOf(tags) || (kind.type === 'atm' ? first('operator') : '');
  const nameEn = tags['name:en'] ?? tags.int_name ?? '';
  const website = first('website', 'contact:website', 'url');
  const given = {
    ...kind,
    name,
    nameEn: nameEn === name ? '' : nameEn,
    names: namesOf(tags, name, nameEn),
    description: tags['description:en'] ?? tags.description,
    address: addressOf(tags, countryCode),
    phone: first('phone', 'contact:phone', 'contact:mobile', 'mobile'),
    website: /^[\w-]+\.[\w.-]+(\/|$)/.test(website) ? `http://${website}` : website,
    hours: tags.opening_hours,
    cuisine: listOf(tags.cuisine?.toLowerCase()),
    diet: Object.keys(tags)
      .filter((key) => key.startsWith('diet:') && /^(yes|only)$/.test(tags[key] ?? ''))
      .map((key) => key.slice(5)),
    // A toilet has the tag that a café would have for its toilets.
    wheelchair: readFacility(
      'wheelchair',
      tags.wheelchair ?? (kind.type === 'toilets' ? tags['toilets:wheelchair'] : ''),
    ),
    // On anything else, the tag says whether emergency vehicles may pass.
    emergency: TREATING.has(kind.type) ? readFacility('emergency', tags.emergency) : '',
    access: readFacility('access', accessOf(tags, kind)),
    lon: Number(point[0].toFixed(6)),
    lat: Number(point[1].toFixed(6)),
  };
  // One bad field, such as a website that is no address, does not cost the listing.
  let checked = ListingFields.safeParse(given);
  if (checked.error)
    checked = ListingFields.safeParse({
      ...given,
      ...Object.fromEntries(checked.error.issues.map(({ path }) => [path[0], undefined])),
    });
  return checked.data ? [{ ...checked.data, sourceId }] : [];
}

/** A place is often mapped twice, as a point and as its building. The first keeps its id and gains the other's facts. */
function withoutTwins(listings: OsmListing[]): OsmListing[] {
  const seen = new Map<string, OsmListing[]>();
  return listings.filter((listing) => {
    if (!listing.name) return true;
    const key = `${listing.type} ${listing.name}`;
    const namesakes = seen.get(key) ?? [];
    const twin = listing.sourceId[0] !== 'n' && namesakes.find((other) => distanceM(other, listing) < SAME_PLACE_M);
    if (twin)
      Object.assign(
        twin,
        pick(
          listing,
          TWINS_SHARE.filter((field) => !twin[field]),
        ),
      );
    else namesakes.push(listing);
    seen.set(key, namesakes);
    return !twin;
  });
}

export function listingsOf(extract: Extract, countryCode: string): OsmListing[] {
  const { nodes, taggedNodes, ways, relations } = extract;
  const listings: OsmListing[] = [];
  const add = (sourceId: string, tags: Tags, locate: () => Point | undefined): number =>
    listings.push(...toListing(sourceId, tags, locate, countryCode));

  for (const { id, tags, lat, lon } of taggedNodes.values()) add(`n${id}`, tags, () => [lon, lat]);
  for (const [id, { refs, tags }] of ways)
    add(`w${id}`, tags, () => middleOf(nodes.stretchesOf(refs).flat(), isClosed(refs)));
  for (const relation of relations.values()) {
    add(`r${relation.id}`, relation.tags, () => {
      const largest = maxBy(polygonsOf(extract, relation), ([outer = []]) => Math.abs(signedArea(outer)))?.[0];
      if (largest) return middleOf(largest, true);
      const refs = relation.members.flatMap(({ type, ref }) => (type === 'node' ? [ref] : (ways.get(ref)?.refs ?? [])));
      return middleOf(nodes.stretchesOf(refs).flat(), false);
    });
  }
  return withoutTwins(listings);
}
