import { Position } from '../../contract/geo.ts';
import { badFile } from './bad-file.ts';
import { withoutHtml } from './html.ts';
import { walkXml, type XmlElement, type XmlVisitor } from './xml.ts';
import { isZip, openZip } from './zip.ts';

const MAX_FEATURES = 200_000;
/** More than 50 MB of real coordinates would hold. */
const MAX_POSITIONS = 2_000_000;

export interface GeoFeature {
  /** One line of text, which may be empty. */
  name: string;
  /** Plain text. */
  description: string;
  /** Where it starts in the file, for messages. */
  line: number;
  /** The KML folder that holds it. */
  folder: string;
  /** KML's extended data, address and phone; GPX's type, symbol and link. */
  fields: Map<string, string>;
}

export interface GeoFile {
  /** Waypoints and placemarks, in the file's order. */
  points: (GeoFeature & Position)[];
  /** One for each track segment, route or path. `stops` are a route's named points. */
  lines: (GeoFeature & { positions: Position[]; stops: (GeoFeature & Position)[] })[];
  /** Features with coordinates that are missing or wrong. */
  faults: (GeoFeature & { reason: string })[];
}

interface Draft {
  feature: GeoFeature;
  stops: GeoFile['points'];
  shapes: { isLine: boolean; positions: Position[] }[];
  fault?: string;
}

function startDraft(line: number, folder = ''): Draft {
  return { feature: { name: '', description: '', line, folder, fields: new Map() }, stops: [], shapes: [] };
}

function addPosition(draft: Draft, lat = '', lon = ''): void {
  const [latDeg, lonDeg] = [lat, lon].map((text) => (text.trim() === '' ? Number.NaN : Number(text)));
  const { data } = Position.safeParse({ lat: latDeg, lon: lonDeg });
  if (data) draft.shapes.at(-1)?.positions.push(data);
  else draft.fault ??= `Latitude “${lat.slice(0, 30)}” and longitude “${lon.slice(0, 30)}” are not a position.`;
}

function describe({ feature }: Draft, { name, text }: XmlElement): void {
  if (name === 'name') feature.name = text.replace(/\s+/g, ' ').trim();
  else if (name === 'description' || name === 'desc') feature.description = withoutHtml(text.trim());
  else if (name === 'cmt') feature.description ||= withoutHtml(text.trim());
  else if (['address', 'phoneNumber', 'type', 'sym', 'url'].includes(name)) feature.fields.set(name, text.trim());
}

function finish(file: GeoFile, { feature, shapes, stops, fault }: Draft): void {
  const drawn = shapes.filter(({ positions }) => positions.length > 0);
  if (fault) file.faults.push({ ...feature, reason: fault });
  else {
    for (const { isLine, positions } of drawn) {
      if (isLine) file.lines.push({ ...feature, positions, stops });
      else if (positions[0]) file.points.push({ ...feature, ...positions[0] });
    }
  }
  if (file.points.length + file.lines.length + file.faults.length > MAX_FEATURES) {
    throw badFile(`The file holds more than ${MAX_FEATURES.toLocaleString('en')} points and lines.`);
  }
}

function readGpx(file: GeoFile): XmlVisitor {
  const drafts = new Map<XmlElement | undefined, Draft>();
  return {
    open(element) {
      const { name, attributes, parent } = element;
      if (['wpt', 'rte', 'trk', 'rtept'].includes(name)) drafts.set(element, startDraft(element.line));
      const draft = drafts.get(element) ?? drafts.get(parent) ?? drafts.get(parent?.parent);
      if (!draft) return;
      if (['wpt', 'rtept', 'rte', 'trkseg'].includes(name))
        draft.shapes.push({ isLine: !name.endsWith('pt'), positions: [] });
      if (['wpt', 'rtept', 'trkpt'].includes(name)) addPosition(draft, attributes.lat, attributes.lon);
      if (name === 'link' && drafts.has(parent)) draft.feature.fields.set('url', attributes.href ?? '');
    },
    close(element) {
      const [own, holder] = [drafts.get(element), drafts.get(element.parent)];
      drafts.delete(element);
      if (own && holder) {
        const position = own.shapes[0]?.positions[0];
        holder.fault ??= own.fault;
        if (position) holder.shapes.at(-1)?.positions.push(position);
        if (position && own.feature.name) holder.stops.push({ ...own.feature, ...position });
      } else if (own) finish(file, own);
      else if (holder) describe(holder, element);
    },
  };
}

/** Returns how many positions it read. */
function addCoordinates(draft: Draft, { text, parent }: XmlElement): number {
  if (parent?.name !== 'Point' && parent?.name !== 'LineString') return 0;
  let count = 0;
  draft.shapes.push({ isLine: parent.name === 'LineString', positions: [] });
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  for (const [tuple] of tuples.matchAll(/\S+/g)) {
    const [lon, lat, , extra] = tuple.split(',', 4);
    if (extra !== undefined) draft.fault ??= `“${tuple.slice(0, 60)}” is not a position. Use decimal points.`;
    addPosition(draft, lat, lon);
    count++;
  }
  return count;
}

function readKml(file: GeoFile): XmlVisitor {
  const folders = new WeakMap<XmlElement, string>();
  let draft: Draft | undefined;
  let positionCount = 0;
  return {
    open({ name, line, parent }) {
      if (name === 'Placemark') draft = startDraft(line, parent && folders.get(parent));
      else if (name === 'Track') draft?.shapes.push({ isLine: true, positions: [] });
    },
    close(element) {
      const { name, text, parent, attributes } = element;
      if (name === 'name' && parent?.name === 'Folder') folders.set(parent, text.trim());
      if (!draft) return;
      if (name === 'Placemark') {
        if (!draft.shapes.some(({ positions }) => positions.length > 0)) draft.fault ??= 'It has no point or line.';
        finish(file, draft);
        draft = undefined;
      } else if (name === 'coordinates') positionCount += addCoordinates(draft, element);
      else if (name === 'coord') addPosition(draft, ...text.trim().split(/\s+/, 2).reverse());
      else if (name === 'value') draft.feature.fields.set(parent?.attributes.name ?? '', text.trim());
      else if (name === 'SimpleData') draft.feature.fields.set(attributes.name ?? '', text.trim());
      else if (parent?.name === 'Placemark') describe(draft, element);
      if (positionCount > MAX_POSITIONS)
        throw badFile(`The file holds more than ${MAX_POSITIONS / 1e6} million positions.`);
    },
  };
}

async function unpackKmz(bytes: Buffer): Promise<Buffer> {
  const zip = await openZip(bytes);
  const main = zip.names.find((name) => /\.kml$/i.test(name));
  if (!main) throw badFile('That is not a GPX, KML or KMZ file.');
  return zip.read(main);
}

/** Reads GPX, KML or KMZ, told apart by their content. It blocks, so the server calls it in a subprocess. */
export async function readGeoFile(bytes: Buffer): Promise<GeoFile> {
  const file: GeoFile = { points: [], lines: [], faults: [] };
  let format: XmlVisitor | undefined;
  walkXml(isZip(bytes) ? await unpackKmz(bytes) : bytes, {
    open(element) {
      if (format) format.open?.(element);
      else if (element.name === 'gpx') format = readGpx(file);
      else if (element.name === 'kml' || element.name === 'Document') format = readKml(file);
      else throw badFile('That is not a GPX, KML or KMZ file.');
    },
    close: (element) => format?.close(element),
  });
  return file;
}
