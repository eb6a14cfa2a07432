import { addDetail, type Collector, type Draft, startDraft } from './geo-features.ts';
import type { XmlElement, XmlVisitor } from './xml.ts';

const SHAPES = new Map(Object.entries({ wpt: 'point', rtept: 'point', rte: 'route', trkseg: 'line' } as const));

export function readGpx({ addPosition, finish }: Collector): XmlVisitor {
  const drafts = new Map<XmlElement | undefined, Draft>();
  const nearestDraft = (element?: XmlElement): Draft | undefined =>
    element && (drafts.get(element) ?? nearestDraft(element.parent));
  return {
    open(element) {
      const { name, attributes, parent } = element;
      if (['wpt', 'rte', 'trk', 'rtept'].includes(name)) drafts.set(element, startDraft(element.line));
      const draft = nearestDraft(element);
      if (!draft) return;
      const kind = SHAPES.get(name);
      if (kind) draft.shapes.push({ kind, positions: [] });
      // Garmin keeps the way from each route point to the next inside that point, as `gpxx:rpt`.
      if (['wpt', 'rtept', 'trkpt', 'rpt'].includes(name)) addPosition(draft, attributes.lat, attributes.lon);
      if (name === 'link' && drafts.has(parent)) draft.feature.fields.push(['url', attributes.href ?? '']);
    },
    close(element) {
      const [own, holder] = [drafts.get(element), drafts.get(element.parent)];
      drafts.delete(element);
      if (own && holder) {
        const positions = own.shapes[0]?.positions ?? [];
        holder.fault ??= own.fault;
        for (const position of positions) holder.shapes.at(-1)?.positions.push(position);
        if (positions[0] && own.feature.name) holder.stops.push({ ...own.feature, ...positions[0] });
      } else if (own) finish(own);
      else if (holder) addDetail(holder, element);
    },
  };
}
