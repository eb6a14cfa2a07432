import { Position } from '../../contract/geo.ts';
import { t } from '../../contract/language/words.ts';
import { withoutHtml } from './html.ts';
import { tooMany } from './limits.ts';
import type { XmlElement } from './xml.ts';

export const MAX_FEATURES = 200_000;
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
  fields: [name: string, value: string][];
}

export interface GeoFile {
  /** Waypoints and placemarks, in the file's order. */
  points: (GeoFeature & Position)[];
  /** One for each track segment, route or path. `stops` are a route's named points. */
  lines: (GeoFeature & { positions: Position[]; stops: (GeoFeature & Position)[]; isRoute: boolean })[];
  /** Placemarks that are drawn as an outline alone. */
  areas: (GeoFeature & { positions: Position[] })[];
  /** Features with coordinates that are missing or wrong. */
  faults: (GeoFeature & { reason: string })[];
}

export interface Draft {
  feature: GeoFeature;
  stops: GeoFile['points'];
  shapes: { kind: 'point' | 'line' | 'route' | 'area'; positions: Position[] }[];
  fault?: string;
}

/** What the readers of GPX and KML hand their findings to. */
export interface Collector {
  addPosition(draft: Draft, lat?: string, lon?: string): void;
  finish(draft: Draft): void;
}

export function startDraft(line: number, folder = ''): Draft {
  return { feature: { name: '', description: '', line, folder, fields: [] }, stops: [], shapes: [] };
}

export function addDetail({ feature }: Draft, { name, text }: XmlElement): void {
  if (name === 'name') feature.name = text.replace(/\s+/g, ' ').trim();
  else if (name === 'description' || name === 'desc') feature.description = withoutHtml(text.trim());
  else if (name === 'cmt') feature.description ||= withoutHtml(text.trim());
  else if (['address', 'phoneNumber', 'type', 'sym', 'url'].includes(name)) feature.fields.push([name, text.trim()]);
}

export function collectInto(file: GeoFile): Collector {
  let positionCount = 0;
  return {
    addPosition(draft, lat = '', lon = '') {
      if (++positionCount > MAX_POSITIONS) {
        throw tooMany(MAX_POSITIONS, 'positions');
      }
      const [latDeg, lonDeg] = [lat, lon].map((text) => (text.trim() === '' ? Number.NaN : Number(text)));
      const { data } = Position.safeParse({ lat: latDeg, lon: lonDeg });
      if (data) draft.shapes.at(-1)?.positions.push(data);
      else
        draft.fault ??= t('Latitude “{lat}” and longitude “{lon}” are not a position.', {
          lat: lat.slice(0, 30),
          lon: lon.slice(0, 30),
        });
    },
    finish({ feature, shapes, stops, fault }) {
      const drawn = fault ? [] : shapes.filter(({ positions }) => positions.length > 0);
      if (fault) file.faults.push(Object.assign(feature, { reason: fault }));
      for (const { kind, positions } of drawn) {
        const isRoute = kind === 'route';
        if (kind === 'line' || isRoute) file.lines.push({ ...feature, positions, stops, isRoute });
        else if (kind === 'point' && positions[0]) file.points.push({ ...feature, ...positions[0] });
      }
      // An area in several parts is one place, and one with a pin of its own stands at that pin.
      const area = drawn.find(({ kind }) => kind === 'area');
      if (area && !drawn.some(({ kind }) => kind === 'point'))
        file.areas.push({ ...feature, positions: area.positions });
      if (file.points.length + file.lines.length + file.areas.length + file.faults.length > MAX_FEATURES) {
        throw tooMany(MAX_FEATURES, 'shapes');
      }
    },
  };
}
