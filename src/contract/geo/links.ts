const LINK = /\b(?:geo:|https?:\/\/|(?:www|maps)\.(?=[a-z]))\S+/i;
const MAP_LINK =
  /^(?:geo:|(?:https?:\/\/)?(?:www\.)?(?:maps\.(?:google|apple|app\.goo)\.|(?:google|goo|bing|yandex)\.[a-z.]+\/maps\b|(?:openstreetmap|osm)\.org\b))/i;
/** The parameters that name a place come before those that only say where the map was looking. */
const PLACE_PARAMETERS = ['q', 'query', 'destination', 'daddr', 'coordinate', 'pin', 'pt', 'to'];
const VIEW_PARAMETERS = ['ll', 'center', 'cp'];
const WHOLE_NUMBERS = /^[\d /|-]*$/;

/** A link that shows a place on a map, rather than the place's own site. */
export function isMapLink(text: string): boolean {
  return MAP_LINK.test(text.trim());
}

export function linkIn(text: string): string | undefined {
  return LINK.exec(text)?.[0];
}

function decode(text: string): string {
  return new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text') ?? '';
}

/** The parts of a map's link or a `geo:` address that may hold its position, the likeliest first. */
export function positionsInLink(link: string): string[] {
  const [, path = '', query = '', fragment = ''] = /^([^?#]*)\??([^#]*)#?(.*)$/.exec(link) ?? [];
  const parameters = new URLSearchParams(query);
  const isLonFirst = /^(?:https?:\/\/)?[^/]*\byandex\./i.test(path);

  function valuesOf(names: string[]): string[] {
    const values = names.flatMap((name) => parameters.get(name) ?? []);
    const bare = values.map((value) => value.replace(/^(?:loc:|ll\.)|\(.*|^.*@/g, '').replace('~', ','));
    return isLonFirst ? bare.map((value) => value.split(',', 2).reverse().join(',')) : bare;
  }
  const pairsIn = (text: string, pattern: RegExp): string[] =>
    Array.from(text.matchAll(pattern), ([, lat, lon]) => `${lat};${lon}`);

  // Google lists earlier searches first, and the place that is open last.
  const places = [
    ...pairsIn(decode(link), /!3d(-?[\d.]+)!4d(-?[\d.]+)/g).reverse(),
    `${parameters.get('mlat') ?? parameters.get('lat')};${parameters.get('mlon') ?? parameters.get('lon')}`,
    // These may hold a name instead, and “7 11” and “24/7” are shops.
    ...[...valuesOf(PLACE_PARAMETERS), decode(/\/(?:place|search)\/([^/]+)/.exec(path)?.[1] ?? '')].filter(
      (text) => !WHOLE_NUMBERS.test(text),
    ),
    // Android writes 0,0 before an address that it has yet to look up.
    ...pairsIn(path, /^geo:(-?[\d.]+),(-?[\d.]+)/gi).filter((pair) => /[1-9]/.test(pair)),
  ];
  // The middle of a route's map is neither of its ends.
  if (/\/dir(?:ections)?(?:\/|$)/.test(path)) return places;
  return [
    ...places,
    ...pairsIn(decode(path), /@(-?[\d.]+),(-?[\d.]+)/g),
    ...valuesOf(VIEW_PARAMETERS),
    ...pairsIn(fragment, /^(?:map=)?[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g),
  ];
}
